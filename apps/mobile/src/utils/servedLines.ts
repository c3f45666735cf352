import type { Alert, Journey, Line } from '@taktline/core';
import * as v from 'valibot';
import { getTransitLegs } from './transitLeg';

/** Bounds a favorite journey from the current location, whose lines change with every search. */
const MAX_JOURNEY_LINE_COUNT = 12;

/** A line that a favorite uses, with the stops at which it uses it. */
export const ServedLineSchema = v.object({
  lineId: v.string(),
  stopIds: v.array(v.string()),
});
export type ServedLine = v.InferOutput<typeof ServedLineSchema>;

export function listStationLines(stopId: string, lines: Line[]): ServedLine[] {
  return lines.map(({ lineId }) => ({ lineId, stopIds: [stopId] }));
}

/** Puts the lines of `journeys` first and keeps earlier ones, since a search at night finds other lines than one by day. */
export function mergeJourneyLines(
  knownLines: ServedLine[],
  journeys: Journey[],
): ServedLine[] {
  const stopIdsByLine = new Map<string, string[]>();
  for (const { lineId, stopTimes } of journeys.flatMap(getTransitLegs)) {
    const stopIds = [
      ...(stopIdsByLine.get(lineId) ?? []),
      ...stopTimes.map(stopTime => stopTime.stopId),
    ];
    stopIdsByLine.set(lineId, [...new Set(stopIds)]);
  }
  return [
    ...Array.from(stopIdsByLine, ([lineId, stopIds]) => ({ lineId, stopIds })),
    ...knownLines.filter(({ lineId }) => !stopIdsByLine.has(lineId)),
  ].slice(0, MAX_JOURNEY_LINE_COUNT);
}

export function affectsServedLines(alert: Alert, servedLines: ServedLine[]) {
  return alert.informedEntities.some(entity =>
    servedLines.some(
      ({ lineId, stopIds }) =>
        (entity.lineId === null || entity.lineId === lineId) &&
        (entity.stopIds.length === 0 ||
          entity.stopIds.some(stopId => stopIds.includes(stopId))),
    ),
  );
}
