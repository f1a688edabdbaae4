import isEqual from 'lodash/isEqual';
import { OVERRIDABLE_FIELDS, type Session, type Template } from '../types/entities';
import type { DayRecord, StudyState } from '../types/state';
import { type DateKey, getWeekday, listDates } from '../utils/dates';
import { hasOverride, removeOrphanedOverrides } from './dayOverrides';
import { appendSession, listStoredDatesFrom, sortSessions, updateDay } from './dayRecords';
import { hasRecordedTime } from './session';
import {
  createTemplateSession,
  findTemplateSession,
  isScheduledOn,
  listWeekdayTemplates,
} from './sessionGeneration';

/** Applies `update` to every generated or stored date from `today` on. */
function updateUpcomingDays(
  study: StudyState,
  today: DateKey,
  update: (day: DayRecord, date: DateKey) => DayRecord,
): StudyState {
  const generatedDates = listDates(today, study.generatedThrough ?? today);
  const dates = new Set([...generatedDates, ...listStoredDatesFrom(study, today)]);
  return [...dates].reduce(
    (result, date) => updateDay(result, date, (day) => update(day, date)),
    study,
  );
}

/** Replaces `session` with `replacement`, or removes it if `replacement` is null. */
function replaceSession(day: DayRecord, session: Session, replacement: Session | null): DayRecord {
  const sessions = day.sessions
    .map((candidate) => (candidate === session ? replacement : candidate))
    .filter((candidate) => candidate !== null);
  return removeOrphanedOverrides({ ...day, sessions });
}

/** Copies the details of `source` to `session`, except the fields edited for this date. */
function copyUneditedDetails(day: DayRecord, session: Session, source: Session): Session {
  const updated = {
    ...session,
    subjectName: source.subjectName,
    startTime: source.startTime,
    label: hasOverride(day, session, 'label') ? session.label : source.label,
    targetMin: hasOverride(day, session, 'targetMin') ? session.targetMin : source.targetMin,
  };
  return isEqual(updated, session) ? session : { ...updated, updatedAt: source.updatedAt };
}

/** Adds, updates and removes the unstarted sessions of `template` from `today` on. */
export function syncTemplateSessions(
  study: StudyState,
  template: Template,
  today: DateKey,
): StudyState {
  return updateUpcomingDays(study, today, (day, date) => {
    const session = findTemplateSession(day, template.id);
    const source = createTemplateSession(study.subjects, template, date);
    if (!session) return isScheduledOn(template, date) ? appendSession(day, source) : day;
    if (hasRecordedTime(session)) return day;

    const isEdited = OVERRIDABLE_FIELDS.some((field) => hasOverride(day, session, field));
    const isKept = isScheduledOn(template, date) || isEdited || session.status === 'skipped';
    return replaceSession(day, session, isKept ? copyUneditedDetails(day, session, source) : null);
  });
}

/** Puts unstarted sessions in template order from `today` on, unless their date has its own order. */
export function syncTemplateOrder(study: StudyState, today: DateKey): StudyState {
  return updateUpcomingDays(study, today, (day, date) => {
    const orderedIds = listWeekdayTemplates(study.templates, getWeekday(date))
      .flatMap((template) => findTemplateSession(day, template.id) ?? [])
      .filter((session) => !hasRecordedTime(session) && !hasOverride(day, session, 'order'))
      .map((session) => session.id);
    return sortSessions(day, orderedIds);
  });
}

/** Removes the unstarted sessions of `templateId` from `today` on. `keptSessions` become one-offs. */
export function detachTemplateSessions(
  study: StudyState,
  options: { templateId: string; keptSessions: Session[]; oneOffIdSuffix: string; today: DateKey },
): StudyState {
  return updateUpcomingDays(study, options.today, (day, date) => {
    const session = findTemplateSession(day, options.templateId);
    if (!session || hasRecordedTime(session)) return day;
    const id = `${date}:${options.oneOffIdSuffix}`;
    const oneOffSession = { ...session, id, templateId: null, isOneOff: true };
    const isKept = options.keptSessions.includes(session);
    return replaceSession(day, session, isKept ? oneOffSession : null);
  });
}
