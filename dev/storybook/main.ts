import { join } from 'node:path';
import type { StorybookConfig } from '@storybook/react-vite';
import { runnerImport } from 'vite';
import type * as ViteConfigModule from './extendViteConfig';

export default {
  framework: '@storybook/react-vite',
  stories: ['../../apps/mobile/src/**/*.stories.tsx'],
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  features: { sidebarOnboardingChecklist: false },
  typescript: { reactDocgen: false },
  async viteFinal(config) {
    // Storybook's own loader cannot resolve imports without a file extension.
    const { module } = await runnerImport<typeof ViteConfigModule>(
      join(import.meta.dirname, 'extendViteConfig.ts'),
      { resolve: { noExternal: '@taktline/core' } },
    );
    return module.extendViteConfig(config);
  },
} satisfies StorybookConfig;
