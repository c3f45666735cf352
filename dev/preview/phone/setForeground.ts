/** react-native-web derives `AppState` from the document's visibility. */
export function setForeground(isForeground: boolean): void {
  if (isForeground) {
    Reflect.deleteProperty(document, 'visibilityState');
  } else {
    Object.defineProperty(document, 'visibilityState', {
      value: 'hidden',
      configurable: true,
    });
  }
  document.dispatchEvent(new Event('visibilitychange'));
}
