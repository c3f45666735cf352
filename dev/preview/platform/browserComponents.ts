import type { PlatformComponents } from '../../../apps/mobile/src/platform/platformComponents';
import { BarcodeView } from './BarcodeView';
import { DateTimePicker } from './DateTimePicker';
import { WebView } from './WebView';

export const BROWSER_COMPONENTS: PlatformComponents = {
  BarcodeView,
  DateTimePicker,
  WebView,
};
