import { appendToGroup } from '../grouping';
import type { AlertIndex } from './AlertIndex';
import type { CompiledAlert } from './compileAlert';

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
