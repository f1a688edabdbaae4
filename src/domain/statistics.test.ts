import {
  buildDoneSession,
  buildSession,
  getTemplateSessionKey,
  LAST_MONDAY,
  NEXT_MONDAY,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../test/support/builders';
import { StateDriver } from '../../test/support/StateDriver';
import {
  selectCumulativeStatistics,
  selectMonthStatistics,
  selectStreaks,
} from '../store/selectors';
import { sessionSkipped } from '../store/studySlice';
import { computeDayScore, summarizeDay } from './statistics';

test.each([
  ['today counts done sessions only', TODAY, [buildDoneSession(), buildSession()], 86],
  ['a past date counts pending sessions as 0', YESTERDAY, [buildDoneSession(), buildSession()], 43],
  ['a past date with nothing done is 0', YESTERDAY, [buildSession()], 0],
  ['today is null before the first done session', TODAY, [buildSession()], null],
  ['a future date is null', TOMORROW, [buildSession()], null],
  ['a date without sessions is null', YESTERDAY, [], null],
  [
    '86 and 75 rounds up to 81',
    TODAY,
    [buildDoneSession(), buildDoneSession({ actualSec: 1157 })],
    81,
  ],
])('the day score of %s', (_name, date, sessions, expected) => {
  expect(computeDayScore(summarizeDay(date, sessions), TODAY)).toBe(expected);
});

/** A Monday and Wednesday template whose first Monday is done. */
function createDriver() {
  return new StateDriver(LAST_MONDAY).saveTemplate().recordSession(LAST_MONDAY);
}

describe('a streak', () => {
  test('continues across unscheduled dates', () => {
    const driver = createDriver()
      .setClock(NEXT_MONDAY)
      .recordSession(TODAY)
      .recordSession(NEXT_MONDAY);
    expect(selectStreaks(driver.state)).toEqual({ current: 3, best: 3 });
  });

  test('is not ended by an unfinished today', () => {
    expect(selectStreaks(createDriver().setClock(TODAY).state).current).toBe(1);
  });

  test('is ended by a past scheduled date with nothing done', () => {
    expect(selectStreaks(createDriver().setClock(TOMORROW).state)).toEqual({ current: 0, best: 1 });
  });

  test('is not ended by a fully skipped date', () => {
    const driver = createDriver().dispatch(sessionSkipped(getTemplateSessionKey(TODAY)));
    expect(selectStreaks(driver.setClock(TOMORROW).state).current).toBe(1);
  });
});

test('cumulative statistics count sessions up to today and average the done ones', () => {
  expect(selectCumulativeStatistics(createDriver().setClock(TODAY).state)).toEqual({
    firstStudyDate: LAST_MONDAY,
    sessionCount: 2,
    doneCount: 1,
    actualSec: 1440,
    averageScore: 86,
  });
});

test('month statistics include a missed date in the average day score', () => {
  expect(selectMonthStatistics(createDriver().setClock(TOMORROW).state, '2027-03')).toEqual({
    studiedDayCount: 1,
    averageDayScore: 43,
    actualSec: 1440,
  });
});
