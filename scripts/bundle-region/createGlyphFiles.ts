import { gunzipSync } from 'node:zlib';
import { MAP_FONT_NAME, MAP_GLYPHS_PATH } from '@taktline/core';
import { notoGlyphFallback } from 'smp-noto-glyphs';

const RANGE_SIZE = 256;
const RANGE_COUNT = 256;

/** Includes the empty ranges: MapLibre Native drops a whole tile when one of its glyph requests fails. */
export function createGlyphFiles(): Promise<[string, Uint8Array][]> {
  return Promise.all(
    Array.from(
      { length: RANGE_COUNT },
      async (_, index): Promise<[string, Uint8Array]> => {
        const range = `${index * RANGE_SIZE}-${(index + 1) * RANGE_SIZE - 1}`;
        const response = notoGlyphFallback(MAP_FONT_NAME, range);
        const content = new Uint8Array(await response.arrayBuffer());
        return [
          MAP_GLYPHS_PATH.replace('{fontstack}', MAP_FONT_NAME).replace(
            '{range}',
            range,
          ),
          response.headers.has('content-encoding')
            ? gunzipSync(content)
            : content,
        ];
      },
    ),
  );
}
