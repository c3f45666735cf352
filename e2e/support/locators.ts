import { expect, type Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const getHeading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

export const getRadio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true });

/** Screens below the current one stay in the document. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

export const getDepartureRows = (page: Page) =>
  getButton(page, /, planned \d\d:\d\d/);

export const getGroup = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true });

/** Presses a button of the open sheet or confirmation and waits until that has closed. */
export async function submitDialog(page: Page, name: string | RegExp) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
