import { WEEKDAYS } from '../utils/dates';
import { blendColors, computeContrastRatio } from './colorMath';
import { darkTheme, lightTheme } from './theme';
import { getCellColors, getWeekdayColors } from './weekdayColors';

test('black on white has a contrast of 21', () => {
  expect(computeContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('in the %s theme', (_name, theme) => {
  test.each([
    ['textSecondary', 'background'],
    ['textSecondary', 'inset'],
    ['accent', 'accentTint'],
    ['accent', 'errorTint'],
    ['accent', 'inset'],
    ['onAccent', 'accent'],
    ['onAccent', 'error'],
    ['error', 'background'],
    ['onFill', 'bubble'],
  ])('%s on %s reaches 4.5', (text, background) => {
    expect(
      computeContrastRatio(theme.colors[text], theme.colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  describe.each(WEEKDAYS)('weekday %i', (weekday) => {
    const { fill, tint, text } = getWeekdayColors(theme, weekday);

    test('text on its tint reaches 4.5', () => {
      expect(computeContrastRatio(text, tint)).toBeGreaterThanOrEqual(4.5);
    });

    test('cell text reaches 4.5 at every opacity level', () => {
      const ratios = [20, 40, 60, 80, 100].map((level) =>
        computeContrastRatio(
          getCellColors(theme, weekday, level).text,
          blendColors(fill, theme.colors.surface, level / 100),
        ),
      );
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    });
  });
});
