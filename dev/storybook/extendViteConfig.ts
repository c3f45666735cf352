import { join } from 'node:path';
import { mergeConfig, type InlineConfig } from 'vite';
import { writeStyleAssets } from '../../scripts/bundle-region/bundleRegion';
import { createBundlePlugin } from '../preview/server/createRegionBundlePlugin';
import { createRendererConfig } from '../preview/server/createRendererConfig';

export function extendViteConfig(config: InlineConfig): InlineConfig {
  return mergeConfig(mergeConfig(config, createRendererConfig('development')), {
    // Storybook lists the stories for the dependency scan relative to the repository root.
    root: join(import.meta.dirname, '../..'),
    plugins: [createBundlePlugin(writeStyleAssets)],
  });
}
