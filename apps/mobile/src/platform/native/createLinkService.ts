import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Share } from 'react-native';
import type { LinkService } from '../deviceServices';

function getNotificationUrl(
  notification: Notification | undefined,
): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** Call once, outside React: notifee takes one background handler, registered at start-up. */
export function createLinkService(): LinkService {
  const listeners = new Set<(url: string) => void>();
  // A notification press can arrive before navigation has mounted.
  let pendingUrl: string | null = null;

  function emitUrl(url: string): void {
    pendingUrl = listeners.size === 0 ? url : null;
    listeners.forEach(listener => listener(url));
  }

  async function handleNotificationEvent({
    type,
    detail,
  }: Event): Promise<void> {
    const url = getNotificationUrl(detail.notification);
    if (type === EventType.PRESS && url !== null) {
      emitUrl(url);
    }
  }

  notifee.onForegroundEvent(handleNotificationEvent);
  notifee.onBackgroundEvent(handleNotificationEvent);
  Linking.addEventListener('url', ({ url }) => emitUrl(url));

  return {
    async getInitialUrl() {
      const [launchUrl, launchNotification] = await Promise.all([
        Linking.getInitialURL(),
        notifee.getInitialNotification(),
      ]);
      const url =
        pendingUrl ??
        getNotificationUrl(launchNotification?.notification) ??
        launchUrl ??
        null;
      pendingUrl = null;
      return url;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openUrl: url => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
