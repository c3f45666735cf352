import type { Replica } from '../geography/replicas';
import { measurePathMeters, type Pattern } from '../network/patterns';

/** Returns both directions of line RE1, which joins the central stations of all `replicas`. */
export function createLinkPatterns(
  patterns: Pattern[],
  replicas: Replica[],
): Pattern[] {
  if (replicas.length === 1) {
    return [];
  }
  const [template] = patterns.filter(
    ({ stops }) => stops[0].platform.station.id === 'central',
  );
  const [{ platform }] = template.stops;
  return [replicas, replicas.toReversed()].map((sequence, directionId) => {
    const blocks = sequence.map(({ origin }) => origin);
    return {
      line: { ...template.line, name: 'RE1' },
      directionId,
      blocks,
      stops: sequence.map((replica, index) => ({
        platform: {
          ...platform,
          id: replica.formatId(platform.id),
          station: {
            ...platform.station,
            name: replica.formatName(platform.station.name),
          },
        },
        distanceMeters: measurePathMeters(blocks.slice(0, index + 1)),
      })),
    };
  });
}
