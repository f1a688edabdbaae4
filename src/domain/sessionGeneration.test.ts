import { LAST_MONDAY, NEXT_MONDAY, NEXT_WEDNESDAY, TODAY } from '../../test/support/builders';
import { StateDriver } from '../../test/support/StateDriver';
import { dateOpened } from '../store/studySlice';
import { listProjectedSessions } from './sessionGeneration';

let driver;
beforeEach(() => {
  driver = new StateDriver().saveTemplate();
});

test('a new template generates sessions from today to today + 7', () => {
  expect(driver.listSessionDates()).toEqual([TODAY, NEXT_MONDAY, NEXT_WEDNESDAY]);
});

test('dates on which the app was never opened are generated', () => {
  expect(driver.setClock('2027-05-01').getDayScore('2027-04-19')).toBe(0);
});

test('opening a later date twice generates one session', () => {
  driver.dispatch(dateOpened('2027-06-07')).dispatch(dateOpened('2027-06-07'));
  expect(driver.listSubjectNames('2027-06-07')).toEqual(['Math']);
});

test('a date opened early gains no duplicate when it arrives', () => {
  driver.dispatch(dateOpened('2027-06-07')).setClock('2027-06-07');
  expect(driver.listSubjectNames('2027-06-07')).toEqual(['Math']);
});

test('opening a date before the template existed stores nothing', () => {
  const { study } = driver;
  expect(driver.dispatch(dateOpened(LAST_MONDAY)).study).toBe(study);
});

test('a clock set backwards and corrected adds no sessions', () => {
  const { study } = driver;
  expect(driver.setClock('2020-01-06').setClock(TODAY).study).toBe(study);
});

test('a date before the template existed projects its session', () => {
  expect(listProjectedSessions(driver.study, LAST_MONDAY, TODAY)).toMatchObject([
    { subjectName: 'Math', date: LAST_MONDAY },
  ]);
});

test('a recorded session is no longer projected', () => {
  expect(
    listProjectedSessions(driver.recordSession(LAST_MONDAY).study, LAST_MONDAY, TODAY),
  ).toEqual([]);
});
