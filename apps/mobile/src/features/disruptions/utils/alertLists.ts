import { TRANSIT_MODES, type Alert, type Line } from '@taktline/core';

export type AlertListItem = Alert | 'current' | 'upcoming';

export function listAffectedLines(alerts: Alert[]): Line[] {
  const linesById = new Map(
    alerts.flatMap(alert => alert.lines).map(line => [line.lineId, line]),
  );
  return [...linesById.values()].sort(
    (first, second) =>
      TRANSIT_MODES.indexOf(first.mode) - TRANSIT_MODES.indexOf(second.mode) ||
      first.line.localeCompare(second.line, 'en', { numeric: true }),
  );
}

/** An alert for the whole network concerns every line. */
export function affectsLine({ lineIds, stopIds }: Alert, lineId: string) {
  return lineIds.includes(lineId) || lineIds.length + stopIds.length === 0;
}

/** The alerts under the heading of their status; a status without alerts has no heading. */
export function groupAlerts(alerts: Alert[]): AlertListItem[] {
  return (['current', 'upcoming'] as const).flatMap(status => {
    const group = alerts.filter(alert => alert.status === status);
    return group.length > 0 ? [status, ...group] : [];
  });
}
