import fc from 'fast-check';
import { buildDoneSession, buildSession, MINUTE_MS, NOW } from '../../test/support/builders';
import { computeElapsedSec, pauseTimer, startTimer } from './timer';

const run = startTimer(buildSession(), NOW);

test('derives elapsed time from the wall clock', () => {
  expect(computeElapsedSec(run, NOW + 24 * MINUTE_MS)).toBe(1440);
});

test('stops counting while paused', () => {
  expect(computeElapsedSec(pauseTimer(run, NOW + MINUTE_MS), NOW + 60 * MINUTE_MS)).toBe(60);
});

test('pauses at exactly six hours when paused later', () => {
  expect(pauseTimer(run, NOW + 900 * MINUTE_MS).pausedAt).toBe(NOW + 21_600_000);
});

test('returns 0 when the clock is set before the start', () => {
  expect(computeElapsedSec(run, NOW - MINUTE_MS)).toBe(0);
});

test('keeps the elapsed time when resumed after the clock was set backwards', () => {
  const resumedAt = NOW - 60 * MINUTE_MS;
  const resumed = startTimer(pauseTimer(run, NOW + 10 * MINUTE_MS), resumedAt);
  expect(computeElapsedSec(resumed, resumedAt)).toBe(600);
});

test('does not restart an active run', () => {
  expect(startTimer(run, NOW + MINUTE_MS)).toBe(run);
});

test('does not start a done session', () => {
  expect(startTimer(buildDoneSession(), NOW).status).toBe('done');
});

test('elapsed time is the capped sum of the active intervals', () => {
  const durationSec = fc.integer({ min: 0, max: 10_000 });
  fc.assert(
    fc.property(fc.array(fc.tuple(durationSec, durationSec)), (intervals) => {
      let session = buildSession();
      let now = NOW;
      let totalActiveSec = 0;
      for (const [activeSec, pausedSec] of intervals) {
        session = pauseTimer(startTimer(session, now), now + activeSec * 1000);
        now += (activeSec + pausedSec) * 1000;
        totalActiveSec += activeSec;
      }
      expect(computeElapsedSec(session, now)).toBe(Math.min(totalActiveSec, 21_600));
    }),
  );
});
