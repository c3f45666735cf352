import { expect, type Page } from '@playwright/test';

/** Operates the planner's screens through roles and labels alone. */
export class PlannerPage {
  constructor(private readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Screens below the current one stay in the document, so this excludes hidden text. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getJourneyCards() {
    return this.getButton(/^Departs /);
  }

  async choosePlace(field: 'From' | 'To', name: string, typedText = name) {
    await this.getButton(new RegExp(`^${field}: `)).click();
    await this.page.getByRole('textbox').fill(typedText);
    await this.getButton(new RegExp(`^${name}, `))
      .first()
      .click();
    await expect(this.getButton(`${field}: ${name}`)).toBeVisible();
  }

  async closeSheet() {
    await this.getButton('Done').click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  /** Returns the query parameters of the request. */
  async submitSearch() {
    const request = this.page.waitForRequest(/\/journeys\?/);
    await this.getButton('Search').click();
    return Object.fromEntries(new URL((await request).url()).searchParams);
  }

  async goBack() {
    await this.getButton('Back').click();
  }
}
