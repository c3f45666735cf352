import { fetchJson } from '../../dev/preview/fetchJson';
import type { ProxyTargets } from '../../dev/preview/proxyPaths';
import type { Place } from '@taktline/core';

/** Direct access to the API and the fakes, to arrange a test and to compute what it expects. */
export class Backend {
  constructor(readonly urls: ProxyTargets) {}

  /** Sends a POST when `body` is given, otherwise a GET. */
  callApi<Result>(path: string, body?: object) {
    return fetchJson<Result>(this.urls.apiUrl + path, body);
  }

  /** Sends a POST when `body` is given, otherwise a GET. */
  callFakes<Result>(path: string, body?: object) {
    return fetchJson<Result>(this.urls.fakesUrl + path, body);
  }

  /** The code in the newest sign-in email to `address`. */
  async getSignInCode(address: string) {
    const emails = await this.callFakes<{ subject: string; text: string }[]>(
      `/emails?to=${encodeURIComponent(address)}`,
    );
    const email = emails.find(({ subject }) => /code/i.test(subject));
    return /\d{6}/.exec(email!.text)![0];
  }

  /** Removes the seeded delays and alerts, so that every trip runs as scheduled. */
  clearRealtimeFeed() {
    return this.callFakes('/realtime/reset', {
      seededDelays: false,
      seededAlerts: false,
    });
  }

  async findStop(name: string) {
    const { places } = await this.callApi<{ places: Place[] }>(
      `/places?type=stop&q=${encodeURIComponent(name)}`,
    );
    return places[0];
  }
}
