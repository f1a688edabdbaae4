import { english } from '../../test/support/builders';
import { TARGET_MINUTES_RANGE } from '../constants/limits';
import { parseMinutes, validateLabel, validateMinutes, validateSubject } from './validation';

test.each(['30', ' 30 ', '030', '３０', '\u300030'])('parses %j as 30 minutes', (text) => {
  expect(parseMinutes(text)).toBe(30);
});

test.each(['5', '300'])('accepts a target of %j', (text) => {
  expect(validateMinutes(english, text, TARGET_MINUTES_RANGE)).toBeUndefined();
});

test.each(['', '4', '301', '30.5', '-30', '3e1', '0x1e', '3 0', '30분', '③⓪'])(
  'rejects a target of %j with its range',
  (text) => {
    expect(validateMinutes(english, text, TARGET_MINUTES_RANGE)).toBe(
      'Enter a whole number of minutes from 5 to 300.',
    );
  },
);

test.each(['', '  ', '\n', '\u200B', '\u3164'])('rejects the blank subject %j', (text) => {
  expect(validateSubject(english, text)).toBe('Enter a subject.');
});

test('counts an emoji as one character', () => {
  expect(validateSubject(english, '😄'.repeat(20))).toBeUndefined();
});

test('counts decomposed Hangul by syllable', () => {
  expect(validateSubject(english, '한'.repeat(20).normalize('NFD'))).toBeUndefined();
});

test('rejects a subject of 21 characters', () => {
  expect(validateSubject(english, 'a'.repeat(21))).toBe('Use 20 characters or fewer. This has 21.');
});

test('rejects a label of 31 characters', () => {
  expect(validateLabel(english, 'a'.repeat(31))).toBe('Use 30 characters or fewer. This has 31.');
});
