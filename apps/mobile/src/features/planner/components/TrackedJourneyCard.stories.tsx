import type { Meta, StoryObj } from '@storybook/react-vite';
import { MINUTE_MS, type Journey } from '@taktline/core';
import { SAMPLE_JOURNEYS } from '../../../../../../dev/fakes/app/samples/sampleJourneys';
import { SAMPLE_TIME_MS } from '../../../../../../dev/fakes/app/samples/sampleTime';
import { Screen } from '../../../components/ui';
import { TrackedJourneyCardView } from './TrackedJourneyCard.view';

function createArgs(journey: Journey, elapsedMinutes: number) {
  const nowMs = SAMPLE_TIME_MS + elapsedMinutes * MINUTE_MS;
  const { from, to } = journey;
  return {
    nowMs,
    tracked: {
      journey,
      from,
      to,
      updatedAtMs: nowMs,
      startedAtMs: SAMPLE_TIME_MS,
      notifiedInterruptionKey: null,
    },
  };
}

const meta = {
  title: 'Planner/Tracked journey',
  component: TrackedJourneyCardView,
  args: {
    ...createArgs(SAMPLE_JOURNEYS.onTime, 0),
    isOnline: true,
    onOpen() {},
    onStop() {},
    onShowAlternatives() {},
  },
  render: args => (
    <Screen title="Taktline" titleColor="primary">
      <TrackedJourneyCardView {...args} />
    </Screen>
  ),
} satisfies Meta<typeof TrackedJourneyCardView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const BeforeLeaving: Story = {};

export const BeforeTransfer: Story = {
  args: createArgs(SAMPLE_JOURNEYS.disrupted, 18),
};

export const MissedTransfer: Story = {
  args: createArgs(SAMPLE_JOURNEYS.missedTransfer, 20),
};

export const Cancelled: Story = {
  args: createArgs(SAMPLE_JOURNEYS.cancelled, 0),
};

export const Offline: Story = { args: { isOnline: false } };

export const Arrived: Story = { args: createArgs(SAMPLE_JOURNEYS.onTime, 35) };
