import type { Meta, StoryObj } from '@storybook/react-vite';
import { createSampleDocument } from '../../../../../../dev/fakes/app/createSampleDocument';
import {
  SAMPLE_BASE_MAP,
  SAMPLE_STATION_PLAN,
} from '../../../../../../dev/fakes/app/samples/sampleMaps';
import { StationPlanView } from './StationPlanScreen.view';

const meta = {
  title: 'Map/Station plan',
  component: StationPlanView,
  args: {
    plan: SAMPLE_STATION_PLAN,
    baseMap: SAMPLE_BASE_MAP,
    position: null,
    transfer: {},
    Document: createSampleDocument(),
    onBack() {},
  },
} satisfies Meta<typeof StationPlanView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Drawn: Story = {};

export const Transfer: Story = {
  args: {
    transfer: { arrivalStopId: 'central-1', departureStopId: 'central-B' },
  },
};

export const OperatorFile: Story = {
  args: {
    plan: { ...SAMPLE_STATION_PLAN, fileUrl: '/maps/station-central.1.png' },
  },
};
