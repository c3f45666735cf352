import type { Meta, StoryObj } from '@storybook/react-vite';
import {
  createSampleFavoriteJourney,
  createSampleFavoriteStation,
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
    kind: 'journeys',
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

export const Journeys: Story = {
  args: {
    favorites: [
      {
        ...createSampleFavoriteJourney(SAMPLE_ADDRESS, SAMPLE_POI),
        label: 'Work',
      },
      createSampleFavoriteJourney(CURRENT_LOCATION, SAMPLE_ADDRESS, 1),
    ],
  },
};
export const Stations: Story = {
  args: {
    kind: 'stations',
    favorites: Object.values(SAMPLE_STOPS).map(createSampleFavoriteStation),
    isNotifying: true,
  },
};
export const NoJourneys: Story = {};
export const NoStations: Story = { args: { kind: 'stations' } };
