import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { StampIllustration } from '../../components/stamps/StampIllustration';
import { formatDate } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectNextSessionDate, selectStreaks, selectToday } from '../../store/selectors';

/** `children` are the action buttons. */
export function TodayEmptyState({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const nextDate = useAppSelector(selectNextSessionDate);
  const hasDoneSession = useAppSelector((state) => selectStreaks(state).best > 0);
  const body =
    nextDate === undefined
      ? t(hasDoneSession ? 'today.emptyBodyWithHistory' : 'today.emptyBody')
      : t('today.nextSession', { date: formatDate(t, nextDate, { format: 'long', today }) });
  return (
    <EmptyState illustration={<StampIllustration />} title={t('today.emptyTitle')} body={body}>
      {children}
    </EmptyState>
  );
}
