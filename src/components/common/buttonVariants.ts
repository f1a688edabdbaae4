import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/theme';

export const CONTENT_COLOR_BY_VARIANT = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accent',
  inset: 'text',
  danger: 'onAccent',
  link: 'accent',
  plain: 'textSecondary',
  plainDanger: 'error',
} as const satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof CONTENT_COLOR_BY_VARIANT;

export const useVariantStyles = createThemedStyles((colors) => ({
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 },
  tinted: { backgroundColor: colors.accentTint },
  inset: { backgroundColor: colors.inset },
  danger: { backgroundColor: colors.error },
  link: {},
  plain: {},
  plainDanger: {},
}));
