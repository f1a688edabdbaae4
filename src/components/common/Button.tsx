import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { type ButtonVariant, CONTENT_COLOR_BY_VARIANT, useVariantStyles } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: 'large' | 'small' | 'pill';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'large',
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const variantStyles = useVariantStyles();
  const color = CONTENT_COLOR_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[size], variantStyles[variant], style]}
    >
      {icon && <Icon name={icon} size={size === 'large' ? 20 : 18} color={color} />}
      <AppText
        variant={size === 'large' ? 'bodyBold' : 'smallBold'}
        color={color}
        isCentered
        isCompact={size === 'pill'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  large: { gap: spacing.sm, minHeight: sizes.button },
  small: { minHeight: sizes.touchTarget },
  pill: { borderRadius: radius.pill, minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
