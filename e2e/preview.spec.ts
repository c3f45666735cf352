import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import { getButton, getRadio } from './support/locators';

test('a wide window frames the app beside controls that change it', async ({
  backend,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  const app = page.frameLocator('iframe[title="Taktline app"]');
  const title = app.getByRole('heading', { name: 'Taktline' });
  await expect(title).toHaveCSS('color', 'rgb(19, 68, 255)');

  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(title).toHaveCSS('color', 'rgb(147, 171, 255)');
  await page.getByRole('radio', { name: '200%' }).click();
  await expect(title).not.toHaveCSS('font-size', '24px');

  await page.getByLabel('Deep link').fill('taktline://stop/central');
  await getButton(page, 'Open').click();
  await page.getByLabel('Departure to change').selectOption({ index: 15 });
  await getButton(page, 'Cancel trip').click();
  await expect(app.getByText('Cancelled')).toBeVisible();
  await getRadio(page, 'On').click();
  await expect(app.getByText('No connection')).toBeVisible();
  await getRadio(page, 'Off').click();

  await page
    .getByLabel('Home-screen widget')
    .getByRole('button')
    .first()
    .click();
  await expect(app.getByRole('button', { name: /^Add to cart/ })).toBeVisible();
  await backend.callApi('/auth/request', { email: 'rider@example.com' });
  await expect(page.getByLabel('Received mail')).toContainText(/\d{6}/);
  await page.getByRole('button', { name: '+1 day' }).click();
  await expect(page.getByRole('time')).toContainText('8 Jan 2027, 08:0');

  await expectAccessible(page);

  await page.setViewportSize({ width: 390, height: 844 });
  await expect(
    page.getByRole('heading', { name: 'Taktline', exact: true }),
  ).toBeVisible();
  await expectAccessible(page);
});
