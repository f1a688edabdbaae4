import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { EmptyState } from '../../components/common/EmptyState';
import { Footer } from '../../components/common/Footer';
import { InlineNote } from '../../components/common/InlineNote';
import { SortableList } from '../../components/common/SortableList';
import { DaySessionRow, type SessionAction } from '../../components/day/DaySessionRow';
import { ProjectedSessions, SkippedSessions } from '../../components/day/UncountedSessions';
import { PendingStamp } from '../../components/stamps/Stamp';
import { getDay } from '../../domain/dayRecords';
import { useShare } from '../../hooks/useShare';
import { formatDate } from '../../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectProjectedSessions } from '../../store/selectors';
import { sessionSkipped, sessionsReordered, sessionUnskipped } from '../../store/studySlice';
import type { Session } from '../../types/entities';
import type { DateKey } from '../../utils/dates';
import type { DayStep } from './DayStep';

interface DaySessionListProps {
  date: DateKey;
  today: DateKey;
  /** The unskipped sessions of `date`. */
  sessions: Session[];
  onOpenStep: (step: DayStep) => void;
}

export function DaySessionList({
  date,
  today,
  sessions,
  onOpenStep,
}: DaySessionListProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const storedSessions = useAppSelector((state) => getDay(state.study, date).sessions);
  const projectedSessions = useAppSelector((state) => selectProjectedSessions(state, date));
  const { shareSession, shareDay, shareError } = useShare();
  const [expandedId, setExpandedId] = useState<string | null>(null);

  function runAction(action: SessionAction, session: Session): void {
    setExpandedId(null);
    if (action === 'skip') dispatch(sessionSkipped(session));
    else onOpenStep({ name: action, session });
  }

  const listFooter =
    storedSessions.length + projectedSessions.length === 0 ? (
      <EmptyState
        illustration={<PendingStamp size={72} icon="calendar-clear-outline" />}
        title={t('day.emptyTitle')}
        body={t(date < today ? 'day.emptyPastBody' : 'day.emptyBody')}
      />
    ) : (
      <>
        <ProjectedSessions
          sessions={projectedSessions}
          today={today}
          onAction={(session) => runAction('record', session)}
        />
        <SkippedSessions
          sessions={storedSessions.filter((session) => session.status === 'skipped')}
          today={today}
          onAction={(session) => dispatch(sessionUnskipped(session))}
        />
      </>
    );

  return (
    <>
      <SortableList
        items={sessions}
        expandedId={expandedId}
        onReorder={(orderedIds) => dispatch(sessionsReordered({ date, orderedIds }))}
        renderItem={(session, sortHandle) => (
          <DaySessionRow
            session={session}
            today={today}
            isExpanded={session.id === expandedId}
            sortHandle={sortHandle}
            onToggle={() => setExpandedId(session.id === expandedId ? null : session.id)}
            onShare={() => shareSession(session)}
            onAction={(action) => runAction(action, session)}
          />
        )}
        footer={listFooter}
      />
      <Footer>
        {shareError !== null && <InlineNote message={shareError} />}
        <ButtonRow>
          <Button
            label={t('day.addSession')}
            icon="add"
            variant={sessions.length > 0 ? 'secondary' : 'primary'}
            onPress={() => onOpenStep({ name: 'add' })}
          />
          {sessions.length > 0 && (
            <Button
              label={t('sharing.day')}
              accessibilityLabel={`${t('sharing.day')}, ${formatDate(t, date, { format: 'medium', today })}`}
              icon="share-social-outline"
              onPress={() => shareDay(date, sessions)}
            />
          )}
        </ButtonRow>
      </Footer>
    </>
  );
}
