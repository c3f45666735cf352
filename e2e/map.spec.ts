import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, openTab } from './support/locators';
import { MapDriver } from './support/MapDriver';

const LONG_PRESS_MS = 1500;

const getDocumentImage = (page, name) =>
  page.getByRole('img', { name }).locator('img');

async function openMapTab(page, phone, phoneState = {}) {
  await phone.launchApp(phoneState);
  await openTab(page, 'Map');
  return new MapDriver(page);
}

test('a tap on a stop opens its departures and station plan, and a long press plans a journey', async ({
  page,
  phone,
  backend,
}) => {
  const map = await openMapTab(page, phone);
  await map.expectRendered('stop-icon', 'name').toContain('Central');
  await map.expectRendered('road-minor-surface', 'class').toEqual(['minor']);
  await map.pressPosition(await backend.findStop('Central'));
  await expect(getHeading(page, 'Departures')).toBeVisible();

  await getButton(page, 'Station plan of Central').click();
  await map.expectRendered('station-badge', 'label').toHaveLength(16);
  await map
    .expectRendered('station-entrance', 'name')
    .toEqual(['North entrance', 'South entrance']);
  await expect(
    getButton(page, /^Platform 3, .*Tram T4 to North Park/),
  ).toBeAttached();
  await expectAccessible(page);

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await map.pressPosition({ lat: 50.503, lon: 9.996 }, LONG_PRESS_MS);
  await expect(getButton(page, 'Go here')).toBeInViewport();
  await expectAccessible(page);
  await getButton(page, 'Go here').click();
  await expect(getButton(page, /^To\b.*Point on the map/)).toBeVisible();
});

test("a journey shows its route, the platforms of its transfer and a trip's vehicle on a map", async ({
  page,
  phone,
  backend,
}) => {
  const { journeys } = await backend.callApi(
    '/journeys?from=geo:50.48176,9.98761&to=geo:50.5095,10.02047&modes=tram',
  );
  const journey = journeys.find(({ changes }) => changes === 1);
  const transitLegs = journey.legs.filter(({ line }) => line);
  await phone.launchApp({
    link: `taktline://journey/${encodeURIComponent(journey.id)}`,
  });
  const map = new MapDriver(page);

  await getButton(page, 'Show on map').click();
  await map
    .expectRendered('route-transit', 'color')
    .toEqual(transitLegs.map(leg => leg.lineColor).sort());
  await map
    .expectRendered('route-transfer', 'name')
    .toContain(transitLegs[1].from.name);
  for (const kind of ['origin', 'walk', 'destination']) {
    await map.expectRendered(`route-${kind}`, 'kind').toEqual([kind]);
  }
  await expectAccessible(page);

  await getButton(page, 'Back').click();
  await phone.setState({ isAirplaneMode: true });
  await getButton(page, /^Station plan of/).click();
  await expect(
    getButton(
      page,
      new RegExp(`^Platform ${transitLegs[1].platform}, You leave here`),
    ),
  ).toBeVisible();

  await phone.setState({ isAirplaneMode: false });
  await getButton(page, 'Back').click();
  await getButton(page, new RegExp(`^Tram ${transitLegs[0].line}\\b`)).click();
  await getButton(page, 'Show on map').click();
  await expect(page.getByText(/^Vehicle position at 0[78]:/)).toBeVisible();
  await map.expectRendered('marker-icon', 'name').toHaveLength(1);
  await expectAccessible(page);
});

test('in airplane mode a new installation lists the stops, and the layer switch opens the network map', async ({
  page,
  phone,
}) => {
  await openMapTab(page, phone, { isAirplaneMode: true });
  await getButton(page, 'Stops in this area').click();
  await expect(
    getButton(page, /^City Hall, departures, \d+ meters/),
  ).toBeAttached();
  await expectAccessible(page);

  await getButton(page, 'Network map').click();
  const image = getDocumentImage(page, 'Day network');
  const getImageWidth = async () =>
    Math.round((await image.boundingBox({ timeout: 60_000 })).width);
  const fittedWidth = await getImageWidth();
  await getButton(page, 'Zoom in').click();
  await expect.poll(getImageWidth).toBe(2 * fittedWidth);
  await expectAccessible(page);
});

test('corrupt tiles leave stops and lines usable, and a downloaded network map survives a restart in airplane mode', async ({
  page,
  phone,
  allowedConsoleErrors,
}) => {
  allowedConsoleErrors.push(/Wrong magic number for PMTiles/);
  await page.route('**/mapFileNames.json', route =>
    route.fulfill({ json: ['tiles.0.pmtiles'] }),
  );
  await page.route('**/tiles.0.pmtiles', route =>
    route.fulfill({ body: 'corrupt' }),
  );
  await phone.launchApp();
  await expect
    .poll(() =>
      page.evaluate(
        async () => (await (await caches.open('map-files')).keys()).length,
      ),
    )
    .toBe(4);

  const map = await openMapTab(page, phone, { isAirplaneMode: true });
  await map.expectRendered('network-line', 'line').toContain('T4');
  await map.expectRendered('stop-icon', 'name').toContain('Central');
  await expect(
    page.getByText('The street map could not be loaded'),
  ).toBeVisible();
  await getButton(page, 'Network map').click();
  await expect(getDocumentImage(page, 'Day network')).toBeAttached({
    timeout: 60_000,
  });
});
