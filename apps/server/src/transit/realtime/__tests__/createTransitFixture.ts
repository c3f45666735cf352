import { encodeFeedMessage } from '../../../../../../dev/fakes/realtime/encodeFeedMessage';
import { compileTestSnapshot } from '../../../../../../dev/testing/compileTestSnapshot';
import { listAlerts } from '../../alerts/listAlerts';
import { createDepartureIndex } from '../../departures/createDepartureIndex';
import { findDepartures } from '../../departures/findDepartures';
import { getStationIndex } from '../../stops/getStationIndex';
import { parseServiceDate } from '../../timetable/serviceDays';
import { findIdIndex } from '../../timetable/stringTable';
import { findTrip } from '../../trips/findTrip';
import { compileFeed } from '../compileFeed';
import { RealtimeStore } from '../RealtimeStore';

export const START_DATE = '20270108';
const SERVICE_DATE = '2027-01-08';

/** Epoch seconds of a winter time in Europe/Berlin. */
export function getTime(localTime: string, date = SERVICE_DATE): number {
  return Date.parse(`${date}T${localTime}+01:00`) / 1000;
}

function formatLocalTime(instant: string): string {
  return new Date(Date.parse(instant) + 3_600_000).toISOString().slice(11, 16);
}

/** Runs messages through the production decoder, store and queries, in this thread. The clock shows 08:00. */
export async function createTransitFixture(tables) {
  const { timetable } = await compileTestSnapshot(tables);
  const store = new RealtimeStore(timetable);
  const departureIndex = createDepartureIndex(timetable);
  const clock = { time: getTime('08:00') };
  const getState = () => store.getState(clock.time);

  function applyBytes(kind, bytes) {
    const feed = compileFeed({
      kind,
      bytes,
      timetable,
      receivedTime: clock.time,
      currentTime: clock.time,
    });
    if (kind === 'tripUpdates') {
      store.setTripUpdates(feed);
    } else if (kind === 'alerts') {
      store.setAlerts(feed.content);
    } else {
      store.setVehicles(feed.content);
    }
    return feed.counts;
  }
  const createApplier =
    (kind, field) =>
    (...records) =>
      applyBytes(
        kind,
        encodeFeedMessage(
          records.map(({ id, ...record }, index) => ({
            id: id ?? `entity-${index + 1}`,
            [field]: record,
          })),
          clock.time,
        ),
      );
  const getTrip = (tripId, { date = SERVICE_DATE, ...query } = {}) =>
    findTrip(timetable, getState(), {
      tripId,
      serviceDay: parseServiceDate(date),
      currentTime: clock.time,
      ...query,
    });
  const getDepartures = (
    stopId,
    { time = clock.time, line = undefined } = {},
  ) =>
    findDepartures(departureIndex, getState(), {
      stationIndex: getStationIndex(timetable, stopId),
      time,
      lineIndex: line && findIdIndex(timetable.lines.ids, line),
    });

  return {
    timetable,
    clock,
    getState,
    getTrip,
    getDepartures,
    applyBytes,
    applyTripUpdates: createApplier('tripUpdates', 'tripUpdate'),
    applyAlerts: createApplier('alerts', 'alert'),
    applyVehicles: createApplier('vehiclePositions', 'vehicle'),
    getAlerts: (languages = []) =>
      listAlerts(getState().alerts, clock.time, languages),
    /** `A -, B 08:12, C cancelled`: each stop's predicted departure, or `-` without one. */
    describePredictions: (tripId, query?) =>
      getTrip(tripId, query)
        ?.stopTimes.map(({ stopId, cancelled, realtimeDeparture }) => {
          const prediction = realtimeDeparture
            ? formatLocalTime(realtimeDeparture)
            : '-';
          return `${stopId} ${cancelled ? 'cancelled' : prediction}`;
        })
        .join(', '),
    /** `08:00 T1-1, 08:05 T1-2 cancelled`, with the predicted time where there is one. */
    describeDepartures: (stopId, query?) =>
      getDepartures(stopId, query)
        .departures.map(
          ({ realtime, planned, tripId, cancelled }) =>
            `${formatLocalTime(realtime ?? planned)} ${tripId}${cancelled ? ' cancelled' : ''}`,
        )
        .join(', '),
  };
}
