import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { MAX_SCORE } from '../../domain/score';
import type { TrendPoint } from '../../domain/statistics';
import { formatDate } from '../../i18n/formatters';
import { blendColors } from '../../theme/colorMath';
import { WEEKDAY_HUES } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { type DateKey, getDayOfMonth, getWeekday } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { describeScore } from '../session/sessionLabels';

const PLOT_HEIGHT = 156;
const ZERO_BAR_HEIGHT = 3;
const BAR_WIDTH_FRACTION = 0.66;
const AXIS_SCORES = [100, 50, 0];
const AXIS_WIDTH = 28;
const MAX_DATE_LABEL_COUNT = 14;
const DATE_LABEL_WIDTH = 28;
const UNSELECTED_OPACITY = 0.35;

interface TrendChartProps {
  points: TrendPoint[];
  today: DateKey;
  selectedDate: DateKey | null;
  onPressDate: (date: DateKey) => void;
}

function computeScoreY(score: number): number {
  return PLOT_HEIGHT * (1 - score / MAX_SCORE);
}

function Bars({ points, selectedDate }: TrendChartProps): ReactElement {
  const { colors } = useTheme();
  const columnPercent = 100 / points.length;
  return (
    <Svg width="100%" height={PLOT_HEIGHT + 1}>
      {AXIS_SCORES.map((score) => {
        const y = computeScoreY(score) + 0.5;
        return <Line key={score} x1="0" x2="100%" y1={y} y2={y} stroke={colors.outline} />;
      })}
      {points.map(({ date, score }, index) => {
        const y = Math.min(computeScoreY(score ?? 0), PLOT_HEIGHT - ZERO_BAR_HEIGHT);
        const color = score ? WEEKDAY_HUES[getWeekday(date)].fill : colors.muted;
        const isDimmed = selectedDate !== null && selectedDate !== date;
        return (
          <Rect
            key={date}
            x={`${(index + (1 - BAR_WIDTH_FRACTION) / 2) * columnPercent}%`}
            y={y}
            width={`${BAR_WIDTH_FRACTION * columnPercent}%`}
            height={PLOT_HEIGHT - y}
            rx={spacing.xs}
            fill={isDimmed ? blendColors(color, colors.surface, UNSELECTED_OPACITY) : color}
          />
        );
      })}
    </Svg>
  );
}

function DateLabels({ points, today }: TrendChartProps): ReactElement {
  const interval = Math.ceil(points.length / MAX_DATE_LABEL_COUNT);
  return (
    <View aria-hidden style={styles.dateLabels}>
      {points.map(
        ({ date }, index) =>
          (index + 1) % interval === 0 && (
            <AppText
              key={date}
              variant={date === today ? 'captionBold' : 'caption'}
              color={date === today ? 'text' : 'textSecondary'}
              isCentered
              allowFontScaling={false}
              style={[styles.dateLabel, { left: `${(100 * (index + 0.5)) / points.length}%` }]}
            >
              {getDayOfMonth(date)}
            </AppText>
          ),
      )}
    </View>
  );
}

export function TrendChart(props: TrendChartProps): ReactElement {
  const { points, today, onPressDate } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.chart}>
      {AXIS_SCORES.map((score) => (
        <AppText
          key={score}
          aria-hidden
          variant="caption"
          color="textSecondary"
          allowFontScaling={false}
          style={[styles.axisLabel, { top: computeScoreY(score) }]}
        >
          {score}
        </AppText>
      ))}
      <View style={styles.plot}>
        <Bars {...props} />
        <DateLabels {...props} />
        <View style={[StyleSheet.absoluteFill, styles.columns]}>
          {points.map(({ date, score }) => (
            <Touchable
              key={date}
              testID="trend-bar"
              aria-label={`${formatDate(t, date, { format: 'long', today })}, ${describeScore(t, score)}`}
              onPress={() => onPressDate(date)}
              style={styles.column}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: spacing.md },
  axisLabel: {
    marginTop: -typography.caption.lineHeight / 2,
    position: 'absolute',
    textAlign: 'right',
    width: AXIS_WIDTH - spacing.xs,
  },
  plot: { marginLeft: AXIS_WIDTH },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  dateLabels: { height: typography.caption.lineHeight, marginTop: spacing.xs },
  dateLabel: {
    fontSize: 11,
    marginLeft: -DATE_LABEL_WIDTH / 2,
    position: 'absolute',
    width: DATE_LABEL_WIDTH,
  },
});
