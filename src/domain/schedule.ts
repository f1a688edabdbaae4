import { MAX_SESSIONS_PER_DAY } from '../constants/limits';
import type { Session, Template } from '../types/entities';
import type { StudyState, TemplateDetails } from '../types/state';
import { type DateKey, toDateKey, type Weekday, WEEKDAYS } from '../utils/dates';
import { getDay, isDayFull, listStoredDatesFrom } from './dayRecords';
import {
  findTemplateSession,
  generateDueSessions,
  isScheduledOn,
  listLookaheadDates,
  listWeekdayTemplates,
} from './sessionGeneration';
import { findOrAddSubject, getSubjectName, removeSubjectIfUnused } from './subjects';
import { detachTemplateSessions, syncTemplateOrder, syncTemplateSessions } from './templateSync';

function setWeekdayOrder(
  templates: Template[],
  weekday: Weekday,
  orderedIds: string[],
): Template[] {
  return templates.map((template) => {
    const sortIndex = orderedIds.indexOf(template.id);
    if (sortIndex === -1) return template;
    const sortIndexByWeekday = { ...template.sortIndexByWeekday, [weekday]: sortIndex };
    return { ...template, sortIndexByWeekday };
  });
}

/** Orders template `id` before the first template of `weekday` that starts later, or else last. */
function insertByStartTime(
  templates: Template[],
  weekday: Weekday,
  { id, startTime }: Template,
): Template[] {
  const siblings = listWeekdayTemplates(templates, weekday).filter((other) => other.id !== id);
  const laterIndex = siblings.findIndex(
    (other) => startTime !== null && other.startTime !== null && other.startTime > startTime,
  );
  const orderedIds = siblings.map((other) => other.id);
  orderedIds.splice(laterIndex === -1 ? siblings.length : laterIndex, 0, id);
  return setWeekdayOrder(templates, weekday, orderedIds);
}

function omitTemplate(study: StudyState, templateId: string): StudyState {
  return { ...study, templates: study.templates.filter(({ id }) => id !== templateId) };
}

export function findTemplate(study: StudyState, templateId: string | null): Template | undefined {
  return study.templates.find(({ id }) => id === templateId);
}

/** Returns a weekday on which saving `details` would exceed MAX_SESSIONS_PER_DAY templates. */
export function findFullWeekday(study: StudyState, details: TemplateDetails): Weekday | undefined {
  const { templates } = omitTemplate(study, details.id);
  return details.weekdays.find(
    (weekday) => listWeekdayTemplates(templates, weekday).length >= MAX_SESSIONS_PER_DAY,
  );
}

/** Returns a date on which saving `details` would exceed MAX_SESSIONS_PER_DAY sessions. */
export function findFullDate(
  study: StudyState,
  details: TemplateDetails,
  today: DateKey,
): DateKey | undefined {
  return listStoredDatesFrom(study, today).find((date) => {
    const day = getDay(study, date);
    return isDayFull(day) && isScheduledOn(details, date) && !findTemplateSession(day, details.id);
  });
}

/** Creates or updates the template `details.id`, and applies it to sessions from today on. */
export function saveTemplate(
  previousStudy: StudyState,
  { details, subjectId, now }: { details: TemplateDetails; subjectId: string; now: number },
): StudyState {
  const today = toDateKey(now);
  const previous = findTemplate(previousStudy, details.id);
  const study = omitTemplate(generateDueSessions(previousStudy, today), details.id);

  const { subjectName, ...fields } = details;
  const { subjects, subject } = findOrAddSubject(study, {
    candidate: { id: subjectId, name: subjectName, createdAt: now },
    replacedName: previous && getSubjectName(study.subjects, previous),
  });
  const template: Template = {
    ...fields,
    subjectId: subject.id,
    weekdays: WEEKDAYS.filter((weekday) => details.weekdays.includes(weekday)),
    sortIndexByWeekday: previous?.sortIndexByWeekday ?? {},
    createdAt: previous?.createdAt ?? now,
    updatedAt: now,
  };
  let templates = [...study.templates, template];
  for (const weekday of template.weekdays) {
    if (previous?.weekdays.includes(weekday)) continue;
    templates = insertByStartTime(templates, weekday, template);
  }
  const synced = syncTemplateSessions({ ...study, subjects, templates }, template, today);
  return syncTemplateOrder(synced, today);
}

export function reorderTemplates(
  previousStudy: StudyState,
  { weekday, orderedIds, now }: { weekday: Weekday; orderedIds: string[]; now: number },
): StudyState {
  const today = toDateKey(now);
  const study = generateDueSessions(previousStudy, today);
  const templates = setWeekdayOrder(study.templates, weekday, orderedIds);
  return syncTemplateOrder({ ...study, templates }, today);
}

/** Returns the pending sessions of `templateId` from `today` to today + LOOKAHEAD_DAYS. */
export function listUpcomingSessions(
  study: StudyState,
  templateId: string,
  today: DateKey,
): Session[] {
  return listLookaheadDates(today)
    .flatMap((date) => findTemplateSession(getDay(study, date), templateId) ?? [])
    .filter((session) => session.status === 'pending');
}

/** With `keepsUpcoming`, the result of `listUpcomingSessions` stays as one-off sessions. */
export function deleteTemplate(
  previousStudy: StudyState,
  options: { templateId: string; keepsUpcoming: boolean; oneOffIdSuffix: string; now: number },
): StudyState {
  const { templateId, keepsUpcoming, oneOffIdSuffix, now } = options;
  const template = findTemplate(previousStudy, templateId);
  if (!template) return previousStudy;

  const today = toDateKey(now);
  const study = omitTemplate(generateDueSessions(previousStudy, today), templateId);
  const keptSessions = keepsUpcoming ? listUpcomingSessions(study, templateId, today) : [];
  const detached = detachTemplateSessions(study, {
    templateId,
    keptSessions,
    oneOffIdSuffix,
    today,
  });
  const subjects = removeSubjectIfUnused(detached, getSubjectName(study.subjects, template));
  return { ...detached, subjects };
}
