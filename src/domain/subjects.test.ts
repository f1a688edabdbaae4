import { TODAY } from '../../test/support/builders';
import { StateDriver } from '../../test/support/StateDriver';
import { sessionDeleted } from '../store/studySlice';
import { listSubjectSuggestions } from './subjects';

function listNames(driver) {
  return driver.study.subjects.map((subject) => subject.name);
}

test('a name in another letter case is the existing subject', () => {
  const driver = new StateDriver().saveTemplate().addSession({ subjectName: 'math' });
  expect(driver.listSubjectNames(TODAY)).toEqual(['Math', 'Math']);
});

test.each(['Mtah', 'MAth'])(
  'correcting %s in its only template replaces the subject',
  (subjectName) => {
    expect(listNames(new StateDriver().saveTemplate({ subjectName }).saveTemplate())).toEqual([
      'Math',
    ]);
  },
);

test('renaming a template keeps a subject that another template uses', () => {
  const driver = new StateDriver().saveTemplate().saveTemplate({ id: 'second' });
  expect(listNames(driver.saveTemplate({ subjectName: 'Algebra' }))).toEqual(['Math', 'Algebra']);
});

test('deleting the only session of a subject removes the subject', () => {
  const driver = new StateDriver().addSession({ id: 'only' });
  expect(listNames(driver.dispatch(sessionDeleted({ date: TODAY, id: 'only' })))).toEqual([]);
});

test('suggestions list own subjects before the remaining common ones', () => {
  expect(listSubjectSuggestions([{ name: 'english' }], ['Math', 'English'])).toEqual([
    'english',
    'Math',
  ]);
});
