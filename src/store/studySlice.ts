import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import {
  addOneOffSession,
  deleteOneOffSession,
  editSession,
  reorderSessions,
  skipSession,
  unskipSession,
} from '../domain/dayEdits';
import { findSession, updateSession } from '../domain/dayRecords';
import { INITIAL_STATE } from '../domain/initialState';
import { deleteTemplate, reorderTemplates, saveTemplate } from '../domain/schedule';
import { getSessionKey } from '../domain/session';
import { generateDueSessions, generateOpenedDate } from '../domain/sessionGeneration';
import { clearRecordedTime, saveResult } from '../domain/sessionResults';
import { canStartTimer, isRunCapped, pauseTimer, startTimer } from '../domain/timer';
import type {
  DetailsEdit,
  SessionDetails,
  SessionEdit,
  SessionKey,
  SessionResult,
  StudyState,
  TemplateDetails,
} from '../types/state';
import { type DateKey, toDateKey, type Weekday } from '../utils/dates';
import { createId } from './createId';
import { listOpenRuns } from './openRuns';
import { addTimestamp, clockSynced, stateReplaced } from './sharedActions';

function prepareSessionEdit(key: SessionKey): { payload: SessionEdit } {
  return addTimestamp(getSessionKey(key));
}

function prepareDetailsEdit(key: SessionKey, details: SessionDetails): { payload: DetailsEdit } {
  return addTimestamp({ ...getSessionKey(key), details, subjectId: createId() });
}

export const timerStarted = createAction('study/timerStarted', prepareSessionEdit);
export const timerPaused = createAction('study/timerPaused', prepareSessionEdit);
export const recordedTimeCleared = createAction('study/recordedTimeCleared', prepareSessionEdit);
export const resultSaved = createAction(
  'study/resultSaved',
  (key: SessionKey, { actualSec, emoticon }: SessionResult) =>
    addTimestamp({ ...getSessionKey(key), result: { actualSec, emoticon } }),
);

export const dateOpened = createAction<DateKey>('study/dateOpened');
export const sessionAdded = createAction('study/sessionAdded', prepareDetailsEdit);
export const sessionEdited = createAction('study/sessionEdited', prepareDetailsEdit);
export const sessionSkipped = createAction('study/sessionSkipped', prepareSessionEdit);
export const sessionUnskipped = createAction('study/sessionUnskipped', prepareSessionEdit);
export const sessionDeleted = createAction('study/sessionDeleted', prepareSessionEdit);
export const sessionsReordered = createAction<{ date: DateKey; orderedIds: string[] }>(
  'study/sessionsReordered',
);

export const templateSaved = createAction('study/templateSaved', (details: TemplateDetails) =>
  addTimestamp({ details, subjectId: createId() }),
);
export const templateDeleted = createAction(
  'study/templateDeleted',
  (options: { templateId: string; keepsUpcoming: boolean }) =>
    addTimestamp({ ...options, oneOffIdSuffix: createId() }),
);
export const templatesReordered = createAction(
  'study/templatesReordered',
  addTimestamp<{ weekday: Weekday; orderedIds: string[] }>,
);

function pauseRuns(study: StudyState, runs: SessionKey[], now: number): StudyState {
  return runs.reduce(
    (result, run) => updateSession(result, { ...run, now }, (session) => pauseTimer(session, now)),
    study,
  );
}

/** Starts one run and pauses every other, so that at most one is active. */
function startExclusiveRun(study: StudyState, edit: SessionEdit): StudyState {
  const target = findSession(study, edit);
  if (!target || !canStartTimer(target)) return study;
  const paused = pauseRuns(study, listOpenRuns(study.months), edit.now);
  return updateSession(paused, edit, (session) => startTimer(session, edit.now));
}

function applyClock(study: StudyState, now: number): StudyState {
  const cappedRuns = listOpenRuns(study.months).filter((run) => isRunCapped(run, now));
  const paused = pauseRuns(study, cappedRuns, now);
  return study.templates.length === 0 ? paused : generateDueSessions(paused, toDateKey(now));
}

/** A plain reducer: the domain functions return new state, so Immer drafts would only add cost. */
export function studyReducer(study = INITIAL_STATE.study, action: UnknownAction): StudyState {
  if (stateReplaced.match(action)) return action.payload.study;
  if (clockSynced.match(action)) return applyClock(study, action.payload.now);

  if (timerStarted.match(action)) return startExclusiveRun(study, action.payload);
  if (timerPaused.match(action)) return pauseRuns(study, [action.payload], action.payload.now);
  if (recordedTimeCleared.match(action)) return clearRecordedTime(study, action.payload);
  if (resultSaved.match(action)) return saveResult(study, action.payload);

  if (dateOpened.match(action)) return generateOpenedDate(study, action.payload);
  if (sessionAdded.match(action)) return addOneOffSession(study, action.payload);
  if (sessionEdited.match(action)) return editSession(study, action.payload);
  if (sessionSkipped.match(action)) return skipSession(study, action.payload);
  if (sessionUnskipped.match(action)) return unskipSession(study, action.payload);
  if (sessionDeleted.match(action)) return deleteOneOffSession(study, action.payload);
  if (sessionsReordered.match(action)) return reorderSessions(study, action.payload);

  if (templateSaved.match(action)) return saveTemplate(study, action.payload);
  if (templateDeleted.match(action)) return deleteTemplate(study, action.payload);
  if (templatesReordered.match(action)) return reorderTemplates(study, action.payload);
  return study;
}
