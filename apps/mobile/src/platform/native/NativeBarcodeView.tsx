import {
  BarcodeCreatorView,
  BarcodeFormat,
} from 'react-native-barcode-creator';
import type { BarcodeViewProps } from '../platformComponents';

export function NativeBarcodeView({ value, size }: BarcodeViewProps) {
  return (
    // The library's default colors are transparent on Android.
    <BarcodeCreatorView
      format={BarcodeFormat.AZTEC}
      value={value}
      background="#FFFFFF"
      foregroundColor="#000000"
      style={{ width: size, height: size }}
    />
  );
}
