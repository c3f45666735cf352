import type { Meta, StoryObj } from '@storybook/react-vite';
import {
  createSampleConnection,
  createSampleStation,
} from '../../../../../../dev/fakes/app/samples/sampleFavorites';
import {
  SAMPLE_ADDRESS,
  SAMPLE_POI,
  SAMPLE_STOPS,
} from '../../../../../../dev/fakes/app/samples/samplePlaces';
import { CURRENT_LOCATION } from '../../../utils/journeyEndpoint';
import { FavoritesView } from './FavoritesScreen.view';

const meta = {
  title: 'Favorites/Favorites',
  component: FavoritesView,
  args: {
    kind: 'connections',
    favorites: [],
    isNotifying: false,
    onChangeKind() {},
    onChangeNotifying() {},
    onBrowse() {},
    onOpen() {},
    onRename() {},
    onMove() {},
    onDelete() {},
    onBack() {},
  },
} satisfies Meta<typeof FavoritesView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Connections: Story = {
  args: {
    favorites: [
      { ...createSampleConnection(SAMPLE_ADDRESS, SAMPLE_POI), label: 'Work' },
      createSampleConnection(CURRENT_LOCATION, SAMPLE_ADDRESS, 1),
    ],
  },
};
export const Stations: Story = {
  args: {
    kind: 'stations',
    favorites: Object.values(SAMPLE_STOPS).map(createSampleStation),
    isNotifying: true,
  },
};
export const NoConnections: Story = {};
export const NoStations: Story = { args: { kind: 'stations' } };
