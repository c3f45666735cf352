import { fetchJson } from '../../dev/preview/fetchJson';
import type { ProxyTargets } from '../../dev/preview/proxyPaths';
import type { Departure, Place } from '@taktline/core';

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

  /** Newest first. */
  getEmails(to: string) {
    return this.callFakes<{ subject: string; text: string }[]>(
      `/emails?to=${encodeURIComponent(to)}`,
    );
  }

  async findStop(name: string) {
    const { places } = await this.callApi<{ places: Place[] }>(
      `/places?type=stop&q=${encodeURIComponent(name)}`,
    );
    return places[0];
  }

  async getDepartures(stopId: string) {
    const { departures } = await this.callApi<{ departures: Departure[] }>(
      `/departures?stop=${encodeURIComponent(stopId)}`,
    );
    return departures;
  }
}
