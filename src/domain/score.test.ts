import fc from 'fast-check';
import { computeSessionScore, getOpacityLevel } from './score';

test.each([
  [30, 30, 'neutral', 85],
  [24, 30, 'happy', 86],
  [15, 30, 'tired', 35],
  [90, 30, 'happy', 100],
])('scores %i of %i minutes rated %s as %i', (minutes, targetMin, emoticon, expected) => {
  expect(computeSessionScore({ actualSec: minutes * 60, targetMin, emoticon })).toBe(expected);
});

test('scores an unrated session with a satisfaction of 50', () => {
  expect(computeSessionScore({ actualSec: 1800, targetMin: 30, emoticon: null })).toBe(85);
});

test('rounds an exact half up', () => {
  expect(computeSessionScore({ actualSec: 47 * 60, targetMin: 140, emoticon: 'tired' })).toBe(24);
});

test('equals the formula evaluated in integer arithmetic', () => {
  const inputs = fc.record({
    actualSec: fc.integer({ min: 1, max: 21_600 }),
    targetMin: fc.integer({ min: 5, max: 300 }),
    emoticon: fc.constantFrom('tired', 'neutral', 'happy'),
  });
  fc.assert(
    fc.property(inputs, (input) => {
      const targetSec = BigInt(input.targetMin * 60);
      const reachedSec = BigInt(Math.min(input.actualSec, input.targetMin * 60));
      const satisfaction = { tired: 0n, neutral: 50n, happy: 100n }[input.emoticon];
      const expected =
        (700n * reachedSec + (3n * satisfaction + 5n) * targetSec) / (10n * targetSec);
      expect(computeSessionScore(input)).toBe(Number(expected));
    }),
    { numRuns: 5000 },
  );
});

test.each([
  [null, 0],
  [0, 0],
  [1, 20],
  [20, 20],
  [21, 40],
  [40, 40],
  [41, 60],
  [60, 60],
  [61, 80],
  [80, 80],
  [81, 100],
  [100, 100],
])('maps a day score of %s to %i percent opacity', (score, expected) => {
  expect(getOpacityLevel(score)).toBe(expected);
});
