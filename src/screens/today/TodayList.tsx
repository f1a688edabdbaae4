import { Fragment, type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollArea } from '../../components/common/ScrollArea';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SortableList } from '../../components/common/SortableList';
import type { SortHandleProps } from '../../components/common/SortableRow';
import { DaySummaryCard } from '../../components/session/DaySummaryCard';
import { SessionRow } from '../../components/session/SessionRow';
import { TodayListFooter } from '../../components/session/TodayListFooter';
import { summarizeDay } from '../../domain/statistics';
import { formatDate } from '../../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOpenRunsOfOtherDates, selectStreaks } from '../../store/selectors';
import { sessionsReordered } from '../../store/studySlice';
import type { Session } from '../../types/entities';
import type { DateKey } from '../../utils/dates';
import { TodayEmptyState } from './TodayEmptyState';

interface TodayListProps {
  today: DateKey;
  sessions: Session[];
  emptyActions: ReactElement;
  onOpen: (session: Session) => void;
  onStart: (session: Session) => void;
  onShare: (session: Session) => void;
  onEditDay: () => void;
}

export function TodayList({
  today,
  sessions,
  emptyActions,
  onOpen,
  onStart,
  onShare,
  onEditDay,
}: TodayListProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const streaks = useAppSelector(selectStreaks);
  const openRuns = useAppSelector(selectOpenRunsOfOtherDates);

  const renderSession = useCallback(
    (session: Session, sortHandle?: SortHandleProps) => (
      <SessionRow
        session={session}
        today={today}
        sortHandle={sortHandle}
        onOpen={() => onOpen(session)}
        onStart={() => onStart(session)}
        onShare={() => onShare(session)}
      />
    ),
    [onOpen, onShare, onStart, today],
  );

  const openRunSections = openRuns.map((run) => (
    <Fragment key={run.id}>
      <SectionHeader
        title={t('today.openRun', { date: formatDate(t, run.date, { format: 'medium', today }) })}
      />
      {renderSession(run)}
    </Fragment>
  ));

  if (sessions.length === 0) {
    return (
      <ScrollArea>
        {openRunSections}
        <TodayEmptyState>{emptyActions}</TodayEmptyState>
      </ScrollArea>
    );
  }

  const summary = summarizeDay(today, sessions);
  return (
    <SortableList
      items={sessions}
      renderItem={renderSession}
      onReorder={(orderedIds) => dispatch(sessionsReordered({ date: today, orderedIds }))}
      footer={<TodayListFooter summary={summary} onEditDay={onEditDay} />}
      header={
        <>
          <DaySummaryCard todaySummary={summary} streakDayCount={streaks.current} />
          {openRunSections}
          <SectionHeader
            title={t('today.sessions')}
            detail={sessions.length > 1 ? t('today.reorderHint') : undefined}
          />
        </>
      }
    />
  );
}
