import { getStateFromPath } from '@react-navigation/native';
import * as v from 'valibot';
import { DEEP_LINK_PREFIX } from '../utils/createDeepLink';
import { DEEP_LINKS } from './deepLinks';
import type { ScreenName } from './types';

const MAX_URL_LENGTH = 8000;

const PATH_CONFIG = {
  screens: Object.fromEntries(
    Object.entries(DEEP_LINKS).map(([name, { path }]) => [name, path]),
  ),
};

/** Any app or web page can send `url`. Returns null unless it matches an entry of `DEEP_LINKS`. */
export function parseDeepLink(
  url: string,
): { name: ScreenName; params?: object } | null {
  if (
    url.length > MAX_URL_LENGTH ||
    !url.toLowerCase().startsWith(DEEP_LINK_PREFIX)
  ) {
    return null;
  }
  try {
    // Throws on malformed percent-encoding, which the query parser handles in superlinear time.
    decodeURIComponent(url);
    const route = getStateFromPath(
      url.slice(DEEP_LINK_PREFIX.length),
      PATH_CONFIG,
    )?.routes[0];
    const name = route?.name as ScreenName;
    const deepLink = DEEP_LINKS[name];
    return deepLink
      ? { name, params: v.parse(deepLink.paramsSchema, route?.params ?? {}) }
      : null;
  } catch {
    return null;
  }
}
