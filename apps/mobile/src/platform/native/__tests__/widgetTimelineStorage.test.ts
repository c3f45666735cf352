import { createMemoryStorage } from '../../../../../../dev/fakes/app/createMemoryStorage';
import {
  loadWidgetEntry,
  saveWidgetTimeline,
} from '../widget/widgetTimelineStorage';

test.each([
  [999, 'tickets'],
  [1999, 'tickets'],
  [2000, 'products'],
])('at %i ms the widget shows %s', async (timeMs, expectedKind) => {
  const storage = createMemoryStorage();
  await saveWidgetTimeline(storage, [
    { startTimeMs: 1000, kind: 'tickets', heading: '', items: [] },
    { startTimeMs: 2000, kind: 'products', heading: '', items: [] },
  ]);
  expect(await loadWidgetEntry(storage, timeMs)).toMatchObject({
    kind: expectedKind,
  });
});

test('there is no entry before the first save', async () => {
  expect(await loadWidgetEntry(createMemoryStorage(), 0)).toBeUndefined();
});
