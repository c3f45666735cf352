import type { Meta, StoryObj } from '@storybook/react-vite';
import { SAMPLE_JOURNEYS } from '../../../../../../dev/fakes/app/samples/sampleJourneys';
import { SAMPLE_BASE_MAP } from '../../../../../../dev/fakes/app/samples/sampleMaps';
import { JourneyMapView } from './JourneyMapScreen.view';

const meta = {
  title: 'Map/Journey',
  component: JourneyMapView,
  args: {
    journey: SAMPLE_JOURNEYS.onTime,
    baseMap: SAMPLE_BASE_MAP,
    position: null,
    onBack() {},
  },
} satisfies Meta<typeof JourneyMapView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Transfer: Story = {};

export const Walk: Story = { args: { journey: SAMPLE_JOURNEYS.walk } };
