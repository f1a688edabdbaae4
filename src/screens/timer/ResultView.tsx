import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { Card } from '../../components/common/Card';
import { InlineNote } from '../../components/common/InlineNote';
import { HeaderTextButton } from '../../components/common/ScreenHeader';
import { ScrollArea } from '../../components/common/ScrollArea';
import { ScoreBreakdown } from '../../components/result/ScoreBreakdown';
import { describeSession, formatStatus } from '../../components/session/sessionLabels';
import { MessagePreview } from '../../components/sharing/MessagePreview';
import { ShareSessionButton } from '../../components/sharing/ShareSessionButton';
import { SessionStamp } from '../../components/stamps/SessionStamp';
import { SessionHeading } from '../../components/timer/SessionHeading';
import { formatSessionShareText } from '../../domain/shareText';
import { useShare } from '../../hooks/useShare';
import { formatDate, formatTimeProgress } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import type { DoneSession } from '../../types/entities';
import { getWeekday } from '../../utils/dates';
import { joinWithDot } from '../../utils/text';
import { ScreenLayout } from '../common/ScreenLayout';
import type { TimerSheetName } from './TimerSheet';

const STAMP_SIZE = 168;

interface ResultViewProps {
  session: DoneSession;
  onOpenSheet: (name: TimerSheetName) => void;
  onBack: () => void;
}

export function ResultView({ session, onOpenSheet, onBack }: ResultViewProps): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const { shareSession, shareError } = useShare();
  const footer = (
    <>
      {shareError !== null && <InlineNote message={shareError} />}
      <ButtonRow>
        <Button
          label={t(session.rated ? 'result.correct' : 'result.rate')}
          icon={session.rated ? 'create-outline' : 'happy-outline'}
          variant="secondary"
          onPress={() => onOpenSheet('record')}
        />
        <ShareSessionButton
          session={session}
          variant="primary"
          onPress={() => shareSession(session)}
        />
      </ButtonRow>
    </>
  );
  return (
    <ScreenLayout
      title={t('result.title')}
      subtitle={formatDate(t, session.date, { format: 'short', today })}
      onBack={onBack}
      actions={
        <HeaderTextButton
          label={t('result.clear')}
          variant="plain"
          onPress={() => onOpenSheet('clearRecord')}
        />
      }
      footer={footer}
    >
      <ScrollArea contentContainerStyle={styles.content}>
        <View accessible aria-label={describeSession(t, session, { today })} style={styles.summary}>
          <SessionStamp session={session} size={STAMP_SIZE} />
          <SessionHeading session={session} />
          <Badge
            hue={getWeekday(session.date)}
            label={joinWithDot([formatStatus(t, session, today), formatTimeProgress(t, session)])}
          />
        </View>
        <Card style={styles.card}>
          <ScoreBreakdown session={session} />
          {!session.rated && <InlineNote tone="info" message={t('result.unratedNote')} />}
          <MessagePreview message={formatSessionShareText(t, session, today)} />
        </Card>
      </ScrollArea>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, justifyContent: 'center' },
  summary: { alignItems: 'center', gap: spacing.md },
  card: { gap: spacing.lg, padding: spacing.lg },
});
