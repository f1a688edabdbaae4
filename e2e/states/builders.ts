import { mapDays } from '../../dev/fixtures/buildStudy';
import { createHistoryFixture } from '../../dev/fixtures/createHistoryFixture';
import { INITIAL_STATE } from '../../src/domain/initialState';
import { completeSession } from '../../src/domain/session';
import { generateDueSessions } from '../../src/domain/sessionGeneration';
import { NOW, TODAY } from '../support/AppDriver';

export const MINUTE_MS = 60_000;

export function buildEmptyState() {
  return INITIAL_STATE;
}

export function buildTenSessionsPerDay() {
  return createHistoryFixture({ now: NOW, dayCount: 400, seed: 1 });
}

export function mapTodaySessions(demo, update) {
  const study = mapDays(demo.study, (day) =>
    day.sessions[0].date === TODAY ? { ...day, sessions: day.sessions.map(update) } : day,
  );
  return { ...demo, study };
}

export function buildUnratedFirstSession(demo) {
  return mapTodaySessions(demo, (session, index) =>
    index === 0 ? completeSession(session, { actualSec: 1800, emoticon: null }) : session,
  );
}

/** The demo timetable as if it had been created today. */
export function buildNewTimetable(demo) {
  const templates = demo.study.templates.map((template) => ({ ...template, createdAt: NOW }));
  const study = { ...demo.study, templates, months: {}, generatedThrough: null };
  return { ...demo, study: generateDueSessions(study, TODAY) };
}

/** Returns a function that runs `steps` in order. A string is the translation key of a button. */
export function chainSteps(...steps) {
  return async (app, demo) => {
    for (const step of steps) {
      await (typeof step === 'string' ? app.pressButton(app.t(step)) : step(app, demo));
    }
  };
}

export const openTab = (name) => (app) => app.openTab(name);
export const openDate = (date) => (app) => app.openDate(date);
export const pressRow = (testId, index) => (app) => app.pressRow(testId, index);
export const chooseOption = (key, options?) => (app) => app.chooseOption(app.t(key, options));
export const fillField = (key, text) => (app) => app.fillField(app.t(key), text);
export const dragSecondRow = (testId) => (app) =>
  app.startDrag(app.page.getByTestId(testId).nth(1), app.page.getByTestId(testId).first());
