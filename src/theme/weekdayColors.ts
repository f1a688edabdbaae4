import type { Weekday } from '../utils/dates';
import { applyOpacity, blendColors, computeContrastRatio } from './colorMath';
import { BLACK, WEEKDAY_HUES, WHITE } from './colors';
import { type Theme, useTheme } from './theme';

const TINT_OPACITY = 0.16;

export interface WeekdayColors {
  fill: string;
  tint: string;
  text: string;
}

export function getWeekdayColors(theme: Theme, weekday: Weekday): WeekdayColors {
  const { fill, lightText, darkText } = WEEKDAY_HUES[weekday];
  const tint = blendColors(fill, theme.colors.surface, TINT_OPACITY);
  return { fill, tint, text: theme.isDark ? darkText : lightText };
}

export function useWeekdayColors(weekday: Weekday): WeekdayColors {
  return getWeekdayColors(useTheme(), weekday);
}

/** Returns the colors of a calendar cell at `opacityLevel` percent. Level 0 is an outline. */
export function getCellColors(
  { isDark, colors }: Theme,
  weekday: Weekday,
  opacityLevel: number,
): { fill: string; text: string } {
  const hue = WEEKDAY_HUES[weekday].fill;
  const fill = applyOpacity(hue, opacityLevel / 100);
  if (opacityLevel === 0) return { fill, text: colors.textSecondary };
  if (!isDark) return { fill, text: colors.text };

  const blended = blendColors(hue, colors.surface, opacityLevel / 100);
  const prefersWhite = computeContrastRatio(blended, WHITE) > computeContrastRatio(blended, BLACK);
  return { fill, text: prefersWhite ? WHITE : BLACK };
}
