import { TRANSIT_MODES, TransitModeSchema } from '@taktline/core';
import * as v from 'valibot';
import {
  GtfsIdSchema,
  InstantParameterSchema,
  LatitudeParameterSchema,
  LongitudeParameterSchema,
} from '../../querySchemas';
import { DEFAULT_WALK_SPEED, MAX_CHANGES } from '../../routing/RoutingOptions';
import { createModeMask } from '../../timetable/modeMasks';
import { createTextSchema } from '../createTextSchema';
import { CursorSchema } from '../cursors';
import type { JourneyQuery } from '../JourneyQuery';
import {
  ExtraTransferSecondsSchema,
  MaxChangesSchema,
  WalkSpeedSchema,
} from '../optionSchemas';

const EndpointParameterSchema = createTextSchema(
  v.union([
    v.pipe(
      v.string(),
      v.startsWith('stop:'),
      v.transform(text => text.slice('stop:'.length)),
      GtfsIdSchema,
    ),
    v.pipe(
      v.string(),
      v.startsWith('geo:'),
      v.transform(text => text.slice('geo:'.length).split(',')),
      v.strictTuple([LatitudeParameterSchema, LongitudeParameterSchema]),
      v.transform(([lat, lon]) => ({ lat, lon })),
    ),
  ]),
  'Expected stop:<id> or geo:<lat>,<lon>',
);

const ModesParameterSchema = createTextSchema(
  v.pipe(
    v.string(),
    v.transform(text => text.split(',').map(mode => mode.trim())),
    v.array(TransitModeSchema),
  ),
  `Expected a comma-separated list of ${TRANSIT_MODES.join(', ')}`,
);

const FlagParameterSchema = v.pipe(
  v.optional(v.picklist(['true', 'false'], 'Expected true or false'), 'false'),
  v.transform(text => text === 'true'),
);

function createNumberParameterSchema(
  schema: v.GenericSchema<number>,
  defaultValue: number,
) {
  return v.pipe(
    v.optional(v.string(), String(defaultValue)),
    v.transform(text => (text.trim() === '' ? NaN : Number(text))),
    schema,
  );
}

export const JourneyParametersSchema = v.object({
  from: EndpointParameterSchema,
  to: EndpointParameterSchema,
  time: v.optional(InstantParameterSchema),
  arriveBy: FlagParameterSchema,
  lastConnection: FlagParameterSchema,
  cursor: v.optional(CursorSchema),
  modes: v.optional(ModesParameterSchema),
  walkSpeed: createNumberParameterSchema(WalkSpeedSchema, DEFAULT_WALK_SPEED),
  extraTransferSeconds: createNumberParameterSchema(
    ExtraTransferSecondsSchema,
    0,
  ),
  maxChanges: createNumberParameterSchema(MaxChangesSchema, MAX_CHANGES),
  stepFree: FlagParameterSchema,
});

export function createJourneyQuery(
  parameters: v.InferOutput<typeof JourneyParametersSchema>,
  currentTime: number,
): JourneyQuery {
  const {
    from,
    to,
    time = currentTime,
    arriveBy,
    lastConnection,
    cursor,
  } = parameters;
  const { walkSpeed, extraTransferSeconds, maxChanges, stepFree } = parameters;
  const modeMask = createModeMask(parameters.modes ?? TRANSIT_MODES);
  const options = {
    walkSpeed,
    extraTransferSeconds,
    maxChanges,
    stepFree,
    modeMask,
  };
  return { from, to, time, arriveBy, lastConnection, cursor, options };
}
