import type { Meta, StoryObj } from '@storybook/react-vite';
import { SAMPLE_ALERTS } from '../../../../../../dev/fakes/app/samples/sampleAlerts';
import { SAMPLE_STATUSES } from '../../../../../../dev/fakes/app/samples/sampleDataStatus';
import { SAMPLE_TIME_MS } from '../../../../../../dev/fakes/app/samples/sampleTime';
import { AlertDetailView } from './AlertDetailScreen.view';

const meta = {
  title: 'Disruptions/Detail',
  component: AlertDetailView,
  args: {
    alert: SAMPLE_ALERTS.current,
    hasEnded: false,
    status: SAMPLE_STATUSES.current,
    nowMs: SAMPLE_TIME_MS,
    onOpenStop() {},
    onShowAll() {},
    onRetry() {},
    onBack() {},
  },
} satisfies Meta<typeof AlertDetailView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Current: Story = {};
export const Upcoming: Story = { args: { alert: SAMPLE_ALERTS.upcoming } };
export const Ended: Story = { args: { alert: undefined, hasEnded: true } };
export const Loading: Story = { args: { alert: undefined } };
export const Offline: Story = {
  args: { alert: undefined, status: SAMPLE_STATUSES.offline },
};
export const ServerError: Story = {
  args: { alert: undefined, status: SAMPLE_STATUSES.serverError },
};
