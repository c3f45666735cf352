import type { PlatformComponents } from '../../../apps/mobile/src/platform/platformComponents';
import { LAZY_MAP_COMPONENTS } from '../maps/lazyComponents';
import { BarcodeView } from './BarcodeView';
import { DateTimePicker } from './DateTimePicker';
import { WebView } from './WebView';

export const BROWSER_COMPONENTS: PlatformComponents = {
  BarcodeView,
  DateTimePicker,
  WebView,
  ...LAZY_MAP_COMPONENTS,
};
