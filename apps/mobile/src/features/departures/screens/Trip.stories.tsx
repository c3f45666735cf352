import type { Meta, StoryObj } from '@storybook/react-vite';
import { SAMPLE_ALERTS } from '../../../../../../dev/fakes/app/samples/sampleAlerts';
import { SAMPLE_STATUSES } from '../../../../../../dev/fakes/app/samples/sampleDataStatus';
import { SAMPLE_TRIP } from '../../../../../../dev/fakes/app/samples/sampleDepartures';
import { SAMPLE_TIME_MS } from '../../../../../../dev/fakes/app/samples/sampleTime';
import { TripView } from './TripScreen.view';

const meta = {
  title: 'Departures/Trip',
  component: TripView,
  args: {
    trip: SAMPLE_TRIP,
    section: { fromStopId: 'old-town' },
    status: SAMPLE_STATUSES.current,
    nowMs: SAMPLE_TIME_MS,
    alertBanner: { alerts: [SAMPLE_ALERTS.current], onPress() {} },
    onOpenStop() {},
    onRetry() {},
    onBack() {},
  },
} satisfies Meta<typeof TripView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const FromDeparture: Story = {};
export const FromLeg: Story = {
  args: { section: { fromStopId: 'old-town', toStopId: 'central' } },
};
export const Cancelled: Story = {
  args: {
    trip: {
      ...SAMPLE_TRIP,
      cancelled: true,
      stopTimes: SAMPLE_TRIP.stopTimes.map(stopTime => ({
        ...stopTime,
        cancelled: true,
      })),
    },
  },
};
export const Loading: Story = { args: { trip: undefined } };
export const OfflineWithCache: Story = {
  args: { status: SAMPLE_STATUSES.offline },
};
export const Offline: Story = {
  args: { trip: undefined, status: SAMPLE_STATUSES.offline },
};
export const ServerError: Story = {
  args: { trip: undefined, status: SAMPLE_STATUSES.serverError },
};
