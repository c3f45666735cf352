import type { PermissionStatus } from 'react-native-permissions';
import { createMemoryStorage } from '../../../../../../dev/fakes/app/createMemoryStorage';
import { createPermissionService } from '../createPermissionService';

function createService(
  checkedStatuses: PermissionStatus[],
  requestedStatuses: PermissionStatus[] = [],
) {
  return createPermissionService(
    {
      name: 'location',
      checkStatuses: async () => checkedStatuses,
      requestStatuses: async () => requestedStatuses,
    },
    createMemoryStorage(),
  );
}

test('approximate location alone counts as granted', async () => {
  expect(await createService(['denied', 'granted']).getPermission()).toBe(
    'granted',
  );
});

test('a blocked permission is denied without a request', async () => {
  expect(await createService(['blocked']).getPermission()).toBe('denied');
});

test('a requestable permission is undetermined until the user refuses it', async () => {
  const service = createService(['denied'], ['denied']);
  expect(await service.getPermission()).toBe('undetermined');
  expect(await service.requestPermission()).toBe('denied');
  expect(await service.getPermission()).toBe('denied');
});

test('an expired one-time grant is undetermined again', async () => {
  const service = createService(['denied'], ['granted']);
  expect(await service.requestPermission()).toBe('granted');
  expect(await service.getPermission()).toBe('undetermined');
});

test('approximate location is not requested again', async () => {
  const service = createService(['denied', 'granted'], ['denied', 'denied']);
  expect(await service.requestPermission()).toBe('granted');
});
