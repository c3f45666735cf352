export type OsmTags = Partial<Record<string, string>>;

/** The parser also emits the file's header, which has no `type`. */
export type OsmElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
  | { type?: undefined }
);
