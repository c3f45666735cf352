import DeviceBrightness from '@adrianso/react-native-device-brightness';
import * as Notifee from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import BlobUtil from 'react-native-blob-util';
import { getLocales, getTimeZone } from 'react-native-localize';
import {
  checkNotifications,
  requestNotifications,
} from 'react-native-permissions';
import type { PlatformServices } from '../PlatformServices';
import { createBackgroundFetchService } from './createBackgroundFetchService';
import { createBrightnessService } from './createBrightnessService';
import { createLinkService } from './createLinkService';
import { createLocationService } from './createLocationService';
import { createNotificationService } from './createNotificationService';
import { createPermissionService } from './createPermissionService';
import { createFileCache } from './maps/createFileCache';
import { NativeMapView } from './maps/NativeMapView';
import { NativePdfView } from './maps/NativePdfView';
import { NativeBarcodeView } from './NativeBarcodeView';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeWebView } from './NativeWebView';
import { secureStorage } from './secureStorage';
import { createWidgetService } from './widget/createWidgetService';

interface NativePlatformOptions {
  bundledFileNames: string[];
  onBackgroundFetch(): Promise<void>;
}

export function createNativePlatformServices({
  bundledFileNames,
  onBackgroundFetch,
}: NativePlatformOptions): PlatformServices {
  // On iOS the default reachability test sends requests to a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const storage = createAsyncStorage('taktline');
  const notificationPermission = createPermissionService(
    {
      name: 'notifications',
      checkStatuses: async () => [(await checkNotifications()).status],
      requestStatuses: async () => [
        (await requestNotifications(['alert', 'sound'])).status,
      ],
    },
    storage,
  );

  return {
    backgroundFetch: createBackgroundFetchService(
      BackgroundFetch,
      onBackgroundFetch,
    ),
    brightness: createBrightnessService(DeviceBrightness),
    components: {
      BarcodeView: NativeBarcodeView,
      DateTimePicker: NativeDateTimePicker,
      MapView: NativeMapView,
      PdfView: NativePdfView,
      WebView: NativeWebView,
    },
    connectivity: {
      // `isConnected` is null while the state is unknown.
      subscribe: listener =>
        NetInfo.addEventListener(state =>
          listener(state.isConnected !== false),
        ),
    },
    device: {
      getTimeMs: Date.now,
      getTimeZone,
      getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    },
    fileCache: createFileCache(BlobUtil, {
      bundledFileNames,
      isBundleArchived: Platform.OS === 'android',
    }),
    links: createLinkService(),
    location: createLocationService(storage),
    notifications: createNotificationService(
      Notifee,
      notificationPermission,
      text => (Platform.OS === 'android' ? escapeHtml(text) : text),
    ),
    secureStorage,
    storage,
    widget: createWidgetService(storage),
  };
}
