import type { TransitMode } from './mode';

/** The names under which `npm run bundle:region` writes the glyphs and the sprite. */
export const MAP_FONT_NAME = 'NotoSans';
export const MAP_GLYPHS_PATH = 'glyphs/{fontstack}/{range}.pbf';
export const MAP_SPRITE_PATH = 'sprite';

export type MapIconName = TransitMode | 'entrance' | 'pin';
/** A stretchable signed distance field, which takes its color from `icon-color`. */
export const MAP_BADGE_IMAGE = 'badge';
