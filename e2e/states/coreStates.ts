import { completeSession } from '../../src/domain/session';
import { pauseTimer } from '../../src/domain/timer';
import { NOW } from '../support/AppDriver';
import type { ScreenState } from '../support/variants';
import {
  buildEmptyState,
  buildNewTimetable,
  buildUnratedFirstSession,
  chainSteps,
  chooseOption,
  dragSecondRow,
  fillField,
  mapTodaySessions,
  MINUTE_MS,
  pressRow,
} from './builders';

const openRunningSession = pressRow('session-row', 2);
const finishRun = chainSteps(openRunningSession, 'timer.finish');
const rateRun = chainSteps(finishRun, chooseOption('emoticons.happy'));
const pressShare = (app) => app.page.getByText(app.t('actions.share'), { exact: true }).click();
const NEXT_MORNING = NOW + 11 * 60 * MINUTE_MS;

export const CORE_STATES: ScreenState[] = [
  { name: 'launch-load-failure', query: '?storage=read-error' },
  {
    name: 'launch-write-failure',
    query: '?storage=write-error',
    navigate: chainSteps(openRunningSession, 'timer.pause', 'actions.back'),
  },
  {
    name: 'launch-unexpected-error',
    buildState: (demo) => mapTodaySessions(demo, (session) => ({ ...session, label: {} })),
  },

  { name: 'today-empty', buildState: buildEmptyState },
  {
    name: 'today-unscheduled',
    buildState: (demo) =>
      mapTodaySessions(buildNewTimetable(demo), (session) => ({ ...session, status: 'skipped' })),
  },
  { name: 'today-pending', buildState: buildNewTimetable },
  { name: 'today-running' },
  {
    name: 'today-paused-unrated',
    buildState: (demo) =>
      mapTodaySessions(buildUnratedFirstSession(demo), (session) => pauseTimer(session, NOW)),
  },
  {
    name: 'today-all-done',
    buildState: (demo) =>
      mapTodaySessions(demo, (session) =>
        completeSession(session, { actualSec: 2400, emoticon: 'happy' }),
      ),
  },
  { name: 'today-open-run', now: NOW + 240 * MINUTE_MS },
  { name: 'today-dragging', navigate: dragSecondRow('session-row') },
  { name: 'today-share-error', query: '?share=error', navigate: chainSteps('sharing.today') },
  { name: 'today-add-choice', navigate: chainSteps('actions.add') },
  { name: 'today-add-form', buildState: buildEmptyState, navigate: chainSteps('today.addOneOff') },
  {
    name: 'today-add-errors',
    buildState: buildEmptyState,
    navigate: chainSteps('today.addOneOff', fillField('form.target', '2'), 'actions.save'),
  },
  {
    name: 'today-add-discard',
    buildState: buildEmptyState,
    navigate: chainSteps('today.addOneOff', fillField('form.target', '25'), 'actions.dismiss'),
  },

  { name: 'timer-ready', navigate: pressRow('session-row', 3) },
  { name: 'timer-running', navigate: openRunningSession },
  { name: 'timer-paused', navigate: chainSteps(openRunningSession, 'timer.pause') },
  { name: 'timer-past-target', now: NOW + 45 * MINUTE_MS, navigate: openRunningSession },
  { name: 'timer-capped', now: NEXT_MORNING, navigate: pressRow('session-row', 0) },
  { name: 'timer-cancel', navigate: chainSteps(openRunningSession, 'timer.cancel') },
  { name: 'timer-conflict', navigate: chainSteps(pressRow('session-row', 3), 'timer.start') },
  { name: 'timer-result', navigate: pressRow('session-row', 0) },
  {
    name: 'timer-result-unrated',
    buildState: buildUnratedFirstSession,
    navigate: pressRow('session-row', 0),
  },
  {
    name: 'timer-result-correcting',
    navigate: chainSteps(pressRow('session-row', 0), 'result.correct'),
  },
  {
    name: 'timer-result-clearing',
    navigate: chainSteps(pressRow('session-row', 0), 'result.clear'),
  },

  { name: 'assessment-unchosen', navigate: finishRun },
  { name: 'assessment-chosen', navigate: rateRun },
  {
    name: 'assessment-shared',
    navigate: chainSteps(rateRun, pressShare, (app) => app.pressButton('Close share sheet')),
  },
  {
    name: 'assessment-correcting',
    now: NEXT_MORNING,
    navigate: chainSteps(
      pressRow('session-row', 0),
      'timer.finish',
      chooseOption('emoticons.neutral'),
    ),
  },
  {
    name: 'assessment-share-error',
    query: '?share=error',
    navigate: chainSteps(rateRun, pressShare),
  },
];
