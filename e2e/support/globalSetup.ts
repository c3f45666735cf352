import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPreview } from '../../dev/preview/server/previewServer';

/** Builds the preview once; the workers inherit `PREVIEW_BUILD_DIRECTORY`. */
export default async function buildPreviewForWorkers() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'taktline-preview-'));
  process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory;
  await buildPreview(outputDirectory, 'development');
  return () => rm(outputDirectory, { recursive: true });
}
