import range from 'lodash/range';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, type CircleProps, Path } from 'react-native-svg';
import { EMOJI_BY_EMOTICON } from '../../domain/score';
import { useTheme } from '../../theme/theme';
import { useWeekdayColors } from '../../theme/weekdayColors';
import type { Emoticon } from '../../types/entities';
import type { Weekday } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

const SCALLOP_COUNT = 16;
const TROUGH_RADIUS = 44.5;
const CONTROL_POINT_RADIUS = 55;

function formatRimPoint(scallopIndex: number, distance: number): string {
  const angle = (2 * Math.PI * scallopIndex) / SCALLOP_COUNT;
  return `${(distance * Math.cos(angle)).toFixed(1)} ${(distance * Math.sin(angle)).toFixed(1)}`;
}

const SCALLOP_CURVES = range(SCALLOP_COUNT).map(
  (index) =>
    `Q${formatRimPoint(index + 0.5, CONTROL_POINT_RADIUS)} ${formatRimPoint(index + 1, TROUGH_RADIUS)}`,
);
const RIM_PATH = `M${formatRimPoint(0, TROUGH_RADIUS)}${SCALLOP_CURVES.join('')}Z`;

interface StampShapeProps extends PropsWithChildren {
  size: number;
  rimColor: string;
  face: CircleProps;
  rotationDeg?: number;
}

function StampShape({
  size,
  rimColor,
  face,
  rotationDeg = 0,
  children,
}: StampShapeProps): ReactElement {
  const layout = { height: size, width: size, transform: [{ rotate: `${rotationDeg}deg` }] };
  return (
    <View style={layout}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Path d={RIM_PATH} fill={rimColor} />
        <Circle r={38} {...face} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
}

interface EarnedStampProps {
  size: number;
  weekday: Weekday;
  emoticon: Emoticon | null;
  score: number;
}

export function EarnedStamp({ size, weekday, emoticon, score }: EarnedStampProps): ReactElement {
  const { colors } = useTheme();
  const { fill, tint, text } = useWeekdayColors(weekday);
  // Derived from the score, so that stamps vary in angle and each keeps its own.
  const rotationDeg = ((score * 7) % 13) - 8;
  return (
    <StampShape
      size={size}
      rimColor={fill}
      face={{ fill: tint, stroke: colors.surface, strokeWidth: 3 }}
      rotationDeg={rotationDeg}
    >
      {emoticon === null ? (
        <Icon name="checkmark" size={size * 0.3} tint={text} />
      ) : (
        <AppText
          allowFontScaling={false}
          style={{ fontSize: size * 0.27, lineHeight: size * 0.35 }}
        >
          {EMOJI_BY_EMOTICON[emoticon]}
        </AppText>
      )}
      <AppText
        variant="bodyBold"
        allowFontScaling={false}
        style={{ color: text, fontSize: size * 0.24, lineHeight: size * 0.29 }}
      >
        {score}
      </AppText>
    </StampShape>
  );
}

export function PendingStamp({ size, icon }: { size: number; icon: IconName }): ReactElement {
  const { colors } = useTheme();
  const face = { fill: 'none', stroke: colors.muted, strokeDasharray: '4 4', strokeWidth: 1.5 };
  return (
    <StampShape size={size} rimColor={colors.inset} face={face}>
      <Icon name={icon} size={size * 0.3} color="textSecondary" />
    </StampShape>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
