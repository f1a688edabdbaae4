import type { TFunction } from 'i18next';
import { formatSessionName } from '../../domain/session';
import { formatDate, formatTimeProgress } from '../../i18n/formatters';
import type { Session } from '../../types/entities';
import type { DateKey } from '../../utils/dates';

export function formatStatus(t: TFunction, session: Session, today: DateKey): string {
  switch (session.status) {
    case 'done':
      return t(session.rated ? 'session.completed' : 'session.unrated');
    case 'running':
      return t(session.pausedAt === null ? 'session.running' : 'session.paused');
    case 'pending':
      return t(session.date < today ? 'session.overdue' : 'session.pending');
    case 'skipped':
      return t('session.skipped');
  }
}

/** Returns "24 / 30 min" for a done session, and the target for any other. */
export function formatSessionTime(t: TFunction, session: Session): string {
  if (session.status === 'done') return formatTimeProgress(t, session);
  return t('units.minutes', { minutes: session.targetMin });
}

export function describeScore(t: TFunction, score: number | null): string {
  return score === null ? t('session.noScore') : t('session.score', { score });
}

/** Returns the accessibility label of a session row or stamp. */
export function describeSession(
  t: TFunction,
  session: Session,
  { today, includesDate }: { today: DateKey; includesDate?: boolean },
): string {
  return [
    formatSessionName(session),
    includesDate && formatDate(t, session.date, { format: 'medium', today }),
    formatStatus(t, session, today),
    session.status === 'pending' && session.startTime,
    formatSessionTime(t, session),
    session.emoticon !== null && t(`emoticons.${session.emoticon}`),
    session.score !== null && describeScore(t, session.score),
  ]
    .filter(Boolean)
    .join(', ');
}
