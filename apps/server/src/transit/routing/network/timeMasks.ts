import { DAY_SECONDS, HOUR_SECONDS } from '../../timetable/serviceDays';
import type { UnindexedRouteTable } from './RouteTable';

/**
 * A time mask divides a repeating period into 32 slots, one per bit. The daily
 * mask rules out routes that run at other times of day, and the hourly mask
 * those that run at other minutes past the hour. Values are slots per second.
 */
export const DAILY_SLOT_RATE = 32 / DAY_SECONDS;
export const HOURLY_SLOT_RATE = 32 / HOUR_SECONDS;

/** The slots that the interval touches. Shift operators take their operand modulo 32. */
export function createTimeMask(
  slotRate: number,
  minTime: number,
  maxTime: number,
): number {
  const firstSlot = Math.floor(minTime * slotRate) | 0;
  const slotCount = (Math.floor(maxTime * slotRate) | 0) - firstSlot + 1;
  const mask = slotCount >= 32 ? -1 : ~(-1 << slotCount);
  return (mask << firstSlot) | (mask >>> (32 - firstSlot));
}

/** Returns, by route stop, the slots in which a run arrives or departs. */
export function buildTimeMasks(table: UnindexedRouteTable) {
  const {
    routeStopOffsets,
    runOffsets,
    startTimes,
    timeOffsets,
    arrivals,
    departures,
  } = table;
  const daily = new Int32Array(table.stopIndexes.length);
  const hourly = new Int32Array(table.stopIndexes.length);
  function addEvent(routeStop: number, time: number): void {
    daily[routeStop] |= 1 << Math.floor(time * DAILY_SLOT_RATE);
    hourly[routeStop] |= 1 << Math.floor(time * HOURLY_SLOT_RATE);
  }
  for (let route = 0; route < table.lineIndexes.length; route++) {
    const start = routeStopOffsets[route];
    const end = routeStopOffsets[route + 1];
    for (let run = runOffsets[route]; run < runOffsets[route + 1]; run++) {
      for (let routeStop = start; routeStop < end; routeStop++) {
        const row = timeOffsets[run] + routeStop - start;
        addEvent(routeStop, startTimes[run] + arrivals[row]);
        if (departures[row] !== arrivals[row]) {
          addEvent(routeStop, startTimes[run] + departures[row]);
        }
      }
    }
  }
  return { daily, hourly };
}
