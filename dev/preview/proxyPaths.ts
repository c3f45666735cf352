export const API_PATH = '/api';
export const FAKES_PATH = '/fakes';
/** Serves the `ProxyTargets` as JSON. */
export const PROXY_TARGETS_PATH = '/proxy-targets';

export interface ProxyTargets {
  apiUrl: string;
  fakesUrl: string;
}

export function listProxyRoutes({ apiUrl, fakesUrl }: ProxyTargets) {
  return [
    { path: API_PATH, origin: apiUrl },
    { path: FAKES_PATH, origin: fakesUrl },
  ];
}

/** Maps a URL of the API or the fakes to its path on the preview's origin; other URLs are unchanged. */
export function convertToProxyPath(url: string, targets: ProxyTargets): string {
  const route = listProxyRoutes(targets).find(({ origin }) =>
    url.startsWith(`${origin}/`),
  );
  return route ? route.path + url.slice(route.origin.length) : url;
}

export function convertToTargetUrl(
  proxyPath: string,
  targets: ProxyTargets,
): string {
  const route = listProxyRoutes(targets).find(({ path }) =>
    proxyPath.startsWith(`${path}/`),
  );
  return route ? route.origin + proxyPath.slice(route.path.length) : proxyPath;
}
