import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, sizes } from '../../theme/tokens';
import { type ButtonVariant, CONTENT_COLOR_BY_VARIANT, useVariantStyles } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'inset',
  isDisabled,
}: IconButtonProps): ReactElement {
  const variantStyles = useVariantStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variantStyles[variant]]}
    >
      <Icon name={icon} color={CONTENT_COLOR_BY_VARIANT[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
});
