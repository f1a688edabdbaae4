import { createThemedStyles } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';

export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radius.control,
    borderWidth: 1,
    minHeight: sizes.field,
  },
  row: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: spacing.xs },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  // No lineHeight: on iOS it moves the text of a single-line TextInput off center.
  text: {
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
}));
