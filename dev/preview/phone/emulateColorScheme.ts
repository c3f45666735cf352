import { Appearance } from 'react-native';
import type { PhoneStore } from '../../fakes/app/phoneStore';

/** Lets the phone's `colorScheme` override the browser's in `Appearance`. */
export function emulateColorScheme(store: PhoneStore): void {
  const browserAppearance = { ...Appearance };
  const getColorScheme = () =>
    store.getState().colorScheme ??
    browserAppearance.getColorScheme() ??
    'light';

  const addChangeListener: typeof Appearance.addChangeListener = listener => {
    const notifyListener = () => listener({ colorScheme: getColorScheme() });
    const subscription = browserAppearance.addChangeListener(notifyListener);
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.colorScheme !== previousState.colorScheme) {
        notifyListener();
      }
    });
    return {
      remove() {
        subscription.remove();
        unsubscribe();
      },
    };
  };
  Object.assign(Appearance, { getColorScheme, addChangeListener });
}
