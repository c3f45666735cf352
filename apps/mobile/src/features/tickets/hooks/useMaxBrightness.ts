import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { usePlatform } from '../../../platform/usePlatform';

/** Holds maximum brightness while `isEnabled` is true and the app is in the foreground. */
export function useMaxBrightness(isEnabled: boolean) {
  const { brightness } = usePlatform();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );

  useEffect(() => {
    if (!isEnabled || !isForeground) {
      return undefined;
    }
    // The barcode stays readable at normal brightness.
    const setMaxBrightness = (isMax: boolean) =>
      brightness.setMaxBrightness(isMax).catch(() => null);
    void setMaxBrightness(true);
    return () => {
      void setMaxBrightness(false);
    };
  }, [brightness, isEnabled, isForeground]);
}
