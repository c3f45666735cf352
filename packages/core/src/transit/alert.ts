import * as v from 'valibot';
import { InstantSchema } from '../common';
import { LineSchema } from './line';

export const AlertSchema = v.object({
  id: v.string(),
  header: v.string(),
  description: v.string(),
  lineIds: v.array(v.string()),
  stopIds: v.array(v.string()),
  lines: v.array(LineSchema),
  /** The stations of `stopIds`. */
  stops: v.array(v.object({ id: v.string(), name: v.string() })),
  /**
   * One item per informed entity. A null `lineId` means every line. `stopIds`
   * holds the station's id and its affected platforms; empty means every stop.
   */
  informedEntities: v.array(
    v.object({ lineId: v.nullable(v.string()), stopIds: v.array(v.string()) }),
  ),
  activeFrom: InstantSchema,
  activeTo: v.nullable(InstantSchema),
  periods: v.array(
    v.object({
      start: v.nullable(InstantSchema),
      end: v.nullable(InstantSchema),
    }),
  ),
  status: v.picklist(['current', 'upcoming', 'ended']),
});
export type Alert = v.InferOutput<typeof AlertSchema>;

export const AlertsResponseSchema = v.object({ alerts: v.array(AlertSchema) });
