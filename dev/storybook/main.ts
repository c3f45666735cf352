import type { StorybookConfig } from '@storybook/react-vite';
import { mergeConfig } from 'vite';
import { createRendererConfig } from '../preview/server/createRendererConfig';

export default {
  framework: '@storybook/react-vite',
  stories: ['../../apps/mobile/src/**/*.stories.tsx'],
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  typescript: { reactDocgen: false },
  viteFinal: config => mergeConfig(config, createRendererConfig('development')),
} satisfies StorybookConfig;
