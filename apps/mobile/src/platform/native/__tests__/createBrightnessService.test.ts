import {
  createBrightnessService,
  type BrightnessLibrary,
} from '../createBrightnessService';

function createScreen(initialLevel: number) {
  const levels = [initialLevel];
  const library: BrightnessLibrary = {
    getBrightnessLevel: async () => levels.at(-1)!,
    async setBrightnessLevel(level) {
      levels.push(level);
    },
  };
  return { levels, ...createBrightnessService(library) };
}

test.each([0.4, -1])(
  'level %d is restored after overlapping calls',
  async initialLevel => {
    const { levels, setMaxBrightness } = createScreen(initialLevel);
    await Promise.all([true, true, false].map(setMaxBrightness));
    expect(levels).toEqual([initialLevel, 1, 1, initialLevel]);
  },
);

test('a restore without a saved level changes nothing', async () => {
  const { levels, setMaxBrightness } = createScreen(0.4);
  await setMaxBrightness(false);
  expect(levels).toEqual([0.4]);
});
