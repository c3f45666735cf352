import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { TRANSIT_MODES } from '@taktline/core';
import { PbfReader } from 'pbf';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createRouteOverlay } from '../../../apps/mobile/src/features/map/overlays/createRouteOverlay';
import { createStationOverlay } from '../../../apps/mobile/src/features/map/overlays/createStationOverlay';
import { createStopOverlay } from '../../../apps/mobile/src/features/map/overlays/createStopOverlay';
import {
  createMarkerOverlay,
  createPositionOverlay,
} from '../../../apps/mobile/src/features/map/overlays/markerOverlays';
import { createMapStyle } from '../../../apps/mobile/src/features/map/style/createMapStyle';
import { THEMES } from '../../../apps/mobile/src/theme/tokens';
import { mergeOverlays } from '../../../dev/preview/maps/mergeOverlays';
import { writeStyleAssets } from '../bundleRegion';

const outputDirectory = mkdtempSync(join(tmpdir(), 'taktline-style-'));
const getAssetPath = path => join(outputDirectory, 'assets/region', path);

function createFullStyle(theme, tilesUri, isNetworkProminent) {
  return mergeOverlays(
    createMapStyle(
      theme,
      { tilesUri, linesUri: 'file:///lines.json' },
      isNetworkProminent,
    ),
    [
      createStopOverlay(theme, [], () => {}),
      createRouteOverlay(theme, { segments: [] }),
      createStationOverlay(theme, String, { platforms: [], entrances: [] }, {}),
      createPositionOverlay(theme, null),
      createMarkerOverlay(theme, null, 'pin'),
    ],
  );
}

const styles = Object.values(THEMES).flatMap(theme => [
  createFullStyle(theme, 'file:///tiles.pmtiles', true),
  createFullStyle(theme, null, false),
]);
const layouts = styles.flatMap(({ layers }) =>
  layers.flatMap(({ layout }) => layout ?? []),
);

/** Reads `glyphs.stacks.glyphs.id` of the glyph format. */
function readCodePoints(filePath) {
  const readFields =
    ([fieldNumber, ...nestedNumbers]) =>
    (tag, codePoints, reader) => {
      if (tag === fieldNumber) {
        return nestedNumbers.length > 0
          ? reader.readMessage(readFields(nestedNumbers), codePoints)
          : codePoints.push(reader.readVarint());
      }
    };
  return new PbfReader(readFileSync(filePath)).readFields(
    readFields([1, 3, 1]),
    [],
  );
}

beforeAll(() => writeStyleAssets(outputDirectory));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

test("each style passes MapLibre's validator and names no host", () => {
  expect(styles.flatMap(style => validateStyleMin(style))).toEqual([]);
  expect(JSON.stringify(styles)).not.toMatch(/https?:/);
});

test('no icon-padding is a number, which crashes a Layer on Android', () => {
  expect(
    layouts.filter(layout => typeof layout['icon-padding'] === 'number'),
  ).toEqual([]);
});

test('each font stack has all 256 glyph ranges, with Latin, Greek and Cyrillic letters', () => {
  // A layer without `text-font` would ask for MapLibre's default stack.
  const fontStacks = new Set(
    layouts
      .filter(layout => layout['text-field'])
      .map(layout => String(layout['text-font'])),
  );
  expect(fontStacks.size).toBeGreaterThan(0);
  for (const fontStack of fontStacks) {
    const getRangePath = start =>
      getAssetPath(
        styles[0].glyphs
          .replace('{fontstack}', fontStack)
          .replace('{range}', `${start}-${start + 255}`),
      );
    expect(readdirSync(dirname(getRangePath(0)))).toHaveLength(256);
    const codePoints = Array.from({ length: 256 }, (_, index) =>
      readCodePoints(getRangePath(index * 256)),
    ).flat();
    expect(
      [...'Aßøřλя·…'].filter(
        character => !codePoints.includes(character.codePointAt(0)),
      ),
    ).toEqual([]);
  }
});

test.each(['', '@2x'])(
  'the sprite%s has each icon that a layer or a stop names',
  suffix => {
    const spriteIndex = JSON.parse(
      readFileSync(getAssetPath(`${styles[0].sprite}${suffix}.json`)),
    );
    const fixedNames = layouts
      .map(layout => layout['icon-image'])
      .filter(name => typeof name === 'string');
    expect(new Set(Object.keys(spriteIndex))).toEqual(
      new Set([...fixedNames, ...TRANSIT_MODES]),
    );
  },
);
