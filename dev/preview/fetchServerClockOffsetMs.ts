import { fetchJson } from './fetchJson';
import { FAKES_PATH } from './proxyPaths';

/** Captured before the app's window replaces `Date.now` with the device clock. */
export const getBrowserTimeMs = Date.now;

/** How far the server's adjustable clock is ahead of the browser's. */
export async function fetchServerClockOffsetMs(): Promise<number> {
  const { time } = await fetchJson<{ time: string }>(`${FAKES_PATH}/clock`);
  return Date.parse(time) - getBrowserTimeMs();
}
