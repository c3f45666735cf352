/** Texts are localized. Other apps can read a widget, so it holds no holder name or barcode. */
interface WidgetItem {
  title: string;
  subtitle: string;
  /** Deep link opened by a tap. */
  url: string;
}

export interface WidgetEntry {
  /** Epoch milliseconds on the device clock from which the entry applies. */
  startTimeMs: number;
  kind: 'tickets' | 'products';
  heading: string;
  items: WidgetItem[];
}

export interface WidgetService {
  /** `entries` ascend by `startTimeMs`; the first applies immediately. */
  setWidgetTimeline(entries: WidgetEntry[]): Promise<void>;
}

export function findWidgetEntry(
  timeline: WidgetEntry[],
  deviceTimeMs: number,
): WidgetEntry | undefined {
  return (
    timeline.findLast(entry => entry.startTimeMs <= deviceTimeMs) ?? timeline[0]
  );
}
