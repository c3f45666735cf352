import { isDeepStrictEqual } from 'node:util';
import QuickLRU from 'quick-lru';
import type { Closure, RealtimeOverlay } from '../../timetable/RealtimeOverlay';
import { getLocalDay } from '../../timetable/serviceDays';
import type { Timetable } from '../../timetable/Timetable';
import { DayNetwork, type RealtimeNetworks } from './DayNetwork';
import { createSearchMemory, type SearchMemory } from './Network';
import { createDirected, type Directed } from './Sign';
import { createTimeWindow } from './TimeWindow';

/** QuickLRU retains up to twice this number. */
const CACHED_DAY_COUNT = 3;

/** Holds the networks of recently searched days. They share search memory, so searches must not interleave. */
export class NetworkCache {
  private readonly days = new QuickLRU<number, DayNetwork>({
    maxSize: CACHED_DAY_COUNT,
  });
  private readonly memory: Directed<SearchMemory>;
  private closures: Closure[] = [];

  constructor(private readonly timetable: Timetable) {
    this.memory = createDirected(() => createSearchMemory(timetable));
  }

  getNetworks(
    epochSeconds: number,
    overlay: RealtimeOverlay,
  ): RealtimeNetworks {
    const { timetable, days, memory } = this;
    if (!isDeepStrictEqual(overlay.closures, this.closures)) {
      days.clear();
    }
    this.closures = overlay.closures;
    const day = getLocalDay(epochSeconds, timetable.timeZone);
    let network = days.get(day);
    if (!network) {
      const window = createTimeWindow(day, timetable.timeZone);
      network = new DayNetwork(timetable, memory, window, overlay.closures);
      days.set(day, network);
    }
    return network.applyOverlay(overlay);
  }
}
