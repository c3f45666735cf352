import type { Coordinates, StationPlatform } from '@taktline/core';

const MAX_LABEL_PART_COUNT = 3;

/** A platform without a code is labeled with its lines, because a generated code would not match the signage. */
function formatLabel(platforms: StationPlatform[]): string {
  const parts = [
    ...new Set(
      platforms.flatMap(
        ({ platform, lines }) => platform ?? lines.map(({ line }) => line),
      ),
    ),
  ];
  return (
    parts.slice(0, MAX_LABEL_PART_COUNT).join(' · ') +
    (parts.length > MAX_LABEL_PART_COUNT ? ' …' : '')
  );
}

/** Many feeds give several platforms one position; these share a marker. */
export function groupPlatformMarkers(platforms: StationPlatform[]) {
  const groups = new Map<
    string,
    { position: Coordinates; platforms: StationPlatform[] }
  >();
  for (const platform of platforms) {
    const key = `${platform.lat.toFixed(5)},${platform.lon.toFixed(5)}`;
    groups.set(key, {
      position: platform,
      platforms: [...(groups.get(key)?.platforms ?? []), platform],
    });
  }
  return [...groups.values()].map(group => ({
    ...group,
    label: formatLabel(group.platforms) || '•',
  }));
}
