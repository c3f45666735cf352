import { MINUTE_MS } from '@taktline/core';
import type { PhoneStore } from '../../fakes/app/phoneStore';
import {
  fetchServerClockOffsetMs,
  getBrowserTimeMs,
} from '../fetchServerClockOffsetMs';

/**
 * Makes `Date.now` the device clock: the server's adjustable clock plus
 * `clockOffsetMinutes`. Libraries read it too, so cached queries age with it.
 */
export function emulateClock(store: PhoneStore) {
  let serverOffsetMs = 0;
  Date.now = () =>
    getBrowserTimeMs() +
    serverOffsetMs +
    store.getState().clockOffsetMinutes * MINUTE_MS;

  return async function synchronizeClock(): Promise<void> {
    serverOffsetMs = await fetchServerClockOffsetMs();
  };
}
