import type { Meta, StoryObj } from '@storybook/react-vite';
import Clock from 'lucide-react-native/icons/clock';
import {
  SAMPLE_ADDRESS,
  SAMPLE_POI,
  SAMPLE_STOPS,
} from '../../../../../../dev/fakes/app/samples/samplePlaces';
import { NO_CONNECTION, UNEXPECTED_ERROR } from '../../../constants/errorCodes';
import { PlaceSearchView } from './PlaceSearchScreen.view';

const meta = {
  title: 'Planner/Place search',
  component: PlaceSearchView,
  args: {
    target: 'to',
    text: 'Mill',
    search: {
      places: [SAMPLE_STOPS.millBridge, SAMPLE_ADDRESS],
      errorCode: null,
    },
    suggestionSections: [
      {
        title: 'Recent',
        icon: Clock,
        places: [SAMPLE_POI, SAMPLE_STOPS.central],
      },
    ],
    onChangeText() {},
    onSubmit() {},
    onSelectPlace() {},
    onSelectCurrentLocation() {},
    onRetry() {},
    onBack() {},
  },
} satisfies Meta<typeof PlaceSearchView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Matches: Story = {};

export const FirstUse: Story = {
  args: { text: '', search: null, suggestionSections: [] },
};

export const Recents: Story = { args: { text: '', search: null } };

export const Loading: Story = {
  args: { search: { places: undefined, errorCode: null } },
};

export const NoMatch: Story = {
  args: { text: 'Atlantis', search: { places: [], errorCode: null } },
};

export const Offline: Story = {
  args: { search: { places: undefined, errorCode: NO_CONNECTION } },
};

export const ServerError: Story = {
  args: { search: { places: undefined, errorCode: UNEXPECTED_ERROR } },
};
