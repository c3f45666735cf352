import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';

test('a wide window frames the app beside controls that change it', async ({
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
  await page.getByRole('button', { name: '+1 day' }).click();
  await expect(page.getByRole('time')).toContainText('8 Jan 2027, 08:0');

  await page.setViewportSize({ width: 390, height: 844 });
  await expect(
    page.getByRole('heading', { name: 'Taktline', exact: true }),
  ).toBeVisible();
  await expectAccessible(page);
});
