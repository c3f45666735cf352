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
