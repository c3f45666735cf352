import type { Closure } from '../timetable/RealtimeOverlay';
import type { AlertIndex } from './AlertIndex';
import type { CompiledAlert } from './compileAlert';
import { appendToGroup } from '../import/collections/grouping';

export function createAlertIndex(alerts: CompiledAlert[]): AlertIndex {
  const index: AlertIndex = {
    entriesByStop: new Map(),
    entriesByLine: new Map(),
  };
  for (const { id, entities, impactPeriods } of alerts.filter(
    alert => alert.isVisible,
  )) {
    for (const { selector } of entities) {
      const entry = { alertId: id, selector, periods: impactPeriods };
      if (selector.stopIndexes) {
        selector.stopIndexes.forEach(stopIndex =>
          appendToGroup(index.entriesByStop, stopIndex, entry),
        );
      } else {
        selector.lineIndexes?.forEach(lineIndex =>
          appendToGroup(index.entriesByLine, lineIndex, entry),
        );
      }
    }
  }
  return index;
}

export function listClosures(alerts: CompiledAlert[]): Closure[] {
  return alerts
    .filter(alert => alert.isNoService)
    .flatMap(({ entities, impactPeriods }) =>
      entities
        .filter(entity => entity.canCloseService)
        .flatMap(({ selector }) =>
          impactPeriods.map(period => ({ ...selector, ...period })),
        ),
    );
}
