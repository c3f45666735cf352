import type { StorybookConfig } from '@storybook/react-vite';
import { mergeConfig } from 'vite';
import { writeStyleAssets } from '../../scripts/bundle-region/bundleRegion';
import { createBundlePlugin } from '../preview/server/createRegionBundlePlugin';
import { createRendererConfig } from '../preview/server/createRendererConfig';

export default {
  framework: '@storybook/react-vite',
  stories: ['../../apps/mobile/src/**/*.stories.tsx'],
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  typescript: { reactDocgen: false },
  viteFinal: config =>
    mergeConfig(mergeConfig(config, createRendererConfig('development')), {
      plugins: [createBundlePlugin(writeStyleAssets)],
    }),
} satisfies StorybookConfig;
