import type { KeyValueStorage } from '../../types/services';
import { KEY_PREFIX } from './storageFormat';

export async function listRowKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

export async function removeRowsExcept(
  storage: KeyValueStorage,
  keptKeys: string[],
): Promise<void> {
  for (const key of await listRowKeys(storage)) {
    if (!keptKeys.includes(key)) await storage.removeItem(key);
  }
}
