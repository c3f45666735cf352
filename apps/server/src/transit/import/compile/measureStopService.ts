import { createModeMask } from '../../timetable/modeMasks';
import { CAN_BOARD } from '../../timetable/Timetable';
import type { CompiledServices } from './buildCalendar';
import type { TripPattern } from './groupTripsIntoPatterns';

/** Indexed by stop. A stop that trips only pass, such as a depot, has no service. */
export interface StopService {
  modeMasks: Uint8Array;
  dailyDepartures: Float32Array;
}

export function measureStopService(
  stopCount: number,
  patterns: TripPattern[],
  services: CompiledServices,
): StopService {
  const modeMasks = new Uint8Array(stopCount);
  const dailyDepartures = new Float32Array(stopCount);
  for (const { line, stopIndexes, stopFlags, runs } of patterns) {
    const modeMask = createModeMask([line.mode]);
    const dailyRunCount = runs.reduce(
      (sum, { trip }) => sum + services.get(trip.service)!.activeDayShare,
      0,
    );
    stopIndexes.forEach((stopIndex, position) => {
      modeMasks[stopIndex] |= stopFlags[position] && modeMask;
      if (
        stopFlags[position] & CAN_BOARD &&
        position < stopIndexes.length - 1
      ) {
        dailyDepartures[stopIndex] += dailyRunCount;
      }
    });
  }
  return { modeMasks, dailyDepartures };
}
