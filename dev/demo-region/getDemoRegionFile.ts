import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { writeFileAtomically } from '../../apps/server/src/cli/writeFileAtomically';
import { hashContent } from '../../apps/server/src/hashes';
import {
  describeDemoRegion,
  type DemoRegionOptions,
} from './describeDemoRegion';

const SOURCE_DIRECTORY = import.meta.dirname;
const CACHE_DIRECTORY = join(SOURCE_DIRECTORY, '../../.cache/demo-region');

function hashGeneratorSource(): string {
  return hashContent(
    readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
      .filter(path => path.endsWith('.ts') && !path.includes('__tests__'))
      .sort()
      .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8')),
  );
}

/**
 * Generates the files that are not cached and returns the region file's path.
 * Concurrent calls need no lock: the output is deterministic and each write is atomic.
 */
export async function getDemoRegionFile(
  options: DemoRegionOptions,
): Promise<string> {
  const directory = join(
    CACHE_DIRECTORY,
    `${hashGeneratorSource()}-x${options.scale ?? 1}`,
  );
  const { regionConfig, generators } = describeDemoRegion(options);
  await mkdir(directory, { recursive: true });
  for (const [fileName, generateFile] of Object.entries(generators)) {
    const filePath = join(directory, fileName);
    if (!existsSync(filePath)) {
      await writeFileAtomically(filePath, await generateFile());
    }
  }
  const regionJson = JSON.stringify(regionConfig, null, 2);
  const regionFile = join(
    directory,
    `region-${hashContent([regionJson])}.json`,
  );
  await writeFileAtomically(regionFile, regionJson);
  return regionFile;
}
