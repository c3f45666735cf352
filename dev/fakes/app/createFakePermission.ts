import type { PermissionService } from '../../../apps/mobile/src/platform/deviceServices';
import type { PhoneStore } from './phoneStore';

export function createFakePermission(
  store: PhoneStore,
  field: 'locationPermission' | 'notificationPermission',
): PermissionService {
  return {
    getPermission: async () => store.getState()[field],
    async requestPermission() {
      if (store.getState()[field] === 'undetermined') {
        store.setState({ [field]: 'granted' });
      }
      return store.getState()[field];
    },
  };
}
