import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { computeDayScore, summarizeDay } from '../../domain/statistics';
import { formatDate } from '../../i18n/formatters';
import { spacing } from '../../theme/tokens';
import type { Session } from '../../types/entities';
import { type DateKey, getWeekday } from '../../utils/dates';
import { Badge } from '../common/Badge';
import { scrollStyles } from '../common/ScrollArea';
import { StampGrid } from './StampGrid';

interface Day {
  date: DateKey;
  sessions: Session[];
}

interface GridProps {
  today: DateKey;
  onPressSession: (session: Session) => void;
}

const DayStamps = memo(function DayStamps({ date, ...gridProps }: Day & GridProps) {
  const { t } = useTranslation();
  const { sessions, today } = gridProps;
  const score = computeDayScore(summarizeDay(date, sessions), today);
  return (
    <View style={styles.day}>
      <StampGrid
        title={formatDate(t, date, { format: 'short', today })}
        badge={score === null ? null : <Badge hue={getWeekday(date)} label={String(score)} />}
        {...gridProps}
      />
    </View>
  );
});

export function MonthStamps({ days, ...gridProps }: { days: Day[] } & GridProps): ReactElement {
  return (
    <FlatList
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={({ item }) => <DayStamps {...item} {...gridProps} />}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={5}
      contentContainerStyle={scrollStyles.content}
    />
  );
}

const styles = StyleSheet.create({ day: { paddingBottom: spacing.sm } });
