import * as v from 'valibot';

export const TRANSIT_MODES = [
  'bus',
  'tram',
  'suburban',
  'regional',
  'metro',
  'ferry',
  'cable',
] as const;
export const TransitModeSchema = v.picklist(TRANSIT_MODES);
export type TransitMode = v.InferOutput<typeof TransitModeSchema>;

export const LegModeSchema = v.picklist(['walk', ...TRANSIT_MODES]);
export type LegMode = v.InferOutput<typeof LegModeSchema>;

/** Line colors for feeds that define none. */
export const MODE_COLORS: Record<TransitMode, string> = {
  bus: '#6D28D9',
  tram: '#C2410C',
  suburban: '#047857',
  regional: '#374151',
  metro: '#1D4ED8',
  ferry: '#0E7490',
  cable: '#A21CAF',
};
