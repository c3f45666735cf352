import type { KeyValueStorage } from '../platform/deviceServices';
import {
  DEFAULT_ROUTING_OPTIONS,
  RoutingOptionsSchema,
} from '../utils/routingOptions';
import { createPersistedStore } from './createPersistedStore';

export function createRoutingOptionsStore(storage: KeyValueStorage) {
  return createPersistedStore({
    storage,
    key: 'routing-options',
    version: 1,
    schema: RoutingOptionsSchema,
    initialState: DEFAULT_ROUTING_OPTIONS,
  });
}
