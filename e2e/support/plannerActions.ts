import { expect, type Page } from '@playwright/test';
import { getButton } from './locators';

export const getJourneyCards = (page: Page) => getButton(page, /^Departs /);

export async function selectPlace(
  page: Page,
  field: 'From' | 'To',
  name: string,
  typedText = name,
) {
  await getButton(page, new RegExp(`^${field}: `)).click();
  await page.getByRole('textbox').fill(typedText);
  await getButton(page, new RegExp(`^${name}, `))
    .first()
    .click();
  await expect(getButton(page, `${field}: ${name}`)).toBeVisible();
}

export async function closeSheet(page: Page) {
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Returns the query parameters of the request. */
export async function submitSearch(page: Page) {
  const request = page.waitForRequest(/\/journeys\?/);
  await getButton(page, 'Search').click();
  return Object.fromEntries(new URL((await request).url()).searchParams);
}
