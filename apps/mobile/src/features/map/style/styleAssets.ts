import type { TransitMode } from '@taktline/core';

/** The names under which `npm run bundle:region` writes the glyphs and the sprite. */
export const FONT_NAME = 'NotoSans';
export const GLYPHS_PATH = 'glyphs/{fontstack}/{range}.pbf';
export const SPRITE_PATH = 'sprite';

export type IconName = TransitMode | 'entrance' | 'pin';
/** A stretchable signed distance field, which takes its color from `icon-color`. */
export const BADGE_IMAGE = 'badge';
