import { completeSession, createSession } from '../../src/domain/session';
import { i18n } from '../../src/i18n';
import { toTimestamp } from '../../src/utils/dates';

export const LAST_MONDAY = '2027-03-22';
export const YESTERDAY = '2027-03-23';
/** A Wednesday. */
export const TODAY = '2027-03-24';
export const TOMORROW = '2027-03-25';
export const NEXT_MONDAY = '2027-03-29';
export const NEXT_WEDNESDAY = '2027-03-31';
export const NOW = toTimestamp(TODAY, '17:00');
export const MINUTE_MS = 60_000;

export const english = i18n.getFixedT('en');
export const korean = i18n.getFixedT('ko');

export function buildDetails(overrides = {}) {
  return { subjectName: 'Math', label: 'Lecture 1', targetMin: 30, startTime: null, ...overrides };
}

/** Math, Lecture 1, 30 minutes, on Monday and Wednesday. */
export function buildTemplate(overrides = {}) {
  return { id: 'math', ...buildDetails(), weekdays: [1, 3], active: true, ...overrides };
}

export function buildEnglishTemplate(overrides = {}) {
  return buildTemplate({
    id: 'english',
    subjectName: 'English',
    label: 'Vocabulary',
    ...overrides,
  });
}

export function buildSession(overrides = {}) {
  const identity = { id: 'session', date: TODAY, templateId: null, sortIndex: 0, updatedAt: NOW };
  return createSession({ ...identity, ...buildDetails(), ...overrides });
}

/** Scores 86 by default. */
export function buildDoneSession({ actualSec = 1440, emoticon = 'happy', ...overrides } = {}) {
  return completeSession(buildSession(overrides), { actualSec, emoticon });
}

export function getTemplateSessionKey(date, templateId = 'math') {
  return { date, id: `${date}:${templateId}` };
}
