import type { ComponentType } from 'react';
import type { Language } from '@taktline/core';
import type { DocumentViewProps, MapViewProps } from './mapServices';

export interface BarcodeViewProps {
  /** ASCII text, drawn as a black-on-white Aztec code without a quiet zone. */
  value: string;
  /** Edge length in points. */
  size: number;
}

export interface WebViewProps {
  url: string;
  onUrlChange(url: string): void;
  onError(): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Accessibility label. */
  label: string;
  valueMs: number;
  minimumMs?: number;
  maximumMs?: number;
  /** IANA zone in which the value is shown and picked. */
  timeZone: string;
  language: Language;
  onChange(valueMs: number): void;
}

export interface PlatformComponents {
  BarcodeView: ComponentType<BarcodeViewProps>;
  /** A compact field that shows the value and opens the system picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
  PdfView: ComponentType<DocumentViewProps>;
  WebView: ComponentType<WebViewProps>;
}
