import { createDeepLink } from '../../../utils/createDeepLink';
import type { JourneyEndpoints } from '../../../utils/journeySearch';

/** A journey id holds only the coordinates of an address, so the link carries its name. */
export function createJourneyLink(
  journeyId: string,
  { from, to }: JourneyEndpoints,
) {
  const query = Object.entries({ fromName: from, toName: to })
    .flatMap(([key, endpoint]) =>
      endpoint.type === 'currentLocation' ||
      endpoint.type === 'stop' ||
      endpoint.name === ''
        ? []
        : [`${key}=${encodeURIComponent(endpoint.name)}`],
    )
    .join('&');
  return `${createDeepLink('journey', journeyId)}${query && `?${query}`}`;
}
