import { MapDocument } from '../../../apps/mobile/src/features/map/components/MapDocument';
import type { MapFileState } from '../../../apps/mobile/src/features/map/hooks/useMapFile';
import { SAMPLE_MAP_IMAGE } from './samples/sampleMaps';

/** Stands in for `CachedMapDocument` in stories. */
export function createSampleDocument(state: Partial<MapFileState> = {}) {
  return ({ label }: { label: string }) => (
    <MapDocument
      label={label}
      file={SAMPLE_MAP_IMAGE}
      errorCode={null}
      onRenderError={() => {}}
      onRetry={() => {}}
      {...state}
    />
  );
}
