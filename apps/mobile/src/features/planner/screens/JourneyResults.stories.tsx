import type { Meta, StoryObj } from '@storybook/react-vite';
import { SAMPLE_JOURNEYS } from '../../../../../../dev/fakes/app/samples/sampleJourneys';
import { SAMPLE_POI } from '../../../../../../dev/fakes/app/samples/samplePlaces';
import { SAMPLE_TIME_MS } from '../../../../../../dev/fakes/app/samples/sampleTime';
import {
  LOCATION_DENIED,
  NO_CONNECTION,
  UNEXPECTED_ERROR,
} from '../../../constants/errorCodes';
import { CURRENT_LOCATION } from '../../../utils/journeyEndpoint';
import { DEFAULT_ROUTING_OPTIONS } from '../../../utils/routingOptions';
import { JourneyResultsView } from './JourneyResultsScreen.view';

const { disrupted, scheduled, cancelled, walk, nextDay } = SAMPLE_JOURNEYS;
const pageControl = { isLoading: false, onPress() {} };
const withoutPages = {
  journeys: undefined,
  previousPage: null,
  nextPage: null,
};

const meta = {
  title: 'Planner/Results',
  component: JourneyResultsView,
  args: {
    search: { from: CURRENT_LOCATION, to: SAMPLE_POI },
    options: DEFAULT_ROUTING_OPTIONS,
    journeys: [disrupted, scheduled, cancelled, walk, nextDay],
    errorCode: null,
    nowMs: SAMPLE_TIME_MS,
    lastJourneyId: undefined,
    previousPage: pageControl,
    nextPage: pageControl,
    onOpenJourney() {},
    onChangeSearch() {},
    onResetOptions() {},
    onRetry() {},
    onBack() {},
  },
} satisfies Meta<typeof JourneyResultsView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Loaded: Story = {};

export const StepFree: Story = {
  args: { options: { ...DEFAULT_ROUTING_OPTIONS, isStepFree: true } },
};

export const LastJourney: Story = {
  args: {
    search: {
      ...meta.args.search,
      time: { type: 'last', timeMs: SAMPLE_TIME_MS },
    },
    journeys: [disrupted, scheduled],
    lastJourneyId: scheduled.id,
  },
};

export const Loading: Story = { args: withoutPages };

export const Empty: Story = { args: { ...withoutPages, journeys: [] } };

export const EmptyWithOptions: Story = {
  args: {
    ...Empty.args,
    options: {
      ...DEFAULT_ROUTING_OPTIONS,
      excludedModes: ['bus'],
      maxTransfers: 0,
    },
  },
};

export const Offline: Story = {
  args: { ...withoutPages, errorCode: NO_CONNECTION },
};

export const ServerError: Story = {
  args: { ...withoutPages, errorCode: UNEXPECTED_ERROR },
};

export const LocationDenied: Story = {
  args: { ...withoutPages, errorCode: LOCATION_DENIED },
};
