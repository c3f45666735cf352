import type { LocationService } from '../../../apps/mobile/src/platform/deviceServices';
import { createFakePermission } from './createFakePermission';
import type { PhoneState, PhoneStore } from './phoneStore';

const getPermittedPosition = (state: PhoneState) =>
  state.locationPermission === 'granted' ? state.position : null;

export function createFakeLocation(store: PhoneStore): LocationService {
  return {
    ...createFakePermission(store, 'locationPermission'),
    async getCurrentPosition() {
      const position = getPermittedPosition(store.getState());
      if (!position) {
        throw new Error('The position is unavailable');
      }
      return position;
    },
    watchPosition(listener) {
      function reportPosition(state: PhoneState, previousState?: PhoneState) {
        const position = getPermittedPosition(state);
        const previousPosition =
          previousState && getPermittedPosition(previousState);
        if (position && position !== previousPosition) {
          listener(position);
        }
      }
      reportPosition(store.getState());
      return store.subscribe(reportPosition);
    },
  };
}
