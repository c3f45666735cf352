import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  describeDemoRegion,
  type DemoRegionOptions,
} from './describeDemoRegion';
import { writeFileAtomically } from './writeFileAtomically';

const SOURCE_DIRECTORY = import.meta.dirname;
const CACHE_DIRECTORY = join(SOURCE_DIRECTORY, '../../.cache/demo-region');

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 12);
}

function hashGeneratorSource(): string {
  return hashText(
    readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
      .filter(path => path.endsWith('.ts') && !path.includes('__tests__'))
      .sort()
      .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
      .join(),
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
  for (const [fileName, generateFile] of Object.entries(generators)) {
    const filePath = join(directory, fileName);
    if (!existsSync(filePath)) {
      await writeFileAtomically(filePath, await generateFile());
    }
  }
  const regionJson = JSON.stringify(regionConfig, null, 2);
  const regionFile = join(directory, `region-${hashText(regionJson)}.json`);
  await writeFileAtomically(regionFile, regionJson);
  return regionFile;
}
