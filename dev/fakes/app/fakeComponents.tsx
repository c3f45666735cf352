import { View } from 'react-native';
import type { PlatformComponents } from '../../../apps/mobile/src/platform/platformComponents';

/** The view keeps the props, so a test can read them and fire their events. */
function createFakeComponent(testID: string) {
  return (props: object) => <View testID={testID} {...props} />;
}

export const FAKE_COMPONENTS: PlatformComponents = {
  BarcodeView: createFakeComponent('barcode'),
  DateTimePicker: createFakeComponent('date-time-picker'),
  MapView: createFakeComponent('map'),
  PdfView: createFakeComponent('pdf'),
  WebView: createFakeComponent('web-view'),
};
