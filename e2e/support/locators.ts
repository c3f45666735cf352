import type { Page } from '@playwright/test';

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
