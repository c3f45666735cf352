import type { Preview } from '@storybook/react-vite';
import { LANGUAGES } from '@taktline/core';
import { createFakePlatform } from '../fakes/app/createFakePlatform';
import { createPhoneStore } from '../fakes/app/phoneStore';
import { SAMPLE_REGION } from '../fakes/app/samples/sampleRegion';
import { StoryProviders } from '../fakes/app/StoryProviders';
import '../preview/fonts.css';
import { prepareRenderer } from '../preview/phone/prepareRenderer';
import { BROWSER_COMPONENTS } from '../preview/platform/browserComponents';

const store = createPhoneStore(SAMPLE_REGION);
const { platform } = createFakePlatform(store, {
  components: BROWSER_COMPONENTS,
});
prepareRenderer(store);

const createViewport = (width: number, height: number) => ({
  name: `${width} × ${height}`,
  styles: { width: `${width}px`, height: `${height}px` },
});

export default {
  parameters: {
    layout: 'fullscreen',
    viewport: {
      options: {
        small: createViewport(320, 568),
        medium: createViewport(390, 844),
        large: createViewport(430, 932),
      },
    },
  },
  globalTypes: {
    language: {
      toolbar: { icon: 'globe', items: [...LANGUAGES], dynamicTitle: true },
    },
    theme: {
      toolbar: { icon: 'mirror', items: ['light', 'dark'], dynamicTitle: true },
    },
    textPercent: {
      toolbar: { icon: 'zoom', items: ['100', '200'], dynamicTitle: true },
    },
  },
  initialGlobals: {
    language: 'en',
    theme: 'light',
    textPercent: '100',
    viewport: { value: 'medium' },
  },
  loaders: ({ globals }) =>
    store.setState({ fontScale: globals.textPercent / 100 }),
  decorators: (Story, { globals }) => (
    <StoryProviders
      key={globals.textPercent}
      platform={platform}
      language={globals.language}
      themeName={globals.theme}
    >
      <Story />
    </StoryProviders>
  ),
} satisfies Preview;
