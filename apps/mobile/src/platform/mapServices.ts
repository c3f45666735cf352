import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Bounds, Coordinates } from '@taktline/core';
import type { Feature } from 'geojson';
import type { Ref } from 'react';

export const MAP_ZOOM_LIMITS = { minZoom: 5, maxZoom: 19 };
/** In points. It leaves room for the labels of markers at the edge. */
export const MAP_FIT_PADDING = { top: 56, right: 76, bottom: 64, left: 76 };
export const MAX_DOCUMENT_SCALE = 10;

/** A GeoJSON source and its layers, drawn above the style's own. */
export interface MapOverlay {
  /** The `source` of each of `layers`. */
  id: string;
  features: Feature[];
  layers: (
    CircleLayerSpecification | LineLayerSpecification | SymbolLayerSpecification
  )[];
  /** Called with the rendered features in the 44-point square around the tap, if there are any. */
  onPress?(features: Feature[], position: Coordinates): void;
}

export type MapCamera =
  { bounds: Bounds } | { center: Coordinates; zoom: number };

/** A north-up map that fills its parent. */
export interface MapViewProps {
  /** `glyphs` and `sprite` are paths in the bundled region directory. */
  mapStyle: StyleSpecification;
  /** The ids and their order must not change while the view is mounted. */
  overlays: MapOverlay[];
  /** The map moves whenever this object's identity changes. */
  camera: MapCamera;
  cameraDurationMs: number;
  /** Reports the visible area at first and after each movement. */
  onBoundsChange?(bounds: Bounds): void;
  onLongPress?(position: Coordinates): void;
  onError(): void;
}

export interface DocumentViewHandle {
  /** Multiplies the scale, within 1 and `MAX_DOCUMENT_SCALE`. */
  zoomBy(factor: number): void;
}

/** A zoomable local file that fills its parent. At scale 1 the whole page is visible. */
export interface DocumentViewProps {
  ref: Ref<DocumentViewHandle>;
  uri: string;
  onError(): void;
}

/** The map files on the device: those bundled with the app and those downloaded since. */
export interface FileCache {
  /** Downloaded files come first. */
  listFileNames(): Promise<string[]>;
  getFileUri(fileName: string): Promise<string>;
  readJson(fileName: string): Promise<unknown>;
  /** Resolves to the HTTP status, and stores the file only if that is 200. Rejects without a complete response. */
  downloadFile(url: string, fileName: string): Promise<number>;
  /** Has no effect on a bundled file. */
  removeFile(fileName: string): Promise<void>;
}

export function resolveStyleAssets(
  mapStyle: StyleSpecification,
  directoryUrl: string,
): StyleSpecification {
  return {
    ...mapStyle,
    glyphs: `${directoryUrl}/${mapStyle.glyphs}`,
    sprite: `${directoryUrl}/${mapStyle.sprite as string}`,
  };
}
