/** A map file is named `<key>.<version>.<extension>`. New content gets a new version under the same key. */
import type { Region } from './region';

export const TILES_FILE_KEY = 'tiles';

export function getMapFileName(url: string): string {
  return url.slice(url.lastIndexOf('/') + 1);
}

export function getMapFileKey(fileName: string): string {
  return fileName.slice(0, fileName.indexOf('.'));
}

/** The files that a phone keeps for offline use. */
export function listMapFileUrls({
  linesUrl,
  stopsUrl,
  networkMaps,
}: Region): string[] {
  return [linesUrl, stopsUrl, ...networkMaps.map(({ url }) => url)];
}
