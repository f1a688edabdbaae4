import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { getWeekdayColors } from '../../theme/weekdayColors';
import type { Weekday } from '../../utils/dates';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  /** Null is grey. */
  hue: Weekday | null;
  icon?: IconName;
  isSmall?: boolean;
}

export function Badge({ label, hue, icon, isSmall }: BadgeProps): ReactElement {
  const theme = useTheme();
  const { tint, text } =
    hue === null
      ? { tint: theme.colors.inset, text: theme.colors.textSecondary }
      : getWeekdayColors(theme, hue);
  return (
    <View style={[styles.badge, isSmall && styles.small, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={13} tint={text} />}
      <AppText variant="captionBold" isCompact numberOfLines={1} style={{ color: text }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radius.pill,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  small: { paddingHorizontal: spacing.sm, paddingVertical: 1 },
});
