import {
  findSession,
  getDay,
  listAllSessions,
  listUnskippedSessions,
} from '../../src/domain/dayRecords';
import { computeDayScore, summarizeDay } from '../../src/domain/statistics';
import { createId } from '../../src/store/createId';
import { rootReducer } from '../../src/store/rootReducer';
import { clockSynced } from '../../src/store/sharedActions';
import { resultSaved, sessionAdded, templateSaved } from '../../src/store/studySlice';
import { toTimestamp } from '../../src/utils/dates';
import { buildDetails, buildTemplate, getTemplateSessionKey, TODAY } from './builders';

/** Applies actions to the real reducers under Jest's fake clock, without storage or a UI. */
export class StateDriver {
  state = rootReducer(undefined, { type: 'test/initialized' });

  constructor(date = TODAY, time = '17:00') {
    jest.useFakeTimers();
    this.setClock(date, time);
  }

  get study() {
    return this.state.study;
  }

  get persistedState() {
    const { study, settings, scheduledAlerts } = this.state;
    return { study, settings, scheduledAlerts };
  }

  dispatch(action) {
    this.state = rootReducer(this.state, action);
    return this;
  }

  setClock(date, time = '17:00') {
    jest.setSystemTime(toTimestamp(date, time));
    return this.dispatch(clockSynced());
  }

  saveTemplate(overrides = {}) {
    return this.dispatch(templateSaved(buildTemplate(overrides)));
  }

  addSession({ date = TODAY, id = createId(), ...details } = {}) {
    return this.dispatch(sessionAdded({ date, id }, buildDetails(details)));
  }

  addSessions(count, date = TODAY) {
    for (let index = 1; index <= count; index++) this.addSession({ date, label: `Unit ${index}` });
    return this;
  }

  /** Records a template's session. The default result scores 86. */
  recordSession(date, { templateId = 'math', actualSec = 1440, emoticon = 'happy' } = {}) {
    return this.dispatch(
      resultSaved(getTemplateSessionKey(date, templateId), { actualSec, emoticon }),
    );
  }

  getSession(date, templateId = 'math') {
    return findSession(this.study, getTemplateSessionKey(date, templateId));
  }

  listSessions(date) {
    return listUnskippedSessions(getDay(this.study, date));
  }

  listSubjectNames(date) {
    return this.listSessions(date).map((session) => session.subjectName);
  }

  listSessionDates() {
    return listAllSessions(this.study)
      .map((session) => session.date)
      .sort();
  }

  getDayScore(date) {
    return computeDayScore(summarizeDay(date, this.listSessions(date)), this.state.runtime.today);
  }
}
