import { TextInput } from 'react-native';
import type { PhoneStore } from '../../fakes/app/phoneStore';
import { emulateColorScheme } from './emulateColorScheme';
import { emulateFontScale } from './emulateFontScale';
import './phone.css';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

/** Adds what React Native has and react-native-web lacks. Call it once, before rendering. */
export function prepareRenderer(store: PhoneStore): void {
  emulateColorScheme(store);
  emulateFontScale(() => store.getState().fontScale);
  suppressClickAfterDrag();
  // An input that gets focus while its sheet slides in would scroll the clipped container.
  HTMLInputElement.prototype.focus = function focusWithoutScrolling() {
    HTMLElement.prototype.focus.call(this, { preventScroll: true });
  };
  // The bottom sheet's text input calls this on blur.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });
}
