import {
  getTemplateSessionKey,
  LAST_MONDAY,
  NEXT_MONDAY,
  TODAY,
} from '../../test/support/builders';
import { StateDriver } from '../../test/support/StateDriver';
import { recordedTimeCleared, timerStarted } from '../store/studySlice';

let driver;
beforeEach(() => {
  driver = new StateDriver().saveTemplate();
});

test('a result of 0 seconds is not saved', () => {
  expect(driver.recordSession(TODAY, { actualSec: 0 }).getSession(TODAY).status).toBe('pending');
});

test('a result on a future date is not saved', () => {
  expect(driver.recordSession(NEXT_MONDAY).getSession(NEXT_MONDAY).status).toBe('pending');
});

test('clearing the result of a projected session leaves its date without a score', () => {
  driver
    .recordSession(LAST_MONDAY)
    .dispatch(recordedTimeCleared(getTemplateSessionKey(LAST_MONDAY)));
  expect(driver.getDayScore(LAST_MONDAY)).toBeNull();
});

test('a cancelled run takes the template changes made while it ran', () => {
  const key = getTemplateSessionKey(TODAY);
  driver
    .dispatch(timerStarted(key))
    .saveTemplate({ targetMin: 60 })
    .dispatch(recordedTimeCleared(key));
  expect(driver.getSession(TODAY).targetMin).toBe(60);
});
