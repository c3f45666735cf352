import { resolve } from 'node:path';
import { OperatorSchema, TransitModeSchema } from '@taktline/core';
import * as v from 'valibot';
import { TariffSchema } from './tariffSchema';

export function isUrlSource(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

function isRegularExpression(pattern: string): boolean {
  try {
    return Boolean(new RegExp(pattern));
  } catch {
    return false;
  }
}

const TextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Expected a non-empty string'),
);

const ModeOverrideSchema = v.strictObject({
  routeType: v.optional(v.pipe(v.number(), v.integer())),
  linePattern: v.optional(
    v.pipe(
      v.string(),
      v.check(isRegularExpression, 'Expected a regular expression'),
    ),
  ),
  mode: TransitModeSchema,
});

/** Paths in the output are absolute, resolved against `baseDirectory`. */
export function createRegionConfigSchema(baseDirectory: string) {
  const PathSchema = v.pipe(
    TextSchema,
    v.transform(path => resolve(baseDirectory, path)),
  );
  const SourceSchema = v.pipe(
    TextSchema,
    v.transform(source =>
      isUrlSource(source) ? source : resolve(baseDirectory, source),
    ),
  );
  return v.strictObject({
    name: TextSchema,
    currency: v.optional(
      v.pipe(
        v.string(),
        v.regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code such as "EUR"'),
      ),
      'EUR',
    ),
    operator: v.optional(v.strictObject(OperatorSchema.entries)),
    attributions: v.optional(v.array(TextSchema), []),
    tariff: v.optional(TariffSchema),
    gtfsSource: SourceSchema,
    osmPath: v.optional(PathSchema),
    zonePolygonsPath: v.optional(PathSchema),
    modeOverrides: v.optional(v.array(ModeOverrideSchema), []),
    tripUpdatesSource: v.optional(SourceSchema),
    alertsSource: v.optional(SourceSchema),
    vehiclePositionsSource: v.optional(SourceSchema),
    tilesPath: v.optional(PathSchema),
    networkMaps: v.optional(
      v.array(
        v.strictObject({ id: TextSchema, name: TextSchema, path: PathSchema }),
      ),
      [],
    ),
    stationPlans: v.optional(
      v.array(v.strictObject({ stopId: TextSchema, path: PathSchema })),
      [],
    ),
  });
}

export type RegionConfig = v.InferOutput<
  ReturnType<typeof createRegionConfigSchema>
>;
