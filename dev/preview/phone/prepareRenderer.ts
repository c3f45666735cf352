import { TextInput } from 'react-native';
import type { PhoneStore } from '../../fakes/app/phoneStore';
import { emulateColorScheme } from './emulateColorScheme';
import { emulateFontScale } from './emulateFontScale';
import './phone.css';

/** Adds what React Native has and react-native-web lacks. Call it once, before rendering. */
export function prepareRenderer(store: PhoneStore): void {
  emulateColorScheme(store);
  emulateFontScale(() => store.getState().fontScale);
  // The bottom sheet's text input calls this on blur.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });
}
