import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Footer } from '../../components/common/Footer';
import { InlineNote } from '../../components/common/InlineNote';
import { ScrollArea } from '../../components/common/ScrollArea';
import { MessagePreview } from '../../components/sharing/MessagePreview';
import { StampGrid } from '../../components/stamps/StampGrid';
import { formatDayShareText } from '../../domain/shareText';
import { computeDayScore, summarizeDay } from '../../domain/statistics';
import { useShare } from '../../hooks/useShare';
import { spacing } from '../../theme/tokens';
import type { Session } from '../../types/entities';
import { type DateKey, getWeekday } from '../../utils/dates';

interface TodayStampsProps {
  today: DateKey;
  sessions: Session[];
  onPressSession: (session: Session) => void;
}

export function TodayStamps({ today, sessions, onPressSession }: TodayStampsProps): ReactElement {
  const { t } = useTranslation();
  const { shareDay, shareError } = useShare();
  const summary = summarizeDay(today, sessions);
  const score = computeDayScore(summary, today);
  return (
    <>
      <ScrollArea style={styles.scrollArea} contentContainerStyle={styles.content}>
        <StampGrid
          title={t('stamps.progress', { done: summary.doneCount, count: summary.sessionCount })}
          badge={
            score === null ? null : (
              <Badge hue={getWeekday(today)} label={t('stamps.dayScore', { score })} />
            )
          }
          sessions={sessions}
          today={today}
          onPressSession={onPressSession}
        />
        <Card style={styles.previewCard}>
          <MessagePreview message={formatDayShareText(t, { date: today, sessions }, today)} />
        </Card>
      </ScrollArea>
      <Footer>
        {shareError !== null && <InlineNote message={shareError} />}
        <Button
          label={t('sharing.today')}
          icon="share-social-outline"
          onPress={() => shareDay(today, sessions)}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  // The button follows the preview, and stays on screen once the content has to scroll.
  scrollArea: { flexGrow: 0 },
  content: { gap: spacing.md, paddingBottom: spacing.xs },
  previewCard: { padding: spacing.md },
});
