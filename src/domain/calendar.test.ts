import { getTemplateSessionKey, NEXT_MONDAY, TODAY } from '../../test/support/builders';
import { StateDriver } from '../../test/support/StateDriver';
import { sessionSkipped } from '../store/studySlice';
import { buildCalendarWeeks } from './calendar';
import { INITIAL_STATE } from './initialState';

function findDay(study, date) {
  const weeks = buildCalendarWeeks(study, { month: date.slice(0, 7), today: TODAY, weekStart: 0 });
  return weeks.flat().find((day) => day?.date === date);
}

test.each([
  ['2027-01', 0, 6],
  ['2027-01', 1, 5],
  ['2027-02', 1, 4],
])('%s with weekStart %i has %i rows', (month, weekStart, expected) => {
  expect(buildCalendarWeeks(INITIAL_STATE.study, { month, today: TODAY, weekStart })).toHaveLength(
    expected,
  );
});

test('a Sunday is in the last column when the week starts on Monday', () => {
  const [firstWeek] = buildCalendarWeeks(INITIAL_STATE.study, {
    month: '2027-08',
    today: TODAY,
    weekStart: 1,
  });
  expect(firstWeek[6].date).toBe('2027-08-01');
});

test('an ungenerated future date of a template has sessions', () => {
  expect(findDay(new StateDriver().saveTemplate().study, '2027-06-07').hasSessions).toBe(true);
});

test('a fully skipped future date has no sessions', () => {
  const driver = new StateDriver()
    .saveTemplate()
    .dispatch(sessionSkipped(getTemplateSessionKey(NEXT_MONDAY)));
  expect(findDay(driver.study, NEXT_MONDAY).hasSessions).toBe(false);
});
