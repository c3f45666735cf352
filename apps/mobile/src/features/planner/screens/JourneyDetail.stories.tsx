import type { Meta, StoryObj } from '@storybook/react-vite';
import { SAMPLE_JOURNEYS } from '../../../../../../dev/fakes/app/samples/sampleJourneys';
import { SAMPLE_TIME_MS } from '../../../../../../dev/fakes/app/samples/sampleTime';
import { JourneyDetailView } from './JourneyDetailScreen.view';

const meta = {
  title: 'Planner/Journey detail',
  component: JourneyDetailView,
  args: {
    journey: SAMPLE_JOURNEYS.onTime,
    fromName: 'Mill Street 12',
    toName: 'University Hospital',
    nowMs: SAMPLE_TIME_MS,
    isStepFree: false,
    isTracked: false,
    onToggleTracking() {},
    onShare() {},
    onShowAlternatives() {},
    onOpenTrip() {},
    onBack() {},
  },
} satisfies Meta<typeof JourneyDetailView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const OnTime: Story = {};

export const Disrupted: Story = {
  args: {
    journey: SAMPLE_JOURNEYS.disrupted,
    isStepFree: true,
    isTracked: true,
  },
};

export const MissedTransfer: Story = {
  args: { journey: SAMPLE_JOURNEYS.missedTransfer },
};

export const Cancelled: Story = {
  args: { journey: SAMPLE_JOURNEYS.cancelled },
};

export const ScheduledTomorrow: Story = {
  args: { journey: SAMPLE_JOURNEYS.nextDay },
};

export const Walk: Story = { args: { journey: SAMPLE_JOURNEYS.walk } };
