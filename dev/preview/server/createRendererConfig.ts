import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';
import { createWorkletsPlugin } from './createWorkletsPlugin';

export type BuildMode = 'development' | 'production';

/** Libraries ship their browser code in `.web.js` files. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** The Vite settings that render React Native in a browser, for the preview and Storybook. */
export function createRendererConfig(mode: BuildMode): InlineConfig {
  return {
    plugins: [createWorkletsPlugin(), react()],
    define: {
      __DEV__: mode === 'development',
      global: 'globalThis',
      'process.env.NODE_ENV': JSON.stringify(mode),
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [createWorkletsPlugin()],
        resolve: { extensions: EXTENSIONS },
      },
    },
    build: { rolldownOptions: { moduleTypes: MODULE_TYPES } },
  };
}
