import type { Closure } from '../timetable/RealtimeOverlay';
import type { CompiledAlert } from './compileAlert';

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
