import { getIndexList } from '../../timetable/indexLists';
import { readPlannedTrip } from '../../timetable/readTripInstance';
import {
  formatServiceDate,
  getServiceDayOrigin,
  isServiceActive,
} from '../../timetable/serviceDays';
import { findIdIndex, getString } from '../../timetable/stringTable';

function formatSeconds(seconds) {
  const parts = [
    Math.floor(seconds / 3600),
    Math.floor(seconds / 60) % 60,
    seconds % 60,
  ];
  return parts
    .map(part => String(part).padStart(2, '0'))
    .join(':')
    .replace(/:00$/, '');
}

/** One line per trip, such as `T-1: A 08:00, B 08:10`. */
export function describeTrips(timetable) {
  const serviceDay = timetable.calendar.firstServiceDay;
  const origin = getServiceDayOrigin(serviceDay, timetable.timeZone);
  return Array.from(timetable.trips.idIndexes, (_idIndex, tripIndex) => {
    const { tripId, stopTimes } = readPlannedTrip(
      timetable,
      tripIndex,
      serviceDay,
    );
    const texts = stopTimes.map(
      ({ stopIndex, plannedArrival, plannedDeparture }) => {
        const times = [...new Set([plannedArrival, plannedDeparture])].map(
          time => formatSeconds(time - origin),
        );
        return [getString(timetable.stops.ids, stopIndex), ...times].join(' ');
      },
    );
    return `${tripId}: ${texts.join(', ')}`;
  });
}

/** One line per station, such as `S: A B`. */
export function describeStations({ stops, stations }) {
  const getStopId = index => getString(stops.ids, index);
  return Array.from(
    stations.stopIndexes,
    (stopIndex, index) =>
      `${getStopId(stopIndex)}: ${Array.from(getIndexList(stations.platforms, index), getStopId).join(' ')}`,
  );
}

export function listServiceDates({ calendar, trips }) {
  return Array.from(
    { length: calendar.dayCount },
    (_item, index) => calendar.firstServiceDay + index,
  )
    .filter(day => isServiceActive(calendar, trips.serviceIndexes[0], day))
    .map(formatServiceDate);
}

export function findTransfer(
  { stops, transfers: { forward } },
  fromStopId,
  toStopId,
) {
  const fromStopIndex = findIdIndex(stops.ids, fromStopId);
  const position = getIndexList(forward.edges, fromStopIndex).indexOf(
    findIdIndex(stops.ids, toStopId),
  );
  const edgeIndex = forward.edges.offsets[fromStopIndex] + position;
  return position < 0
    ? null
    : {
        meters: forward.meters[edgeIndex],
        stepFreeMeters: forward.stepFreeMeters[edgeIndex],
        ruleSeconds: forward.ruleSeconds[edgeIndex],
      };
}
