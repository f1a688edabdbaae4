import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  computeSatisfactionPoints,
  computeTimePoints,
  MAX_SATISFACTION_POINTS,
  MAX_TIME_POINTS,
} from '../../domain/score';
import { formatOptionalNumber } from '../../i18n/formatters';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { useWeekdayColors } from '../../theme/weekdayColors';
import type { DoneSession } from '../../types/entities';
import { getWeekday } from '../../utils/dates';
import { AppText } from '../common/AppText';

interface PointsBarProps {
  label: string;
  points: number | null;
  maxPoints: number;
  color: string;
}

function PointsBar({ label, points, maxPoints, color }: PointsBarProps): ReactElement {
  const styles = useStyles();
  const percent = (100 * (points ?? 0)) / maxPoints;
  return (
    <View accessible style={styles.bar}>
      <View style={styles.labels}>
        <AppText variant="small" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="small" color="textSecondary" isNumeric>
          <AppText variant="smallBold">{formatOptionalNumber(points)}</AppText>
          {` / ${maxPoints}`}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.track, { backgroundColor: color, width: `${percent}%` }]} />
      </View>
    </View>
  );
}

interface ScoreBreakdownProps {
  session: DoneSession;
  /** Leaves the satisfaction points blank. */
  isRatingPending?: boolean;
}

export function ScoreBreakdown({ session, isRatingPending }: ScoreBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fill } = useWeekdayColors(getWeekday(session.date));
  return (
    <View style={styles.breakdown}>
      <PointsBar
        label={t('assessment.time')}
        points={computeTimePoints(session)}
        maxPoints={MAX_TIME_POINTS}
        color={fill}
      />
      <PointsBar
        label={t('assessment.satisfaction')}
        points={isRatingPending ? null : computeSatisfactionPoints(session)}
        maxPoints={MAX_SATISFACTION_POINTS}
        color={fill}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  breakdown: { gap: spacing.md },
  bar: { gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  track: { backgroundColor: colors.inset, borderRadius: radius.pill, height: spacing.sm },
}));
