import type { PermissionStatus as SystemStatus } from 'react-native-permissions';
import type { KeyValueStorage, PermissionService } from '../deviceServices';

interface SystemPermissions {
  name: 'location' | 'notifications';
  /** Each function returns one status per system permission; any granted one suffices. */
  checkStatuses(): Promise<SystemStatus[]>;
  requestStatuses(): Promise<SystemStatus[]>;
}

/** Android reports `denied` both before the first request and after a refusal, so a refusal is stored. */
export function createPermissionService(
  permissions: SystemPermissions,
  storage: KeyValueStorage,
): PermissionService {
  const storageKey = `permission.${permissions.name}`;
  return {
    async getPermission() {
      const statuses = await permissions.checkStatuses();
      if (statuses.includes('granted')) {
        return 'granted';
      }
      const isRequestable =
        statuses.includes('denied') &&
        (await storage.getItem(storageKey)) !== 'denied';
      return isRequestable ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      // With approximate location granted, Android would ask for the precise one on every request.
      if ((await permissions.checkStatuses()).includes('granted')) {
        return 'granted';
      }
      const status = (await permissions.requestStatuses()).includes('granted')
        ? 'granted'
        : 'denied';
      await storage.setItem(storageKey, status);
      return status;
    },
  };
}
