import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../dev/fakes/app/createFakePlatform';
import { createPhoneStore } from '../../../dev/fakes/app/phoneStore';
import { SAMPLE_REGION } from '../../../dev/fakes/app/samples/sampleRegion';
import { StoryProviders } from '../../../dev/fakes/app/StoryProviders';
import * as englishTexts from '../src/i18n/en';
import { renderOnPhone } from './renderOnPhone';

const SOURCE_DIRECTORY = join(__dirname, '../src');
/** An untranslated key, an unfilled placeholder or a failed computation. */
const INVALID_TEXT_PATTERN = new RegExp(
  `^(${Object.keys(englishTexts).join('|')})\\.[\\w.]+$|{{|\\bundefined\\b|\\bNaN\\b`,
);

const storyPaths = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter(
  path => path.endsWith('.stories.tsx'),
);

describe.each(storyPaths)('%s', storyPath => {
  const { default: meta, ...stories } = require(
    join(SOURCE_DIRECTORY, storyPath),
  );

  test.each(Object.entries(stories))('%s renders', async (_name, story) => {
    const Story = story.render ?? meta.render ?? meta.component;
    const { platform } = createFakePlatform(createPhoneStore(SAMPLE_REGION));
    await renderOnPhone(
      <StoryProviders platform={platform} language="en" themeName="light">
        <Story {...meta.args} {...story.args} />
      </StoryProviders>,
    );
    expect(
      screen
        .queryAllByText(INVALID_TEXT_PATTERN)
        .map(text => text.props.children),
    ).toEqual([]);
  });
});
