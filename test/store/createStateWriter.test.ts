import fc from 'fast-check';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { createHistoryFixture, SIX_YEARS_IN_DAYS } from '../../dev/fixtures/createHistoryFixture';
import { writeFixture } from '../../dev/fixtures/writeFixture';
import { convertBackupToState } from '../../src/domain/backup';
import { INITIAL_STATE } from '../../src/domain/initialState';
import { createStateWriter } from '../../src/store/persistence/createStateWriter';
import { readSnapshot } from '../../src/store/persistence/readSnapshot';
import backupV1 from '../fixtures/backup-v1.json';
import rowsV1 from '../fixtures/storage-v1.json';
import { NOW } from '../support/builders';
import { StateDriver } from '../support/StateDriver';

const states = fc
  .array(
    fc.record({
      date: fc.constantFrom('2027-01-05', '2027-02-05', '2027-03-05'),
      targetMin: fc.integer({ min: 5, max: 300 }),
    }),
    { maxLength: 5 },
  )
  .map(
    (sessions) =>
      sessions.reduce((driver, details) => driver.addSession(details), new StateDriver())
        .persistedState,
  );

/** Rejects each mutation once `fault.remainingCalls` reaches 0, after applying the first if `fault.isApplied`. */
function injectFault(storage, fault) {
  const wrapMutation =
    (mutate) =>
    async (...callArguments) => {
      const remainingCalls = fault.remainingCalls--;
      if (remainingCalls > 0 || (remainingCalls === 0 && fault.isApplied))
        await mutate(...callArguments);
      if (remainingCalls <= 0) throw new Error('Simulated interruption');
    };
  return {
    ...storage,
    setItem: wrapMutation(storage.setItem),
    removeItem: wrapMutation(storage.removeItem),
  };
}

async function readState(storage) {
  return (await readSnapshot(storage)).state;
}

test('version 1 rows load completely', async () => {
  expect(await readState(createFakeStorage(Object.entries(rowsV1)))).toEqual({
    ...convertBackupToState(backupV1),
    scheduledAlerts: [expect.objectContaining({ kind: 'free' })],
  });
});

test('21,900 sessions with overrides round-trip through rows of at most 2 MB', async () => {
  const state = createHistoryFixture({ now: NOW, dayCount: SIX_YEARS_IN_DAYS, seed: 1 });
  const storage = createFakeStorage();
  await writeFixture(storage, state);
  expect(await readState(storage)).toEqual(state);
});

test('saves interrupted at any storage call each reload as the old state or the new one', async () => {
  const saves = fc.array(
    fc.record({ state: states, remainingCalls: fc.nat(8), isApplied: fc.boolean() }),
  );
  await fc.assert(
    fc.asyncProperty(saves, async (sequence) => {
      const storage = createFakeStorage();
      const fault = {};
      const writeState = createStateWriter(
        injectFault(storage, fault),
        await readSnapshot(storage),
      );
      for (const { state, ...nextFault } of sequence) {
        const oldState = await readState(storage);
        Object.assign(fault, nextFault);
        await Promise.allSettled([writeState(state)]);
        expect([oldState, state]).toContainEqual(await readState(storage));
      }
    }),
    { numRuns: 300 },
  );
});

describe('with two stored months', () => {
  let driver, storage, writeState;
  beforeEach(async () => {
    driver = new StateDriver().addSession({ date: '2027-02-05' }).addSession();
    storage = createFakeStorage();
    writeState = createStateWriter(storage, await readSnapshot(storage));
    await writeState(driver.persistedState);
  });

  test('a save writes the changed month and then the root row', async () => {
    const setItem = jest.spyOn(storage, 'setItem');
    await writeState(driver.addSession().persistedState);
    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      'gongbu-dojang:month:2027-03:2',
      'gongbu-dojang:root',
    ]);
  });

  test('a save removes the replaced row', async () => {
    await writeState(driver.addSession().persistedState);
    expect([...storage.rows.keys()].sort()).toEqual([
      'gongbu-dojang:month:2027-02:1',
      'gongbu-dojang:month:2027-03:2',
      'gongbu-dojang:root',
    ]);
  });

  test('saving the initial state removes only the rows of this app', async () => {
    storage.rows.set('other-library', 'value');
    await writeState(INITIAL_STATE);
    expect([...storage.rows.keys()]).toEqual(['other-library']);
  });
});
