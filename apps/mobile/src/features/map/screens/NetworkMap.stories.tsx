import type { Meta, StoryObj } from '@storybook/react-vite';
import { createSampleDocument } from '../../../../../../dev/fakes/app/createSampleDocument';
import { SAMPLE_NETWORK_MAPS } from '../../../../../../dev/fakes/app/samples/sampleMaps';
import { NO_CONNECTION } from '../../../constants/errorCodes';
import { MAP_FILE_UNAVAILABLE } from '../utils/mapFileQueries';
import { NetworkMapView } from './NetworkMapScreen.view';

const meta = {
  title: 'Map/Network map',
  component: NetworkMapView,
  args: {
    networkMaps: SAMPLE_NETWORK_MAPS,
    Document: createSampleDocument(),
    onBack() {},
  },
} satisfies Meta<typeof NetworkMapView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Current: Story = {};

export const Loading: Story = {
  args: { Document: createSampleDocument({ file: null }) },
};

export const EarlierVersion: Story = {
  args: { Document: createSampleDocument({ errorCode: NO_CONNECTION }) },
};

export const Corrupt: Story = {
  args: {
    Document: createSampleDocument({
      file: null,
      errorCode: MAP_FILE_UNAVAILABLE,
    }),
  },
};

export const Offline: Story = {
  args: {
    Document: createSampleDocument({ file: null, errorCode: NO_CONNECTION }),
  },
};
