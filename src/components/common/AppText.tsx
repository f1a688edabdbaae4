import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import {
  COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
} from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Uses tabular digits. */
  isNumeric?: boolean;
  /** Limits the system font scale to COMPACT_FONT_SCALE. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isNumeric,
  isCompact,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        styles[variant],
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
