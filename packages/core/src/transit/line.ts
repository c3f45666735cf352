import * as v from 'valibot';
import { TransitModeSchema } from './mode';

export const LineSchema = v.object({
  /** GTFS `route_id`. */
  lineId: v.string(),
  /** Display name, such as `T4`. */
  line: v.string(),
  mode: TransitModeSchema,
  /** `#RRGGBB`; null when the feed has no color. */
  lineColor: v.nullable(v.string()),
  lineTextColor: v.nullable(v.string()),
});
export type Line = v.InferOutput<typeof LineSchema>;
