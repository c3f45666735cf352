import type { Meta, StoryObj } from '@storybook/react-vite';
import { SAMPLE_BASE_MAP } from '../../../../../../dev/fakes/app/samples/sampleMaps';
import {
  SAMPLE_ADDRESS,
  SAMPLE_STOPS,
} from '../../../../../../dev/fakes/app/samples/samplePlaces';
import { NO_CONNECTION, UNEXPECTED_ERROR } from '../../../constants/errorCodes';
import { MapScreenView } from './MapScreen.view';

const meta = {
  title: 'Map/Map',
  component: MapScreenView,
  args: {
    baseMap: SAMPLE_BASE_MAP,
    camera: { center: SAMPLE_STOPS.marketSquare, zoom: 13 },
    stops: Object.values(SAMPLE_STOPS),
    position: SAMPLE_ADDRESS,
    errorCode: null,
    onBoundsChange() {},
    onOpenDepartures() {},
    onOpenNetworkMap() {},
    onOpenStationPlan() {},
    onPlanJourney() {},
    onRecenter() {},
    onRetry() {},
  },
} satisfies Meta<typeof MapScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Stops: Story = {};

export const Loading: Story = { args: { baseMap: null, stops: undefined } };

export const Empty: Story = { args: { stops: [], position: null } };

export const CorruptTiles: Story = {
  args: { baseMap: { ...SAMPLE_BASE_MAP, hasFailed: true } },
};

export const ServerError: Story = { args: { errorCode: UNEXPECTED_ERROR } };

export const Offline: Story = { args: { errorCode: NO_CONNECTION } };
