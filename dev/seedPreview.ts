import type { Page } from '@playwright/test';
import type { PersistedState } from '../src/types/state';
import { createFakeStorage } from './fakes/createFakeStorage';
import { writeFixture } from './fixtures/writeFixture';

/** Puts `state` into the preview's IndexedDB, for the next launch in this browser context. */
export async function seedPreview(page: Page, state: PersistedState): Promise<void> {
  const storage = createFakeStorage();
  await writeFixture(storage, state);
  // Any page of the preview's origin that does not start the app.
  await page.goto('/metadata.json');
  await page.evaluate(
    (rows) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open('gongbu-dojang');
        request.onupgradeneeded = () => {
          const store = request.result.createObjectStore('rows');
          for (const [key, value] of rows) store.put(value, key);
        };
        request.onsuccess = () => resolve(request.result.close());
        request.onerror = () => reject(request.error);
      }),
    [...storage.rows],
  );
}
