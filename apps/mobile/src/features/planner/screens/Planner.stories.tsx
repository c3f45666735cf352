import type { Meta, StoryObj } from '@storybook/react-vite';
import { SAMPLE_POI } from '../../../../../../dev/fakes/app/samples/samplePlaces';
import { SAMPLE_TIME_MS } from '../../../../../../dev/fakes/app/samples/sampleTime';
import { CURRENT_LOCATION } from '../../../utils/journeyEndpoint';
import { DEFAULT_ROUTING_OPTIONS } from '../../../utils/routingOptions';
import { DEPART_NOW } from '../utils/timeInput';
import { PlannerView } from './PlannerScreen.view';

const form = {
  from: CURRENT_LOCATION,
  to: SAMPLE_POI,
  timeInput: DEPART_NOW,
  options: DEFAULT_ROUTING_OPTIONS,
  nowMs: SAMPLE_TIME_MS,
  onEditEndpoint() {},
  onSwapEndpoints() {},
  onChangeTimeInput() {},
  onChangeOptions() {},
  onSearch() {},
};

const meta = {
  title: 'Planner/Planner',
  component: PlannerView,
  args: { form, isLocationDenied: false },
} satisfies Meta<typeof PlannerView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Filled: Story = {};

export const LocationDenied: Story = {
  args: { form: { ...form, from: null, to: null }, isLocationDenied: true },
};

export const EqualEndpoints: Story = {
  args: { form: { ...form, from: SAMPLE_POI } },
};

export const WithOptions: Story = {
  args: {
    form: {
      ...form,
      timeInput: { type: 'last', timeMs: null },
      options: {
        ...DEFAULT_ROUTING_OPTIONS,
        excludedModes: ['bus'],
        isStepFree: true,
      },
    },
  },
};
