import { createRandom } from '../geography/random';
import type { Replica } from '../geography/replicas';
import type { Pattern } from '../network/patterns';
import { WHEELCHAIR, type GtfsTables } from './GtfsTables';

export const AGENCY_ID = 'AVT';
const WEEKDAY_TRIP_HOURS = [6, 20] as const;

function formatTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60, 0]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

function listTrips({ line, directionId }: Pattern) {
  const { headwayMinutes } = line;
  const phaseMinutes = Math.floor(
    createRandom(`${line.name}-${directionId}`)() * headwayMinutes,
  );

  function listServiceTrips(
    serviceId: string,
    [startHour, endHour]: readonly [number, number],
    shiftMinutes: number,
  ) {
    return Array.from(
      { length: (endHour - startHour) * 60 },
      (_, index) => startHour * 60 + index,
    )
      .filter(
        minutes =>
          (minutes + phaseMinutes + shiftMinutes) % headwayMinutes === 0,
      )
      .map(startMinutes => ({
        id: `${line.name}-${directionId}-${formatTime(startMinutes).slice(0, 5).replace(':', '')}`,
        serviceId,
        startMinutes,
      }));
  }
  return [
    ...listServiceTrips('daily', line.serviceHours, 0),
    ...(line.hasWeekdayTrips
      ? listServiceTrips('weekday', WEEKDAY_TRIP_HOURS, headwayMinutes / 2)
      : []),
  ];
}

export function createPatternTables(
  pattern: Pattern,
  replica: Replica,
): GtfsTables {
  const { line, directionId, blocks, stops } = pattern;
  const routeId = replica.formatId(line.name);
  const shapeId = `${routeId}-${directionId}`;
  const [origin, destination] = [stops[0], stops[stops.length - 1]].map(
    ({ platform }) => replica.formatName(platform.station.name),
  );
  const trips = listTrips(pattern);
  const route = {
    route_id: routeId,
    agency_id: AGENCY_ID,
    route_short_name: line.name,
    route_long_name: `${origin} – ${destination}`,
    route_type: line.routeType,
    route_color: line.color,
    route_text_color: 'FFFFFF',
  };
  return {
    routes: directionId === 0 ? [route] : [],
    shapes: blocks.map(replica.projectBlock).map(({ lat, lon }, index) => ({
      shape_id: shapeId,
      shape_pt_lat: lat,
      shape_pt_lon: lon,
      shape_pt_sequence: index + 1,
    })),
    trips: trips.map(({ id, serviceId }) => ({
      route_id: routeId,
      service_id: serviceId,
      trip_id: replica.formatId(id),
      trip_headsign: destination,
      direction_id: directionId,
      shape_id: shapeId,
      // The additional weekday trips of T3 use high-floor vehicles.
      wheelchair_accessible:
        line.name === 'T3' && serviceId === 'weekday'
          ? WHEELCHAIR.inaccessible
          : WHEELCHAIR.accessible,
    })),
    stop_times: trips.flatMap(({ id, startMinutes }) =>
      stops.map(({ platform, distanceMeters }, index) => {
        const time = formatTime(
          startMinutes + Math.round(distanceMeters / line.metersPerSecond / 60),
        );
        return {
          trip_id: replica.formatId(id),
          arrival_time: time,
          departure_time: time,
          stop_id: replica.formatId(platform.id),
          stop_sequence: index + 1,
        };
      }),
    ),
  };
}
