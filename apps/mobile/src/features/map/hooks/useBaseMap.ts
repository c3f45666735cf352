import { TILES_FILE_KEY } from '@taktline/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRegion } from '../../../hooks/useRegion';
import { usePlatform } from '../../../platform/usePlatform';
import type { BaseMap } from '../style/createMapStyle';
import { getStoredFileQuery } from '../utils/mapFileQueries';
import { useMapFile } from './useMapFile';

/** Null until the bundled tiles are located, so that the map starts with its final style. */
export function useBaseMap(): BaseMap | null {
  const { fileCache } = usePlatform();
  const {
    data: tilesFile,
    isPending,
    isError,
  } = useQuery(getStoredFileQuery(fileCache, `${TILES_FILE_KEY}.pmtiles`));
  const tilesUri = tilesFile?.uri ?? null;
  const linesUri = useMapFile(useRegion().linesUrl).file?.uri ?? null;
  return useMemo(
    () => (isPending ? null : { tilesUri, linesUri, hasFailed: isError }),
    [isPending, isError, tilesUri, linesUri],
  );
}
