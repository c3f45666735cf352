import type { Meta, StoryObj } from '@storybook/react-vite';
import { SAMPLE_BASE_MAP } from '../../../../../../dev/fakes/app/samples/sampleMaps';
import { SAMPLE_STOPS } from '../../../../../../dev/fakes/app/samples/samplePlaces';
import { getSampleInstant } from '../../../../../../dev/fakes/app/samples/sampleTime';
import { SAMPLE_TRIP } from '../../../../../../dev/fakes/app/samples/sampleDepartures';
import { NO_CONNECTION } from '../../../constants/errorCodes';
import { TripMapView } from './TripMapScreen.view';

const vehicle = { ...SAMPLE_STOPS.oldTown, recordedAt: getSampleInstant(0) };

const meta = {
  title: 'Map/Trip',
  component: TripMapView,
  args: {
    trip: { ...SAMPLE_TRIP, vehicle },
    errorCode: null,
    baseMap: SAMPLE_BASE_MAP,
    position: null,
    onBack() {},
  },
} satisfies Meta<typeof TripMapView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Vehicle: Story = {};

export const NoVehicle: Story = {
  args: { trip: { ...SAMPLE_TRIP, vehicle: null } },
};

export const Offline: Story = { args: { errorCode: NO_CONNECTION } };
