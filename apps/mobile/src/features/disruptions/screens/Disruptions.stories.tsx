import type { Meta, StoryObj } from '@storybook/react-vite';
import { SAMPLE_ALERTS } from '../../../../../../dev/fakes/app/samples/sampleAlerts';
import { SAMPLE_STATUSES } from '../../../../../../dev/fakes/app/samples/sampleDataStatus';
import { SAMPLE_TIME_MS } from '../../../../../../dev/fakes/app/samples/sampleTime';
import { DisruptionsView } from './DisruptionsScreen.view';

const meta = {
  title: 'Disruptions/List',
  component: DisruptionsView,
  args: {
    alerts: Object.values(SAMPLE_ALERTS),
    status: SAMPLE_STATUSES.current,
    nowMs: SAMPLE_TIME_MS,
    onOpenAlert() {},
    onRetry() {},
    onBack() {},
  },
} satisfies Meta<typeof DisruptionsView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const CurrentAndUpcoming: Story = {};
export const Selection: Story = { args: { onShowAll() {} } };
export const Empty: Story = { args: { alerts: [] } };
export const Loading: Story = { args: { alerts: undefined } };
export const OfflineWithCache: Story = {
  args: { status: SAMPLE_STATUSES.offline },
};
export const Offline: Story = {
  args: { alerts: undefined, status: SAMPLE_STATUSES.offline },
};
export const ServerError: Story = {
  args: { alerts: undefined, status: SAMPLE_STATUSES.serverError },
};
