import {
  buildDetails,
  buildEnglishTemplate,
  buildTemplate,
  getTemplateSessionKey,
  LAST_MONDAY,
  NEXT_MONDAY,
  NEXT_WEDNESDAY,
  TODAY,
  TOMORROW,
} from '../../test/support/builders';
import { StateDriver } from '../../test/support/StateDriver';
import {
  dateOpened,
  sessionEdited,
  sessionSkipped,
  sessionsReordered,
  templateDeleted,
  templatesReordered,
  timerStarted,
} from '../store/studySlice';
import { toTimestamp } from '../utils/dates';
import { findFullDate, findFullWeekday } from './schedule';

const mondayKey = getTemplateSessionKey(NEXT_MONDAY);

let driver;
beforeEach(() => {
  driver = new StateDriver(LAST_MONDAY).saveTemplate().setClock(TODAY);
});

describe('saving a template', () => {
  test('updates the pending session of today', () => {
    expect(driver.saveTemplate({ label: 'Lecture 2' }).getSession(TODAY).label).toBe('Lecture 2');
  });

  test('updates a date that was opened beyond today + 7', () => {
    driver.dispatch(dateOpened('2027-06-07')).saveTemplate({ targetMin: 60 });
    expect(driver.getSession('2027-06-07').targetMin).toBe(60);
  });

  test('keeps a past pending session', () => {
    expect(driver.saveTemplate({ targetMin: 60 }).getSession(LAST_MONDAY).targetMin).toBe(30);
  });

  test('generates elapsed dates from the previous details first', () => {
    jest.setSystemTime(toTimestamp('2027-05-01', '09:00'));
    expect(driver.saveTemplate({ targetMin: 60 }).getSession('2027-04-19').targetMin).toBe(30);
  });

  test('keeps a started session', () => {
    driver.dispatch(timerStarted(getTemplateSessionKey(TODAY))).saveTemplate({ targetMin: 60 });
    expect(driver.getSession(TODAY).targetMin).toBe(30);
  });

  test('moves upcoming sessions to the new weekdays', () => {
    expect(driver.saveTemplate({ weekdays: [4] }).listSessionDates()).toEqual([
      LAST_MONDAY,
      TOMORROW,
    ]);
  });

  test('keeps the field edited for one date and updates the others', () => {
    driver.dispatch(sessionEdited(mondayKey, buildDetails({ label: 'Exam' })));
    driver.saveTemplate({ label: 'Lecture 2', targetMin: 60 });
    expect(driver.getSession(NEXT_MONDAY)).toMatchObject({ label: 'Exam', targetMin: 60 });
  });

  test('inserts a new template by its start time', () => {
    driver
      .saveTemplate({ startTime: '20:00' })
      .saveTemplate(buildEnglishTemplate({ startTime: '18:00' }));
    expect(driver.listSubjectNames(TODAY)).toEqual(['English', 'Math']);
  });
});

describe('an inactive template', () => {
  test('loses its unedited sessions from today on', () => {
    driver.dispatch(sessionEdited(mondayKey, buildDetails({ targetMin: 45 })));
    expect(driver.saveTemplate({ active: false }).listSessionDates()).toEqual([
      LAST_MONDAY,
      NEXT_MONDAY,
    ]);
  });

  test('adds no missed dates when reactivated', () => {
    driver.saveTemplate({ active: false }).setClock('2027-04-20').saveTemplate();
    expect(driver.listSessionDates()).toEqual([LAST_MONDAY, '2027-04-21', '2027-04-26']);
  });

  test('keeps a skip when reactivated', () => {
    driver.dispatch(sessionSkipped(mondayKey)).saveTemplate({ active: false }).saveTemplate();
    expect(driver.getSession(NEXT_MONDAY).status).toBe('skipped');
  });
});

describe('reordering Monday', () => {
  function reorderMonday() {
    return driver.dispatch(templatesReordered({ weekday: 1, orderedIds: ['english', 'math'] }));
  }

  beforeEach(() => {
    driver.saveTemplate(buildEnglishTemplate());
  });

  test('reorders the next Monday', () => {
    expect(reorderMonday().listSubjectNames(NEXT_MONDAY)).toEqual(['English', 'Math']);
  });

  test('keeps the order of Wednesday', () => {
    expect(reorderMonday().listSubjectNames(NEXT_WEDNESDAY)).toEqual(['Math', 'English']);
  });

  test('keeps an order set for one date', () => {
    const orderedIds = driver.listSessions(NEXT_MONDAY).map((session) => session.id);
    driver.dispatch(sessionsReordered({ date: NEXT_MONDAY, orderedIds }));
    expect(reorderMonday().listSubjectNames(NEXT_MONDAY)).toEqual(['Math', 'English']);
  });
});

describe('deleting a template', () => {
  test('keeps only past and done sessions', () => {
    driver
      .recordSession(TODAY)
      .dispatch(templateDeleted({ templateId: 'math', keepsUpcoming: false }));
    expect(driver.listSessionDates()).toEqual([LAST_MONDAY, TODAY]);
  });

  test('with keepsUpcoming keeps nothing beyond today + 7', () => {
    driver
      .dispatch(dateOpened('2027-06-07'))
      .dispatch(templateDeleted({ templateId: 'math', keepsUpcoming: true }));
    expect(driver.listSessionDates()).toEqual([LAST_MONDAY, TODAY, NEXT_MONDAY, NEXT_WEDNESDAY]);
  });

  test('with keepsUpcoming converts the kept sessions to one-offs', () => {
    driver.dispatch(templateDeleted({ templateId: 'math', keepsUpcoming: true }));
    expect(driver.listSessions(NEXT_MONDAY)).toMatchObject([{ isOneOff: true, templateId: null }]);
  });
});

describe('the limit of 50', () => {
  test('finds a weekday that has 50 other templates', () => {
    for (let index = 1; index < 50; index++)
      driver.saveTemplate({ id: `template-${index}`, weekdays: [3] });
    expect(findFullWeekday(driver.study, buildEnglishTemplate())).toBe(3);
  });

  test('finds an upcoming date that has 50 sessions', () => {
    expect(
      findFullDate(driver.addSessions(49, NEXT_MONDAY).study, buildEnglishTemplate(), TODAY),
    ).toBe(NEXT_MONDAY);
  });

  test('allows editing a template that is already on the full date', () => {
    expect(
      findFullDate(driver.addSessions(49, NEXT_MONDAY).study, buildTemplate(), TODAY),
    ).toBeUndefined();
  });
});
