import type { PhoneStore } from '../../fakes/app/phoneStore';
import { API_PATH } from '../proxyPaths';

/** Fails API requests as a network error while airplane mode is on. Bundled files still load. */
export function emulateAirplaneMode(store: PhoneStore): void {
  const isBlocked = (url: string | URL) =>
    store.getState().isAirplaneMode &&
    new URL(url, location.href).pathname.startsWith(`${API_PATH}/`);

  window.XMLHttpRequest = class extends XMLHttpRequest {
    private url: string | URL = '';

    override open(method: string, url: string | URL): void {
      this.url = url;
      super.open(method, url);
    }

    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (isBlocked(this.url)) {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      } else {
        super.send(body);
      }
    }
  };

  const browserFetch = window.fetch;
  window.fetch = (input: RequestInfo | URL, options?: RequestInit) =>
    isBlocked(input instanceof Request ? input.url : input)
      ? Promise.reject(new TypeError('Network request failed'))
      : browserFetch(input, options);
}
