import type { Region } from '@taktline/core';
import {
  createPhoneStore,
  type PhoneState,
  type PhoneStore,
} from '../fakes/app/phoneStore';
import { STORAGE_PREFIXES } from './storagePrefixes';

const REGION_KEY = 'region';
const PHONE_STATE_PREFIX = STORAGE_PREFIXES.phoneState;

/**
 * A phone store that the preview page and the app's iframe share through
 * `localStorage`. Each field has its own key, so neither overwrites the other's change.
 */
export function createSharedPhoneStore(region: Region): PhoneStore {
  // One build serves one region, so another region is a fresh install.
  if ((localStorage.getItem(REGION_KEY) ?? region.name) !== region.name) {
    localStorage.clear();
  }
  localStorage.setItem(REGION_KEY, region.name);

  const store = createPhoneStore(region);
  function readField(key: string | null): void {
    const json =
      key?.startsWith(PHONE_STATE_PREFIX) && localStorage.getItem(key);
    if (key && json) {
      store.setState({
        [key.slice(PHONE_STATE_PREFIX.length)]: JSON.parse(json),
      });
    }
  }
  Object.keys(localStorage).forEach(readField);
  window.addEventListener('storage', event => readField(event.key));

  store.subscribe((state, previousState) => {
    for (const field of Object.keys(state) as (keyof PhoneState)[]) {
      if (state[field] !== previousState[field]) {
        localStorage.setItem(
          PHONE_STATE_PREFIX + field,
          JSON.stringify(state[field]),
        );
      }
    }
  });
  return store;
}
