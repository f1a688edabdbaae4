import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TrendPoint } from '../../domain/statistics';
import { formatDate, formatDateRange } from '../../i18n/formatters';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { TREND_RANGES, type TrendRange } from '../../types/entities';
import { addDays, type DateKey } from '../../utils/dates';
import { joinWithDot } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { SegmentedControl } from '../common/SegmentedControl';
import { describeScore } from '../session/sessionLabels';
import { TrendChart } from './TrendChart';

interface TrendCardProps {
  points: TrendPoint[];
  today: DateKey;
  range: TrendRange;
  onChangeRange: (range: TrendRange) => void;
}

export function TrendCard({ points, today, range, onChangeRange }: TrendCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState<DateKey | null>(null);
  const selected = points.find((point) => point.date === selectedDate);
  const firstDate = addDays(today, 1 - range);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {t('statistics.dailyScore')}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {formatDateRange(t, firstDate, today)}
        </AppText>
      </View>
      <SegmentedControl
        accessibilityLabel={t('statistics.dailyScore')}
        options={TREND_RANGES.map((value) => ({ value, label: t('units.days', { count: value }) }))}
        value={range}
        onChange={onChangeRange}
      />
      <TrendChart
        points={points}
        today={today}
        selectedDate={selected?.date ?? null}
        onPressDate={(date) => setSelectedDate(date === selectedDate ? null : date)}
      />
      {/* The arrows are full-size touch targets for bars that are narrower than a finger. */}
      {selected && (
        <View style={styles.selection}>
          <IconButton
            icon="chevron-back"
            variant="link"
            accessibilityLabel={t('statistics.previousDay')}
            isDisabled={selected.date === firstDate}
            onPress={() => setSelectedDate(addDays(selected.date, -1))}
          />
          <AppText variant="smallBold" isCentered style={styles.selectionText}>
            {joinWithDot([
              formatDate(t, selected.date, { format: 'short', today }),
              describeScore(t, selected.score),
            ])}
          </AppText>
          <IconButton
            icon="chevron-forward"
            variant="link"
            accessibilityLabel={t('statistics.nextDay')}
            isDisabled={selected.date === today}
            onPress={() => setSelectedDate(addDays(selected.date, 1))}
          />
        </View>
      )}
      {points.every((point) => !point.score) && (
        <AppText variant="small" color="textSecondary" isCentered>
          {t('statistics.emptyChart')}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md, padding: spacing.lg },
  header: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  selection: {
    alignItems: 'center',
    backgroundColor: colors.inset,
    borderRadius: radius.control,
    flexDirection: 'row',
  },
  selectionText: { flex: 1 },
}));
