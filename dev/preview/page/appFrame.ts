import type { PhoneControls } from '../phone/PhoneControls';

export const APP_FRAME_ID = 'app-frame';
const BACKGROUND_DURATION_MS = 100;

function getAppWindow() {
  return document.querySelector<HTMLIFrameElement>(`#${APP_FRAME_ID}`)
    ?.contentWindow;
}

/** Undefined while the app launches. */
export function getPhoneControls(): PhoneControls | undefined {
  return getAppWindow()?.phoneControls;
}

export function restartApp(): void {
  getAppWindow()?.location.reload();
}

/** Moves the app to the background and back, which makes it refresh. */
export function resumeApp(): void {
  getPhoneControls()?.setForeground(false);
  setTimeout(
    () => getPhoneControls()?.setForeground(true),
    BACKGROUND_DURATION_MS,
  );
}
