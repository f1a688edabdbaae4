import sortBy from 'lodash/sortBy';
import { LOOKAHEAD_DAYS } from '../constants/limits';
import type { Session, Subject, Template } from '../types/entities';
import type { DayRecord, SessionDetails, StudyState } from '../types/state';
import {
  addDays,
  type DateKey,
  getWeekday,
  listDates,
  toDateKey,
  type Weekday,
} from '../utils/dates';
import { appendSession, getDay, updateDay } from './dayRecords';
import { createSession } from './session';
import { getSubjectName } from './subjects';

/** Returns the templates of `weekday`, active or not, in that weekday's order. */
export function listWeekdayTemplates(templates: Template[], weekday: Weekday): Template[] {
  return sortBy(
    templates.filter((template) => template.weekdays.includes(weekday)),
    (template) => template.sortIndexByWeekday[weekday],
  );
}

export function isScheduledOn(
  template: Pick<Template, 'active' | 'weekdays'>,
  date: DateKey,
): boolean {
  return template.active && template.weekdays.includes(getWeekday(date));
}

export function precedesTemplate(date: DateKey, template: Template): boolean {
  return date < toDateKey(template.createdAt);
}

export function findTemplateSession(day: DayRecord, templateId: string): Session | undefined {
  return day.sessions.find((session) => session.templateId === templateId);
}

export function getSessionDetails(subjects: Subject[], template: Template): SessionDetails {
  const { label, targetMin, startTime } = template;
  return { subjectName: getSubjectName(subjects, template), label, targetMin, startTime };
}

export function getTemplateSessionId(date: DateKey, templateId: string): string {
  return `${date}:${templateId}`;
}

export function createTemplateSession(
  subjects: Subject[],
  template: Template,
  date: DateKey,
): Session {
  return createSession({
    id: getTemplateSessionId(date, template.id),
    date,
    templateId: template.id,
    ...getSessionDetails(subjects, template),
    sortIndex: 0,
    updatedAt: template.updatedAt,
  });
}

function listTemplatesWithoutSession(study: StudyState, date: DateKey): Template[] {
  const day = getDay(study, date);
  return listWeekdayTemplates(study.templates, getWeekday(date)).filter(
    (template) => template.active && !findTemplateSession(day, template.id),
  );
}

function generateDate(study: StudyState, date: DateKey): StudyState {
  const sessions = listTemplatesWithoutSession(study, date).map((template) =>
    createTemplateSession(study.subjects, template, date),
  );
  return updateDay(study, date, (day) => sessions.reduce(appendSession, day));
}

/** Returns the dates from `today` to today + LOOKAHEAD_DAYS. */
export function listLookaheadDates(today: DateKey): DateKey[] {
  return listDates(today, addDays(today, LOOKAHEAD_DAYS));
}

/** Generates the sessions of every date after `generatedThrough`, up to today + LOOKAHEAD_DAYS. */
export function generateDueSessions(study: StudyState, today: DateKey): StudyState {
  const firstDate = study.generatedThrough === null ? today : addDays(study.generatedThrough, 1);
  const lastDate = addDays(today, LOOKAHEAD_DAYS);
  if (firstDate > lastDate) return study;
  const generated = listDates(firstDate, lastDate).reduce(generateDate, study);
  return { ...generated, generatedThrough: lastDate };
}

/** Generates the sessions of an opened `date`. Dates up to `generatedThrough` stay unchanged. */
export function generateOpenedDate(study: StudyState, date: DateKey): StudyState {
  if (study.generatedThrough === null || date <= study.generatedThrough) return study;
  return generateDate(study, date);
}

/** Returns unstored sessions for the templates that were created after the past `date`. */
export function listProjectedSessions(study: StudyState, date: DateKey, today: DateKey): Session[] {
  if (date >= today) return [];
  return listTemplatesWithoutSession(study, date)
    .filter((template) => precedesTemplate(date, template))
    .map((template) => createTemplateSession(study.subjects, template, date));
}
