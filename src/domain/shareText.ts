import type { TFunction } from 'i18next';
import { formatDate } from '../i18n/formatters';
import type { Session } from '../types/entities';
import type { DateKey } from '../utils/dates';
import { joinWithDot } from '../utils/text';
import { EMOJI_BY_EMOTICON } from './score';
import { formatSessionName } from './session';
import { computeDayScore, summarizeDay } from './statistics';

/** The name is concatenated, not interpolated, so that i18next never parses the student's text. */
export function formatSessionShareText(t: TFunction, session: Session, today: DateKey): string {
  const name = formatSessionName(session);
  if (session.status !== 'done') {
    return `⏳ ${name} ${t(session.date < today ? 'shareText.notDone' : 'shareText.inProgress')}`;
  }
  const emoji = session.emoticon === null ? '' : `${EMOJI_BY_EMOTICON[session.emoticon]} `;
  return `✅ ${name} ${t('shareText.completed')} / ${emoji}${session.score}%`;
}

/** `sessions` are the unskipped sessions of `date`, in order. */
export function formatDayShareText(
  t: TFunction,
  { date, sessions }: { date: DateKey; sessions: Session[] },
  today: DateKey,
): string {
  const summary = summarizeDay(date, sessions);
  const score = computeDayScore(summary, today);
  const header = joinWithDot([
    `📚 ${formatDate(t, date, { format: 'share', today })}`,
    score === null ? null : t('shareText.dayScore', { score }),
    t('shareText.progress', { done: summary.doneCount, total: summary.sessionCount }),
  ]);
  const lines = sessions.map((session) => formatSessionShareText(t, session, today));
  return [header, ...lines].join('\n');
}
