import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color value that replaces `color`. */
  tint?: string;
}

/** Decorative: the control that contains the icon carries the accessibility label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text', tint }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
});
