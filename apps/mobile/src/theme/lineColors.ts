import type { TransitMode } from '@taktline/core';
import { getContrast, readableColor } from 'color2k';
import { MODE_COLORS, type Theme } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_STROKE_CONTRAST = { light: 1.3, dark: 2 };

export interface LineAppearance {
  mode: TransitMode;
  lineColor: string | null;
  lineTextColor: string | null;
}

/** Replaces `lineTextColor` with black or white when its contrast is below 4.5:1. */
export function getLineColors({
  mode,
  lineColor,
  lineTextColor,
}: LineAppearance) {
  const background = lineColor ?? MODE_COLORS[mode];
  const preferredForeground = lineTextColor ?? '#FFFFFF';
  const isReadable =
    getContrast(background, preferredForeground) >= MIN_TEXT_CONTRAST;
  return {
    background,
    foreground: isReadable ? preferredForeground : readableColor(background),
  };
}

/** The line's color for a thin stroke, or gray when it would vanish on a card. */
export function getLineStrokeColor(line: LineAppearance, theme: Theme) {
  const { background } = getLineColors(line);
  return getContrast(background, theme.colors.card) >=
    MIN_STROKE_CONTRAST[theme.name]
    ? background
    : theme.colors.textSecondary;
}
