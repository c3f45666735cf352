import type { Meta, StoryObj } from '@storybook/react-vite';
import { SAMPLE_ALERTS } from '../../../../../../dev/fakes/app/samples/sampleAlerts';
import { SAMPLE_STATUSES } from '../../../../../../dev/fakes/app/samples/sampleDataStatus';
import {
  createSampleDeparture,
  SAMPLE_DEPARTURES,
} from '../../../../../../dev/fakes/app/samples/sampleDepartures';
import { SAMPLE_LINES } from '../../../../../../dev/fakes/app/samples/sampleLines';
import { SAMPLE_STOPS } from '../../../../../../dev/fakes/app/samples/samplePlaces';
import { SAMPLE_TIME_MS } from '../../../../../../dev/fakes/app/samples/sampleTime';
import { FavoriteStar } from '../../../components/common/favorites/FavoriteStar';
import {
  StopDeparturesView,
  type StopDeparturesViewProps,
} from '../components/StopDepartures.view';
import { DeparturesView } from './DeparturesScreen.view';

const ignoreEvent = () => {};

function renderDepartures(props?: Partial<StopDeparturesViewProps>) {
  return (
    <StopDeparturesView
      stopName={SAMPLE_STOPS.millBridge.name}
      response={SAMPLE_DEPARTURES}
      status={SAMPLE_STATUSES.current}
      nowMs={SAMPLE_TIME_MS}
      lines={SAMPLE_DEPARTURES.lines}
      lineId={null}
      alertBanner={{ alerts: [], onPress: ignoreEvent }}
      actions={
        <FavoriteStar
          isFavorite
          label="Remove from favorites"
          onPress={ignoreEvent}
        />
      }
      onSelectLine={ignoreEvent}
      onOpenTrip={ignoreEvent}
      onRetry={ignoreEvent}
      {...props}
    />
  );
}

const meta = {
  title: 'Departures/Departures',
  component: DeparturesView,
  args: {
    nearestStops: Object.values(SAMPLE_STOPS).map((stop, index) => ({
      ...stop,
      distanceMeters: 280 + 310 * index,
    })),
    errorCode: null,
    isLocationDenied: false,
    stopId: SAMPLE_STOPS.millBridge.id,
    children: renderDepartures(),
    onSearchStop: ignoreEvent,
    onSelectStop: ignoreEvent,
    onShowNearest: ignoreEvent,
  },
} satisfies Meta<typeof DeparturesView>;
export default meta;

type Story = StoryObj<typeof meta>;
const createStory = (props: Partial<StopDeparturesViewProps>): Story => ({
  args: { children: renderDepartures(props) },
});
const NO_STOP = { nearestStops: undefined, stopId: undefined };

export const Realtime: Story = {};
export const WithAlert = createStory({
  alertBanner: { alerts: [SAMPLE_ALERTS.current], onPress: ignoreEvent },
});
export const FilteredByLine = createStory({
  lineId: 'T4',
  response: {
    ...SAMPLE_DEPARTURES,
    departures: SAMPLE_DEPARTURES.departures.slice(0, 1),
  },
});
export const Empty = createStory({
  response: {
    ...SAMPLE_DEPARTURES,
    departures: [],
    nextDeparture: createSampleDeparture(
      SAMPLE_LINES.bus12,
      'Airport',
      1320,
      null,
    ),
  },
});
export const Loading = createStory({ response: undefined });
export const OfflineWithCache = createStory({
  status: SAMPLE_STATUSES.offline,
});
export const SlowConnection = createStory({ status: SAMPLE_STATUSES.slow });
export const ServerError = createStory({
  response: undefined,
  status: SAMPLE_STATUSES.serverError,
});
export const Offline: Story = {
  args: { ...NO_STOP, errorCode: 'no_connection' },
};
export const LocationDenied: Story = {
  args: { ...NO_STOP, errorCode: 'location_denied', isLocationDenied: true },
};
export const NoStopNearby: Story = { args: { ...NO_STOP, nearestStops: [] } };
