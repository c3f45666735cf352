import { OperatorError } from '../../../OperatorError';
import type { Calendar } from '../../timetable/Timetable';
import type { GtfsService } from '../gtfs/readServices';
import { MAX_CALENDAR_BIT_COUNT } from '../importLimits';

export type CompiledServices = Map<
  GtfsService,
  { index: number; activeDayShare: number }
>;

/** The calendar spans the first to the last day on which one of `usedServices` runs. */
export function buildCalendar(usedServices: Set<GtfsService>): {
  calendar: Calendar;
  services: CompiledServices;
} {
  let firstServiceDay = Infinity;
  let lastServiceDay = -Infinity;
  for (const service of usedServices) {
    for (const day of service.iterateDays()) {
      firstServiceDay = Math.min(firstServiceDay, day);
      lastServiceDay = Math.max(lastServiceDay, day);
    }
  }
  const dayCount = lastServiceDay - firstServiceDay + 1;
  if (usedServices.size * dayCount > MAX_CALENDAR_BIT_COUNT) {
    throw new OperatorError(
      `calendar.txt: ${usedServices.size} services over ${dayCount} days exceed the limit of ${MAX_CALENDAR_BIT_COUNT} service days`,
    );
  }

  const activeBits = new Uint8Array(
    Math.ceil((usedServices.size * dayCount) / 8),
  );
  const services: CompiledServices = new Map();
  for (const service of usedServices) {
    const index = services.size;
    let activeDayCount = 0;
    for (const day of service.iterateDays()) {
      const bitIndex = index * dayCount + day - firstServiceDay;
      activeBits[bitIndex >>> 3] |= 1 << (bitIndex & 7);
      activeDayCount++;
    }
    services.set(service, { index, activeDayShare: activeDayCount / dayCount });
  }
  return { calendar: { firstServiceDay, dayCount, activeBits }, services };
}
