import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { showToast } from '../components/modals';
import type { AppServices } from './createAppServices';

/** Returns true once the stores are read. Repeats failed reads on foreground and reports failed writes. */
export function useStoreHydration({
  hydrateStores,
  i18n,
  stores,
}: AppServices) {
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    void hydrateStores().then(() => setIsHydrated(true));
    const subscriptions = [
      focusManager.subscribe(hydrateStores),
      ...Object.values(stores).map(store =>
        store.subscribeToWriteFailures(() =>
          showToast(i18n.t('common.saveFailed')),
        ),
      ),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [hydrateStores, i18n, stores]);

  return isHydrated;
}
