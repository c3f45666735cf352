import { getContrast } from 'color2k';
import { getLineColors, getLineStrokeColor } from '../lineColors';
import { MODE_COLORS, THEMES, TONES } from '../tokens';

const COLOR_PAIRS = [
  ...[
    'text',
    'textSecondary',
    'primary',
    'success',
    'warning',
    'danger',
  ].flatMap(foreground =>
    ['card', 'background', 'control'].map(background => [
      foreground,
      background,
    ]),
  ),
  ...Object.values(TONES).map(({ foreground, background }) => [
    foreground,
    background,
  ]),
  ...['primaryFill', 'primaryPressed', 'dangerFill', 'toast'].map(
    background => ['onFill', background],
  ),
  ['primary', 'primaryTintStrong'],
  ['primary', 'controlSelected'],
  ['toastAction', 'toast'],
];

test.each(Object.values(THEMES))(
  'text in the $name theme has 4.5:1 contrast',
  ({ colors }) => {
    expect(
      COLOR_PAIRS.filter(
        ([foreground, background]) =>
          getContrast(colors[foreground], colors[background]) < 4.5,
      ),
    ).toEqual([]);
  },
);

test.each([
  ...Object.values(MODE_COLORS),
  '#FFFFFF',
  '#FFD700',
  '#777777',
  '#000000',
])(
  'a line badge on %s is readable with any text color from the feed',
  lineColor => {
    for (const lineTextColor of [null, '#FFFFFF', '#000000', lineColor]) {
      const { background, foreground } = getLineColors({
        mode: 'bus',
        lineColor,
        lineTextColor,
      });
      expect(background).toBe(lineColor);
      expect(getContrast(background, foreground)).toBeGreaterThanOrEqual(4.5);
    }
  },
);

test('a stroke in the color of the card turns gray', () => {
  const whiteLine = { mode: 'bus', lineColor: '#FFFFFF', lineTextColor: null };
  expect(getLineStrokeColor(whiteLine, THEMES.light)).toBe(
    THEMES.light.colors.textSecondary,
  );
  expect(getLineStrokeColor(whiteLine, THEMES.dark)).toBe('#FFFFFF');
});
