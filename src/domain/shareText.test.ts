import fc from 'fast-check';
import {
  buildDoneSession,
  buildSession,
  english,
  korean,
  TODAY,
  YESTERDAY,
} from '../../test/support/builders';
import { normalizeText } from '../utils/text';
import { formatDayShareText, formatSessionShareText } from './shareText';
import { validateLabel, validateSubject } from './validation';

function formatHeader(t, date, sessions) {
  return formatDayShareText(t, { date, sessions }, TODAY).split('\n')[0];
}

describe.each([
  [
    'a done session',
    buildDoneSession(),
    '✅ Math (Lecture 1) Completed / 😄 86%',
    '✅ Math (Lecture 1) 완료 / 😄 86%',
  ],
  [
    'an empty label',
    buildDoneSession({ label: '' }),
    '✅ Math Completed / 😄 86%',
    '✅ Math 완료 / 😄 86%',
  ],
  [
    'an unrated session',
    buildDoneSession({ actualSec: 1800, emoticon: null }),
    '✅ Math (Lecture 1) Completed / 85%',
    '✅ Math (Lecture 1) 완료 / 85%',
  ],
  [
    'a score of 0',
    buildDoneSession({ actualSec: 1, emoticon: 'tired' }),
    '✅ Math (Lecture 1) Completed / 😫 0%',
    '✅ Math (Lecture 1) 완료 / 😫 0%',
  ],
  [
    'a pending session',
    buildSession(),
    '⏳ Math (Lecture 1) In progress',
    '⏳ Math (Lecture 1) 진행 중',
  ],
  [
    'an overdue session',
    buildSession({ date: YESTERDAY }),
    '⏳ Math (Lecture 1) Not done',
    '⏳ Math (Lecture 1) 미완료',
  ],
])('%s', (_name, session, expectedEnglish, expectedKorean) => {
  test('is formatted in English', () => {
    expect(formatSessionShareText(english, session, TODAY)).toBe(expectedEnglish);
  });

  test('is formatted in Korean', () => {
    expect(formatSessionShareText(korean, session, TODAY)).toBe(expectedKorean);
  });
});

describe.each([
  [
    'today',
    TODAY,
    [buildDoneSession(), buildSession()],
    '📚 Wed, Mar 24 · Day score 86% · 1/2 done',
    '📚 3월 24일(수) · 하루 점수 86% · 1/2 완료',
  ],
  [
    'a day without a score',
    TODAY,
    [buildSession()],
    '📚 Wed, Mar 24 · 0/1 done',
    '📚 3월 24일(수) · 0/1 완료',
  ],
  [
    'a past day',
    YESTERDAY,
    [buildDoneSession(), buildSession()],
    '📚 Tue, Mar 23 · Day score 43% · 1/2 done',
    '📚 3월 23일(화) · 하루 점수 43% · 1/2 완료',
  ],
  [
    'another year',
    '2026-12-31',
    [buildSession()],
    '📚 Thu, Dec 31, 2026 · Day score 0% · 0/1 done',
    '📚 2026년 12월 31일(목) · 하루 점수 0% · 0/1 완료',
  ],
])('the header of %s', (_name, date, sessions, expectedEnglish, expectedKorean) => {
  test('is formatted in English', () => {
    expect(formatHeader(english, date, sessions)).toBe(expectedEnglish);
  });

  test('is formatted in Korean', () => {
    expect(formatHeader(korean, date, sessions)).toBe(expectedKorean);
  });
});

test.each([
  ['English', english],
  ['Korean', korean],
])('a day of 50 sessions has 51 lines in %s', (_language, t) => {
  const sessions = Array.from({ length: 50 }, () => buildDoneSession());
  expect(formatDayShareText(t, { date: TODAY, sessions }, TODAY).split('\n')).toHaveLength(51);
});

test('any valid subject and label arrive unchanged, on one line', () => {
  const unit = fc.oneof(
    fc.constantFrom(
      'R&D',
      '<b>',
      '{{score}}',
      '$t(x)',
      '$&',
      '100%',
      '👩‍🔬',
      '수학',
      '\n',
      '\r\n',
      '\u2028',
    ),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  const text = fc.string({ unit, maxLength: 6 }).map(normalizeText);
  const subjects = text.filter((value) => validateSubject(english, value) === undefined);
  const labels = text.filter(
    (value) => value !== '' && validateLabel(english, value) === undefined,
  );
  fc.assert(
    fc.property(subjects, labels, (subjectName, label) => {
      const shareText = formatSessionShareText(
        english,
        buildDoneSession({ subjectName, label }),
        TODAY,
      );
      expect(shareText.split(/[\n\r\u2028\u2029]/)).toEqual([
        `✅ ${subjectName} (${label}) Completed / 😄 86%`,
      ]);
    }),
    { numRuns: 1000 },
  );
});
