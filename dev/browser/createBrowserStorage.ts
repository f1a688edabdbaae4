import { getLocales } from 'expo-localization';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { resolveLanguage } from '../../src/i18n';
import type { KeyValueStorage } from '../../src/types/services';
import type { PersistedState } from '../../src/types/state';
import { createDemoFixture } from '../fixtures/createDemoFixture';
import { createHistoryFixture, SIX_YEARS_IN_DAYS } from '../fixtures/createHistoryFixture';
import { writeFixture } from '../fixtures/writeFixture';

const SEEDED_KEY = 'fixture-seeded';

function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'rows');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
  };
}

function createFixture(fixtureName: string): PersistedState {
  const now = Date.now();
  const language = resolveLanguage(getLocales().map((locale) => locale.languageCode));
  if (fixtureName === 'demo') return createDemoFixture({ now, language });
  if (fixtureName === 'six-years')
    return createHistoryFixture({ now, dayCount: SIX_YEARS_IN_DAYS, seed: now });
  throw new Error(`Unknown fixture: fixture=${fixtureName}, expected demo or six-years`);
}

/** Each fixture has its own database, seeded once, so it never replaces the preview's own data. */
function createFixtureStorage(fixtureName: string): KeyValueStorage {
  const storage = createIndexedDbStorage(`gongbu-dojang-${fixtureName}`);

  async function seedStorage(): Promise<void> {
    if ((await storage.getItem(SEEDED_KEY)) !== null) return;
    await writeFixture(storage, createFixture(fixtureName));
    await storage.setItem(SEEDED_KEY, 'true');
  }

  const seeding = seedStorage();
  return { ...storage, getItem: (key) => seeding.then(() => storage.getItem(key)) };
}

function rejectAccess(key: string): Promise<never> {
  return Promise.reject(new Error(`Simulated storage failure: key=${key}`));
}

export function createBrowserStorage(query: URLSearchParams): KeyValueStorage {
  const fixtureName = query.get('fixture');
  const storage =
    fixtureName === null
      ? createIndexedDbStorage('gongbu-dojang')
      : createFixtureStorage(fixtureName);
  if (query.get('storage') === 'read-error') return { ...storage, getItem: rejectAccess };
  if (query.get('storage') === 'write-error') return { ...storage, setItem: rejectAccess };
  return storage;
}
