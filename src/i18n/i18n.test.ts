import { english, korean } from '../../test/support/builders';
import { en } from './en';
import { formatDuration, formatElapsedTime, formatTimeProgress } from './formatters';
import { ko } from './ko';
import { resolveLanguage } from '.';

function listMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function mapPlaceholders(messages) {
  return Object.fromEntries(
    listMessages(messages).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]),
  );
}

const nameKeys = listMessages(en)
  .filter(([, text]) => text.includes('{{name}}'))
  .map(([key]) => key);

test('Korean has the same placeholders as English', () => {
  expect(mapPlaceholders(ko)).toEqual(mapPlaceholders(en));
});

test.each(nameKeys)('%s keeps a name with interpolation syntax unchanged', (key) => {
  const name = '{{name}} $t(appName) $& <b>';
  expect(english(key, { name })).toContain(name);
});

test.each([
  [['ko', 'en'], 'ko'],
  [['ja', 'ko'], 'ko'],
  [['fr', null], 'en'],
])('device languages %j resolve to %s', (codes, expected) => {
  expect(resolveLanguage(codes)).toBe(expected);
});

test.each([
  [0, '0분'],
  [45, '45초'],
  [3599, '59분'],
  [7200, '2시간'],
  [9600, '2시간 40분'],
])('formats a duration of %i seconds as %s', (seconds, expected) => {
  expect(formatDuration(korean, seconds)).toBe(expected);
});

test.each([
  [0, '00:00'],
  [3599, '59:59'],
  [3600, '1:00:00'],
])('formats an elapsed time of %i seconds as %s', (seconds, expected) => {
  expect(formatElapsedTime(seconds)).toBe(expected);
});

test('shows progress below one minute in seconds', () => {
  expect(formatTimeProgress(english, { actualSec: 45, targetMin: 30 })).toBe('45 s / 30 min');
});
