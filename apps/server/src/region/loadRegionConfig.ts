import { dirname, resolve } from 'node:path';
import { readJsonFile } from './readJsonFile';
import {
  createRegionConfigSchema,
  type RegionConfig,
} from './regionConfigSchema';

export function loadRegionConfig(filePath: string): Promise<RegionConfig> {
  return readJsonFile(
    filePath,
    createRegionConfigSchema(dirname(resolve(filePath))),
  );
}
