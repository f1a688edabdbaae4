import {
  buildDetails,
  buildEnglishTemplate,
  getTemplateSessionKey,
  TODAY,
} from '../../test/support/builders';
import { StateDriver } from '../../test/support/StateDriver';
import {
  sessionDeleted,
  sessionEdited,
  sessionSkipped,
  sessionsReordered,
  sessionUnskipped,
} from '../store/studySlice';
import { getDay } from './dayRecords';

const todayKey = getTemplateSessionKey(TODAY);

let driver;
beforeEach(() => {
  driver = new StateDriver().saveTemplate();
});

test('changing the target of a done session rescores it', () => {
  driver.recordSession(TODAY).dispatch(sessionEdited(todayKey, buildDetails({ targetMin: 60 })));
  expect(driver.getSession(TODAY).score).toBe(58);
});

test('a done session cannot be skipped', () => {
  expect(
    driver.recordSession(TODAY).dispatch(sessionSkipped(todayKey)).getSession(TODAY).status,
  ).toBe('done');
});

test('unskipping removes the skip override', () => {
  driver.dispatch(sessionSkipped(todayKey)).dispatch(sessionUnskipped(todayKey));
  expect(getDay(driver.study, TODAY).overrides).toEqual([]);
});

test('the session of a template cannot be deleted', () => {
  expect(driver.dispatch(sessionDeleted(todayKey)).listSubjectNames(TODAY)).toEqual(['Math']);
});

test('reordering creates an order override for each template', () => {
  driver.saveTemplate(buildEnglishTemplate());
  driver.dispatch(
    sessionsReordered({ date: TODAY, orderedIds: [`${TODAY}:english`, todayKey.id] }),
  );
  expect(getDay(driver.study, TODAY).overrides).toMatchObject([
    { kind: 'order', templateId: 'math' },
    { kind: 'order', templateId: 'english' },
  ]);
});

test('a date never holds more than 50 sessions', () => {
  expect(driver.addSessions(55).listSessions(TODAY)).toHaveLength(50);
});

test('adding the same id twice adds one session', () => {
  expect(
    driver.addSession({ id: 'same' }).addSession({ id: 'same' }).listSessions(TODAY),
  ).toHaveLength(2);
});

test('an edit keeps the object identity of other months', () => {
  const april = driver.addSession({ date: '2027-04-10' }).study.months['2027-04'];
  expect(driver.saveTemplate({ targetMin: 60 }).study.months['2027-04']).toBe(april);
});
