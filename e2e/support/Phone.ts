import { expect, type Page } from '@playwright/test';
import { isDelivered, type PhoneState } from '../../dev/fakes/app/phoneStore';
import { FAKES_PATH } from '../../dev/preview/proxyPaths';
import { STORAGE_PREFIXES } from '../../dev/preview/storagePrefixes';

type StorageName = 'storage' | 'secureStorage';

/** The simulated phone around the app. The app fills `page`, so locators need no frame. */
export class Phone {
  constructor(private readonly page: Page) {}

  /** A cold start that keeps the storage. `link` is the deep link that launches the app. */
  async launchApp({
    link,
    ...state
  }: Partial<PhoneState> & { link?: string } = {}) {
    await this.closeApp();
    await this.setState(state);
    await this.page.goto(link ? `/?link=${encodeURIComponent(link)}` : '/');
    await expect(this.page.getByRole('heading').first()).toBeVisible({
      timeout: 60_000,
    });
  }

  async closeApp() {
    await this.page.goto('/closed.html');
  }

  /** `language` and `fontScale` apply at the next launch, everything else at once. */
  async setState(state: Partial<PhoneState>) {
    await this.page.evaluate(
      ({ prefix, fields }) => {
        for (const [field, value] of Object.entries(fields)) {
          localStorage.setItem(prefix + field, JSON.stringify(value));
          dispatchEvent(new StorageEvent('storage', { key: prefix + field }));
        }
      },
      { prefix: STORAGE_PREFIXES.phoneState, fields: state },
    );
  }

  getState(): Promise<PhoneState> {
    return this.page.evaluate(() => window.phoneControls!.getState());
  }

  async openLink(url: string) {
    await this.page.evaluate(link => window.phoneControls!.openLink(link), url);
  }

  async setForeground(isForeground: boolean) {
    await this.page.evaluate(
      value => window.phoneControls!.setForeground(value),
      isForeground,
    );
  }

  /** Moves the app to the background and back. */
  async resumeApp() {
    await this.setForeground(false);
    await this.setForeground(true);
  }

  /** Fails unless the app has enabled background fetch. */
  async runBackgroundFetch() {
    await expect
      .poll(() => this.getState())
      .toMatchObject({ isBackgroundFetchEnabled: true });
    await this.page.evaluate(() => window.phoneControls!.runBackgroundFetch());
  }

  /** Changes the true time: the server's clock and the device clock, in airplane mode too. No timer fires. */
  async changeClock(change: { time: string } | { advanceMinutes: number }) {
    await this.page.request.post(`${FAKES_PATH}/clock`, {
      data: change,
      failOnStatusCode: true,
    });
    await this.page.evaluate(() => window.phoneControls?.synchronizeClock());
  }

  async getDeliveredNotifications() {
    const timeMs = await this.page.evaluate(() => Date.now());
    const { notifications } = await this.getState();
    return notifications.filter(notification =>
      isDelivered(notification, timeMs),
    );
  }

  getWidgetEntry() {
    return this.page.evaluate(() => window.phoneControls!.getWidgetEntry());
  }

  readStorage(storageName: StorageName): Promise<Record<string, string>> {
    return this.page.evaluate(
      prefix =>
        Object.fromEntries(
          Object.entries(localStorage)
            .filter(([key]) => key.startsWith(prefix))
            .map(([key, value]) => [key.slice(prefix.length), value]),
        ),
      STORAGE_PREFIXES[storageName],
    );
  }

  /** Closes the app and replaces the storage's whole content. */
  async replaceStorage(
    storageName: StorageName,
    values: Record<string, string>,
  ) {
    await this.closeApp();
    await this.page.evaluate(
      ({ prefix, entries }) => {
        Object.keys(localStorage)
          .filter(key => key.startsWith(prefix))
          .forEach(key => localStorage.removeItem(key));
        entries.forEach(([key, value]) =>
          localStorage.setItem(prefix + key, value),
        );
      },
      {
        prefix: STORAGE_PREFIXES[storageName],
        entries: Object.entries(values),
      },
    );
  }
}
