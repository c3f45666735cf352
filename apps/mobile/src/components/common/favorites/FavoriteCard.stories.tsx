import type { Meta, StoryObj } from '@storybook/react-vite';
import { SAMPLE_STATUSES } from '../../../../../../dev/fakes/app/samples/sampleDataStatus';
import { createSampleDeparture } from '../../../../../../dev/fakes/app/samples/sampleDepartures';
import { createSampleFavoriteJourney } from '../../../../../../dev/fakes/app/samples/sampleFavorites';
import { SAMPLE_LINES } from '../../../../../../dev/fakes/app/samples/sampleLines';
import {
  SAMPLE_ADDRESS,
  SAMPLE_POI,
} from '../../../../../../dev/fakes/app/samples/samplePlaces';
import { SAMPLE_TIME_MS } from '../../../../../../dev/fakes/app/samples/sampleTime';
import { FavoriteCardView } from './FavoriteCard.view';

const meta = {
  title: 'Favorites/Card',
  component: FavoriteCardView,
  args: {
    favorite: {
      ...createSampleFavoriteJourney(SAMPLE_ADDRESS, SAMPLE_POI),
      label: 'Work',
    },
    departure: createSampleDeparture(SAMPLE_LINES.tram4, 'North Park', 6, 0),
    status: SAMPLE_STATUSES.current,
    nowMs: SAMPLE_TIME_MS,
    onPress() {},
  },
} satisfies Meta<typeof FavoriteCardView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Realtime: Story = {};
export const Tomorrow: Story = {
  args: {
    departure: createSampleDeparture(SAMPLE_LINES.bus12, 'Airport', 1320, null),
  },
};
export const Offline: Story = { args: { status: SAMPLE_STATUSES.offline } };
