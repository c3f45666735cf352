export const DEEP_LINK_PREFIX = 'taktline://';

export function createDeepLink(
  resource: 'alert' | 'journey' | 'product' | 'stop' | 'ticket',
  id: string,
) {
  return `${DEEP_LINK_PREFIX}${resource}/${encodeURIComponent(id)}`;
}
