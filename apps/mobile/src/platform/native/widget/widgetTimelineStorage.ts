import type { KeyValueStorage } from '../../deviceServices';
import { findWidgetEntry, type WidgetEntry } from '../../widgetService';

const STORAGE_KEY = 'widgetTimeline.v1';

export function saveWidgetTimeline(
  storage: KeyValueStorage,
  entries: WidgetEntry[],
): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(entries));
}

/** Resolves to undefined until the app has saved a timeline. */
export async function loadWidgetEntry(
  storage: KeyValueStorage,
  timeMs: number,
): Promise<WidgetEntry | undefined> {
  const entries: WidgetEntry[] = JSON.parse(
    (await storage.getItem(STORAGE_KEY)) ?? '[]',
  );
  return findWidgetEntry(entries, timeMs);
}
