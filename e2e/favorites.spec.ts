import type { Locator, Page } from '@playwright/test';
import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getDepartureRows,
  getHeading,
  getRadio,
  openTab,
} from './support/locators';

/** Dragging moves rows without changing their order in the document. */
function expectOrder(page: Page, names: string[]) {
  const listLabels = () =>
    getButton(page, /^Options for /).evaluateAll(buttons =>
      buttons
        .sort(
          (first, second) =>
            first.getBoundingClientRect().top -
            second.getBoundingClientRect().top,
        )
        .map(button => button.ariaLabel),
    );
  return expect
    .poll(listLabels)
    .toEqual(names.map(name => `Options for ${name}`));
}

/** Presses the center of `element` and returns a function that drags from there. */
async function pressElement(element: Locator) {
  const { mouse } = element.page();
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  await mouse.down();
  return (deltaX: number, deltaY: number) =>
    mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 20 });
}

test('acceptance check 1: without an account, Favorites starts empty with hints and lists a starred stop under Stations', async ({
  page,
  phone,
}) => {
  await phone.launchApp();
  await getButton(page, 'Favorites').click();
  await expect(
    page.getByText('Search for a connection and tap the star'),
  ).toBeVisible();
  await expectAccessible(page);
  await getRadio(page, 'Stations').click();
  await expect(page.getByText('Tap the star next to a stop')).toBeVisible();

  await getButton(page, 'Open Departures').click();
  await getButton(page, 'Add to favorites').click();
  await getButton(page, 'Favorites').click();
  await expect(getRadio(page, 'Stations')).toBeChecked();
  await expectOrder(page, ['Central']);

  await test.step('it survives a restart and a timetable with new stop ids', async () => {
    const { favorites } = await phone.readStorage('storage');
    await phone.replaceStorage('storage', {
      favorites: favorites.replaceAll('"central"', '"old-id"'),
    });
    await phone.launchApp({ locationPermission: 'denied' });
    await getButton(page, /^Central, Departures, next: /).click();
    await expect(getDepartureRows(page)).toHaveCount(20);
    await getButton(page, 'Remove from favorites').click();
    await expect(getButton(page, 'Add to favorites')).toBeVisible();
  });
});

test('stations are reordered, renamed, deleted by a swipe, restored and offered in Place search', async ({
  page,
  phone,
}) => {
  await phone.launchApp();
  for (const name of ['Central', 'Harbor', 'Airport']) {
    await phone.openLink(`taktline://stop/${name.toLowerCase()}`);
    await expect(getHeading(page, name)).toBeVisible();
    await getButton(page, 'Add to favorites').click();
  }
  await getButton(page, 'Favorites').click();
  await expectAccessible(page);

  const handle = page.getByTestId('reorder-handle').first();
  const dragHandle = await pressElement(handle);
  // The row scales up once the drag is active.
  await expect
    .poll(async () => (await handle.boundingBox())!.width)
    .toBeGreaterThan(44);
  await dragHandle(0, 170);
  await expectOrder(page, ['Harbor', 'Airport', 'Central']);
  await page.mouse.up();
  await getButton(page, 'Options for Airport').click();
  await expect(getButton(page, 'Move up')).toBeInViewport();
  await expectAccessible(page);
  await getButton(page, 'Move up').click();
  await expectOrder(page, ['Airport', 'Harbor', 'Central']);

  await getButton(page, 'Options for Harbor').click();
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(' Work ');
  await expectAccessible(page);
  await getButton(page, 'Save').click();

  const dragRow = await pressElement(getButton(page, 'Work, Harbor'));
  await dragRow(-170, 0);
  await page.mouse.up();
  await expectOrder(page, ['Airport', 'Central']);
  await getButton(page, 'Undo').click();
  await expectOrder(page, ['Airport', 'Work', 'Central']);

  await phone.launchApp();
  await getButton(page, /^To\b/).click();
  await getButton(page, 'Work, Harbor').click();
  await expect(getButton(page, /^To\b/)).toContainText('Harbor');
});

test('a favorite journey rejects a duplicate, shows its next departure and runs again from the new position', async ({
  backend,
  page,
  phone,
}) => {
  await phone.launchApp();
  await getButton(page, /^To\b/).click();
  await page.getByRole('textbox').fill('North Park');
  await expect(getButton(page, /^North Park, Stop/)).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await getButton(page, 'Search').click();
  await getButton(page, 'Add to favorites').click();
  await getButton(page, 'Saved in favorites').click();
  await expect(
    page.getByText('This connection is already in your favorites.'),
  ).toBeVisible();
  await openTab(page, 'Plan');
  const card = getButton(page, /^North Park, From Current location, next: /);
  await expect(card).toHaveCount(1);

  const { lat, lon } = await backend.findStop('Marlow');
  await phone.launchApp({ position: { lat, lon } });
  await expect(card).toHaveAccessibleName(/next: Bus 102, /);
  await expectAccessible(page);
  await card.click();
  await expect(getButton(page, /Bus 102/).first()).toBeVisible();
  await expect(getHeading(page, 'Connections')).toBeVisible();
});
