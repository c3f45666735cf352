import { MINUTE_MS } from '@taktline/core';
import { createFakeApp } from '../../../../../../dev/fakes/app/createFakeApp';
import {
  createSampleTicket,
  SAMPLE_PRODUCTS,
} from '../../../../../../dev/fakes/app/samples/sampleTicketing';
import {
  getSampleInstant,
  SAMPLE_TIME_MS,
} from '../../../../../../dev/fakes/app/samples/sampleTime';
import { findWidgetEntry } from '../../../platform/widgetService';
import { updateWidget } from '../updateWidget';

async function publishTimeline(tickets, options) {
  const { services, phone } = createFakeApp(options);
  await services.hydrateStores();
  services.clock.recordServerTime(SAMPLE_TIME_MS);
  services.queryClient.setQueryData(
    ['products'],
    [...SAMPLE_PRODUCTS].reverse(),
  );
  await services.stores.tickets.updateState(() => ({ tickets }));
  await updateWidget(services);
  return phone.getState().widgetTimeline;
}

const getSubtitles = (timeline, minutes) =>
  findWidgetEntry(timeline, SAMPLE_TIME_MS + minutes * MINUTE_MS).items.map(
    item => item.subtitle,
  );

test('the timeline shows up to 2 valid tickets and otherwise the 3 top sellers', async () => {
  const timeline = await publishTimeline([
    createSampleTicket(-10, 90),
    createSampleTicket(-10, 30),
    createSampleTicket(-10, 60),
    createSampleTicket(120, 180),
    createSampleTicket(-90, -1),
    createSampleTicket(-10, 15, { revokedAt: getSampleInstant(-20) }),
  ]);
  expect(
    [0, 31, 61, 91, 120, 181].map(minutes => getSubtitles(timeline, minutes)),
  ).toEqual([
    ['Until 7 Jan, 08:30', 'Until 7 Jan, 09:00'],
    ['Until 7 Jan, 09:00', 'Until 7 Jan, 09:30'],
    ['Until 7 Jan, 09:30'],
    ['€2.82', '€6.58', '€4.70'],
    ['Until 7 Jan, 11:00'],
    ['€2.82', '€6.58', '€4.70'],
  ]);
});

test('items link into the app and hold neither holder name nor barcode', async () => {
  const timeline = await publishTimeline([
    createSampleTicket(0, 90, { id: 'abc' }),
  ]);
  expect(timeline.map(entry => entry.items[0])).toEqual([
    {
      title: 'Single · 1 zone',
      subtitle: 'Until 7 Jan, 09:30',
      url: 'taktline://ticket/abc',
    },
    {
      title: 'Single · 1 zone',
      subtitle: '€2.82',
      url: 'taktline://product/single-adult',
    },
  ]);
});

test('entries start on the device clock when it differs from the server', async () => {
  const timeline = await publishTimeline([createSampleTicket(0, 90)], {
    phoneState: { clockOffsetMinutes: -60 },
  });
  expect(getSubtitles(timeline, 29)).toEqual(['Until 7 Jan, 09:30']);
  expect(getSubtitles(timeline, 31)).toHaveLength(3);
});

test('an unreadable keychain leaves the published timeline unchanged', async () => {
  const widgetTimeline = await publishTimeline([createSampleTicket(0, 90)]);
  const secureStorage = {
    getItem: () => Promise.reject(new Error('The keychain is locked')),
  };
  expect(
    await publishTimeline([], {
      phoneState: { widgetTimeline },
      secureStorage,
    }),
  ).toBe(widgetTimeline);
});
