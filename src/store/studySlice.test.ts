import fc from 'fast-check';
import { buildDetails, buildTemplate, TODAY } from '../../test/support/builders';
import { StateDriver } from '../../test/support/StateDriver';
import { convertBackupToState, parseBackup, serializeBackup } from '../domain/backup';
import { getDay, listAllSessions } from '../domain/dayRecords';
import { hasRecordedTime } from '../domain/session';
import { isTimerActive } from '../domain/timer';
import { addDays, listDates } from '../utils/dates';
import { createId } from './createId';
import { selectProjectedSessions } from './selectors';
import * as actions from './studySlice';

const TEMPLATE_IDS = ['first', 'second', 'third'];
const TEMPLATE_COMMANDS = ['saveTemplate', 'deleteTemplate', 'reorderTemplates'];

/** Each returns the action for a step, given the date and session that the step selects. */
const ACTION_BUILDERS = {
  saveTemplate: ({ templateId, details, weekdays, isEnabled }) =>
    actions.templateSaved(
      buildTemplate({ id: templateId, ...details, weekdays, active: isEnabled }),
    ),
  deleteTemplate: ({ templateId, isEnabled }) =>
    actions.templateDeleted({ templateId, keepsUpcoming: isEnabled }),
  reorderTemplates: ({ weekdays, orderedIds }) =>
    actions.templatesReordered({ weekday: weekdays[0], orderedIds }),
  openDate: ({ date }) => actions.dateOpened(date),
  addSession: ({ date, details }) =>
    actions.sessionAdded({ date, id: createId() }, buildDetails(details)),
  editSession: ({ key, details }) => actions.sessionEdited(key, buildDetails(details)),
  skipSession: ({ key }) => actions.sessionSkipped(key),
  unskipSession: ({ key }) => actions.sessionUnskipped(key),
  deleteSession: ({ key }) => actions.sessionDeleted(key),
  reorderSessions: ({ date, sessions }) =>
    actions.sessionsReordered({ date, orderedIds: sessions.map(({ id }) => id).reverse() }),
  startTimer: ({ key }) => actions.timerStarted(key),
  saveResult: ({ key, isEnabled }) =>
    actions.resultSaved(key, { actualSec: 1440, emoticon: isEnabled ? 'happy' : null }),
  clearResult: ({ key }) => actions.recordedTimeCleared(key),
};

const steps = fc.array(
  fc.record({
    command: fc.constantFrom(
      ...Object.keys(ACTION_BUILDERS),
      'advanceClock',
      'saveTemplate',
      'saveResult',
    ),
    templateId: fc.constantFrom(...TEMPLATE_IDS),
    orderedIds: fc.shuffledSubarray(TEMPLATE_IDS, { minLength: 3 }),
    weekdays: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    details: fc.record({
      subjectName: fc.constantFrom('Math', 'math', '영어'),
      label: fc.constantFrom('', 'Unit 2'),
      targetMin: fc.integer({ min: 5, max: 300 }),
    }),
    dayOffset: fc.constantFrom(-7, -2, -1, 0, 0, 0, 1, 7, 12),
    sessionIndex: fc.nat(5),
    isEnabled: fc.constantFrom(true, true, false),
  }),
  { minLength: 20, maxLength: 60, size: 'max' },
);

function applyStep(driver, step) {
  const date = addDays(driver.state.runtime.today, step.dayOffset);
  if (step.command === 'advanceClock') return driver.setClock(date);
  const sessions = [
    ...getDay(driver.study, date).sessions,
    ...selectProjectedSessions(driver.state, date),
  ];
  const key = sessions[step.sessionIndex % sessions.length] ?? { date, id: 'missing' };
  return driver.dispatch(ACTION_BUILDERS[step.command]({ ...step, date, sessions, key }));
}

/** Calls `checkStep`, which must apply the step, for each step of many random sequences. */
function assertForEachStep(checkStep) {
  fc.assert(
    fc.property(steps, (sequence) => {
      const driver = new StateDriver().saveTemplate({ id: 'first' });
      driver.recordSession(TODAY, { templateId: 'first' });
      for (const step of sequence) checkStep(driver, step);
    }),
  );
}

function assertUnchangedBy(commands, readValue) {
  assertForEachStep((driver, step) => {
    if (!commands.includes(step.command)) return applyStep(driver, step);
    const expected = readValue(driver);
    expect(readValue(applyStep(driver, step))).toEqual(expected);
  });
}

test('no template has two sessions on one date', () => {
  assertForEachStep((driver, step) => {
    const keys = listAllSessions(applyStep(driver, step).study).map(
      ({ date, templateId, id }) => `${date}:${templateId ?? id}`,
    );
    expect(new Set(keys).size).toBe(keys.length);
  });
});

test('a template change never alters a started or done session', () => {
  assertUnchangedBy(TEMPLATE_COMMANDS, ({ study }) =>
    listAllSessions(study).filter(hasRecordedTime),
  );
});

test('neither opening a date nor changing a template alters a past day score', () => {
  assertUnchangedBy(['openDate', ...TEMPLATE_COMMANDS], (driver) => {
    const { today } = driver.state.runtime;
    return listDates(addDays(today, -14), addDays(today, -1)).map((date) =>
      driver.getDayScore(date),
    );
  });
});

test('at most one run is active', () => {
  assertForEachStep((driver, step) => {
    expect(
      listAllSessions(applyStep(driver, step).study).filter(isTimerActive).length,
    ).toBeLessThanOrEqual(1);
  });
});

test('every reachable state survives export and restore', () => {
  assertForEachStep((driver, step) => {
    const { persistedState } = applyStep(driver, step);
    const { backup, error } = parseBackup(serializeBackup(persistedState, Date.now()));
    expect(error ?? convertBackupToState(backup)).toEqual(persistedState);
  });
});
