import type { SessionEdit, SessionKey, SessionResult, StudyState } from '../types/state';
import { toDateKey } from '../utils/dates';
import {
  appendSession,
  findSession,
  isDayFull,
  omitSession,
  updateDay,
  updateSession,
} from './dayRecords';
import { findTemplate } from './schedule';
import { completeSession, hasRecordedTime, resetSession } from './session';
import { isScheduledOn, listProjectedSessions, precedesTemplate } from './sessionGeneration';
import { syncTemplateSessions } from './templateSync';

/** Stores the projected session `key`, if there is one and its date is not full. */
function storeProjectedSession(study: StudyState, key: SessionKey, now: number): StudyState {
  const projectedSessions = listProjectedSessions(study, key.date, toDateKey(now));
  const session = projectedSessions.find(({ id }) => id === key.id);
  if (!session) return study;
  return updateDay(study, key.date, (day) => (isDayFull(day) ? day : appendSession(day, session)));
}

/** Ignores a result of 0 seconds, a skipped session, and a pending session on a future date. */
export function saveResult(
  study: StudyState,
  edit: SessionEdit & { result: SessionResult },
): StudyState {
  const { result, now } = edit;
  if (result.actualSec === 0) return study;
  return updateSession(storeProjectedSession(study, edit, now), edit, (session) => {
    const isDue = session.status === 'pending' && session.date <= toDateKey(now);
    return isDue || hasRecordedTime(session) ? completeSession(session, result) : session;
  });
}

/**
 * Discards a run or a result. The session becomes pending and follows its template again, or
 * becomes projected again if its date precedes the template.
 */
export function clearRecordedTime(study: StudyState, edit: SessionEdit): StudyState {
  const session = findSession(study, edit);
  if (!session || !hasRecordedTime(session)) return study;

  const today = toDateKey(edit.now);
  const template = findTemplate(study, session.templateId);
  if (template && precedesTemplate(edit.date, template)) return omitSession(study, edit);
  const cleared = updateSession(study, edit, resetSession);
  return template && isScheduledOn(template, edit.date)
    ? syncTemplateSessions(cleared, template, today)
    : cleared;
}
