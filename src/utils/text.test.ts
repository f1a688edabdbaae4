import { normalizeText } from './text';

test.each([
  ['trims', ' Math\u3000', 'Math'],
  ['replaces a pasted line break with a space', 'Lecture\r\n1', 'Lecture 1'],
  ['composes Hangul', '수학'.normalize('NFD'), '수학'],
])('normalizeText %s', (_name, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
