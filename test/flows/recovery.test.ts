import { screen } from '@testing-library/react-native';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { parseBackup } from '../../src/domain/backup';
import rowsV1 from '../fixtures/storage-v1.json';
import { TODAY } from '../support/builders';
import { createFakeServices } from '../support/createFakeServices';
import { advanceTimers, readStoredState, renderApp } from '../support/renderApp';
import { StateDriver } from '../support/StateDriver';
import { confirmReset, listRowNames, pressButton } from '../support/userActions';

const ROOT_KEY = 'gongbu-dojang:root';
const MARCH_KEY = 'gongbu-dojang:month:2027-03:1';

function createServicesWithRows(rowOverrides = {}) {
  const rows = Object.entries({ ...rowsV1, ...rowOverrides }).filter(([, text]) => text !== null);
  return { ...createFakeServices(), storage: createFakeStorage(rows) };
}

function createServicesWithReadError() {
  const services = createServicesWithRows();
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('Database locked'));
  return services;
}

test.each([
  [
    'a missing root row',
    () => createServicesWithRows({ [ROOT_KEY]: null }),
    'Your diary didn’t open',
  ],
  ['a rejected read', createServicesWithReadError, 'Your diary didn’t open'],
  [
    'an unparsable root row',
    () => createServicesWithRows({ [ROOT_KEY]: '{"sche' }),
    'Your diary didn’t open',
  ],
  [
    'an unparsable partition',
    () => createServicesWithRows({ [MARCH_KEY]: '' }),
    'Your diary didn’t open',
  ],
  [
    'a missing partition',
    () => createServicesWithRows({ [MARCH_KEY]: null }),
    'Your diary didn’t open',
  ],
  [
    'a newer schema version',
    () => createServicesWithRows({ [ROOT_KEY]: '{"schemaVersion":2}' }),
    'Update the app to open your diary',
  ],
])(
  '%s shows recovery and leaves the stored bytes untouched',
  async (_name, createServices, expectedTitle) => {
    const services = createServices();
    const expectedRows = new Map(services.storage.rows);
    await renderApp({ services });
    await advanceTimers(10_000);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(services.storage.rows).toEqual(expectedRows);
  },
);

test('a 6-second read loads completely', async () => {
  const services = createServicesWithRows();
  jest
    .spyOn(services.storage, 'getItem')
    .mockImplementationOnce(
      (key) => new Promise((resolve) => setTimeout(() => resolve(rowsV1[key]), 6000)),
    );
  await renderApp({ services });
  await advanceTimers(6000);
  expect(listRowNames('session-row')).toEqual(['수학 (1강)', 'English (Vocabulary)']);
});

test('Retry opens the app after a transient read error', async () => {
  await renderApp({ services: createServicesWithReadError() });
  await pressButton('Retry');
  expect(listRowNames('session-row')).toHaveLength(2);
});

test('recovery exports a restorable backup if the rows are readable', async () => {
  const { backupFiles } = await renderApp({ services: createServicesWithReadError() });
  await pressButton('Export what is stored');
  expect(parseBackup(backupFiles.shareFile.mock.lastCall[1]).backup.templates).toHaveLength(3);
});

test('recovery exports damaged rows verbatim', async () => {
  const { backupFiles } = await renderApp({
    services: createServicesWithRows({ [ROOT_KEY]: '{"sche' }),
  });
  await pressButton('Export what is stored');
  expect(JSON.parse(backupFiles.shareFile.mock.lastCall[1]).rows).toEqual({
    ...rowsV1,
    [ROOT_KEY]: '{"sche',
  });
});

test('a reset from recovery starts a fresh install', async () => {
  const { storage } = await renderApp({
    services: createServicesWithRows({ [ROOT_KEY]: '{"sche' }),
  });
  await confirmReset();
  expect(screen.getByText('No sessions today')).toBeOnTheScreen();
  expect(storage.rows.size).toBe(0);
});

test('a render error shows the unexpected-error screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ driver: new StateDriver().addSession({ label: {} }) });
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

describe('after a failed write', () => {
  let services;

  async function readStoredStatus() {
    return (await readStoredState(services)).study.months['2027-03'][TODAY].sessions[0].status;
  }

  beforeEach(async () => {
    services = await renderApp({ driver: new StateDriver().addSession() });
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await pressButton('Start Math (Lecture 1)');
    await advanceTimers(2000);
  });

  test('an inline error is shown', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/^Your latest changes aren’t saved yet/);
  });

  test.each(['Retry', 'Pause'])('%s stores the change and clears the error', async (buttonName) => {
    await pressButton(buttonName);
    expect(await readStoredStatus()).toBe('running');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
