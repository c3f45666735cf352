import type { LinkService } from '../../../apps/mobile/src/platform/deviceServices';
import type { PhoneStore, SystemRequest } from './phoneStore';

export function createFakeLinks(store: PhoneStore, initialUrl: string | null) {
  const listeners = new Set<(url: string) => void>();

  async function recordRequest(type: SystemRequest['type'], value: string) {
    store.setState(({ systemRequests }) => ({
      systemRequests: [...systemRequests, { type, value }],
    }));
  }

  const links: LinkService = {
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openUrl: url => recordRequest('openUrl', url),
    openSettings: () => recordRequest('openSettings', ''),
    shareText: text => recordRequest('shareText', text),
  };
  const openLink = (url: string) =>
    listeners.forEach(listener => listener(url));
  return { links, openLink };
}
