import type { BackgroundFetchService } from './backgroundFetchService';
import type {
  BrightnessService,
  ConnectivityService,
  DeviceService,
  KeyValueStorage,
  LinkService,
  LocationService,
} from './deviceServices';
import type { FileCache } from './mapServices';
import type { NotificationService } from './notificationService';
import type { PlatformComponents } from './platformComponents';
import type { WidgetService } from './widgetService';

/** Everything that depends on a native-only library. An entry point creates it. */
export interface PlatformServices {
  backgroundFetch: BackgroundFetchService;
  brightness: BrightnessService;
  components: PlatformComponents;
  connectivity: ConnectivityService;
  device: DeviceService;
  fileCache: FileCache;
  links: LinkService;
  location: LocationService;
  notifications: NotificationService;
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
  widget: WidgetService;
}
