import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';

test.beforeEach(({ backend }) => backend.clearRealtimeFeed());

test('a shared journey opens from its link on another phone', async ({
  page,
  phone,
}) => {
  await phone.launchApp({
    link: 'taktline://search?from=stop:north-park&to=University+Hospital',
  });
  await getButton(page, /^Departs 08:28.*Tram T4.*Bus 31/).click();
  await getButton(page, 'Share').click();
  const [{ value: sharedText }] = (await phone.getState()).systemRequests;
  expect(sharedText).toContain('North Park → University Hospital');
  expect(sharedText).toContain('08:42 Museum, Stand A\n  Bus 31 to Lakeside');

  await phone.replaceStorage('storage', {});
  await phone.launchApp({ link: sharedText.split('\n').at(-1) });
  await expect(
    page.getByRole('group', {
      name: 'Departs 08:42, Museum, Stand A, scheduled',
    }),
  ).toBeVisible();
  await expect(getVisibleText(page, 'University Hospital')).toBeVisible();
  await getButton(page, 'Back').click();

  await phone.openLink('taktline://unknown');
  await expect(
    getVisibleText(page, 'This link could not be opened.'),
  ).toBeVisible();
  await phone.openLink('taktline://journey/truncated');
  await expect(getVisibleText(page, /check that it is complete/)).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeHidden();
});

test("a journey shared from the current location links to its first stop, not to the rider's position", async ({
  backend,
  page,
  phone,
}) => {
  const { lat, lon } = await backend.findStop('North Park');
  await phone.launchApp({
    position: { lat: lat + 0.001, lon },
    link: 'taktline://search?to=University+Hospital',
  });
  await getButton(page, /Tram T4.*Bus 31/)
    .first()
    .click();
  let journeyId;
  await expect(async () => {
    await getButton(page, 'Share').click();
    const { value } = (await phone.getState()).systemRequests.at(-1);
    [, journeyId] = value.match(/taktline:\/\/journey\/([\w-]+)/);
  }).toPass();
  expect(await backend.callApi(`/journeys/${journeyId}`)).toMatchObject({
    journey: { from: { id: 'north-park' }, to: { type: 'address' } },
  });
  expect(await backend.callApi(`/journeys/${journeyId}?trim=to`)).toMatchObject(
    {
      journey: { to: { id: 'hospital-gate' } },
    },
  );
});
