import { Resvg } from '@resvg/resvg-js';
import {
  MAP_BADGE_IMAGE,
  MAP_SPRITE_PATH,
  MODE_COLORS,
  type MapIconName,
} from '@taktline/core';
import {
  BusFront,
  CableCar,
  LogIn,
  MapPin,
  Ship,
  SquareM,
  TrainFront,
  TrainFrontTunnel,
  TramFront,
  type IconNode,
} from 'lucide';

/** In points. */
const IMAGE_SIZE = 26;
const BADGE_STRETCH_RANGE = [11, 15];
const BADGE_CONTENT_BOX = [3, 3, 23, 23];
const ICONS: Record<MapIconName, IconNode> = {
  bus: BusFront,
  tram: TramFront,
  suburban: TrainFrontTunnel,
  regional: TrainFront,
  metro: SquareM,
  ferry: Ship,
  cable: CableCar,
  entrance: LogIn,
  pin: MapPin,
};
const ICON_COLORS: Record<MapIconName, string> = {
  ...MODE_COLORS,
  entrance: '#5F6673',
  pin: '#1344FF',
};

function drawIcon(name: MapIconName): string {
  const shapes = ICONS[name].map(
    ([tag, attributes]) =>
      `<${tag} ${Object.entries(attributes)
        .map(([key, value]) => `${key}="${value}"`)
        .join(' ')}/>`,
  );
  return `
    <rect x="1" y="1" width="24" height="24" rx="${name in MODE_COLORS ? 7 : 12}" fill="${ICON_COLORS[name]}" stroke="white" stroke-width="1.5"/>
    <g transform="translate(5.5 5.5) scale(0.625)" fill="none" stroke="white" stroke-width="2.3" stroke-linecap="round" stroke-linejoin="round">${shapes.join('')}</g>`;
}

/** A blurred edge approximates a signed distance field; MapLibre draws the outline at alpha 0.75. */
const BADGE_SVG = `
  <filter id="blur"><feGaussianBlur stdDeviation="1.4"/></filter>
  <rect x="2" y="2" width="22" height="22" rx="6" filter="url(#blur)"/>`;

function describeImage(name: string, index: number, pixelRatio: number) {
  const size = IMAGE_SIZE * pixelRatio;
  const scaleValues = (values: number[]) =>
    values.map(value => value * pixelRatio);
  const stretchRanges = [scaleValues(BADGE_STRETCH_RANGE)];
  return {
    x: index * size,
    y: 0,
    width: size,
    height: size,
    pixelRatio,
    ...(name === MAP_BADGE_IMAGE && {
      sdf: true,
      stretchX: stretchRanges,
      stretchY: stretchRanges,
      content: scaleValues(BADGE_CONTENT_BOX),
    }),
  };
}

/** Returns the sprite sheet and its index at the two densities that MapLibre requests. */
export function createSpriteFiles(): [string, Uint8Array][] {
  const images = [
    ...(Object.keys(ICONS) as MapIconName[]).map(name => [
      name,
      drawIcon(name),
    ]),
    [MAP_BADGE_IMAGE, BADGE_SVG],
  ];
  const groups = images.map(
    ([, svg], index) =>
      `<g transform="translate(${index * IMAGE_SIZE})">${svg}</g>`,
  );
  const sheet = `<svg xmlns="http://www.w3.org/2000/svg" width="${images.length * IMAGE_SIZE}" height="${IMAGE_SIZE}">${groups.join('')}</svg>`;
  return [1, 2].flatMap((pixelRatio): [string, Uint8Array][] => {
    const path =
      pixelRatio === 1 ? MAP_SPRITE_PATH : `${MAP_SPRITE_PATH}@${pixelRatio}x`;
    const spriteIndex = Object.fromEntries(
      images.map(([name], index) => [
        name,
        describeImage(name, index, pixelRatio),
      ]),
    );
    const renderer = new Resvg(sheet, {
      fitTo: { mode: 'zoom', value: pixelRatio },
      font: { loadSystemFonts: false },
    });
    return [
      [`${path}.json`, Buffer.from(JSON.stringify(spriteIndex))],
      [`${path}.png`, renderer.render().asPng()],
    ];
  });
}
