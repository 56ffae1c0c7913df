import { createStore, delMany, getMany, promisifyRequest, setMany } from 'idb-keyval';

import type { Area, Disk } from './disk';

function area<T>(name: string): Area<T> {
  const store = createStore(`grip-strength-${name}`, name);
  const list = (folder: string): Promise<string[]> =>
    store('readonly', (entries) =>
      promisifyRequest(entries.getAllKeys(IDBKeyRange.bound(folder, `${folder}\uffff`))),
    ) as Promise<string[]>;
  return {
    read: async (keys) => (await getMany<T | undefined>(keys, store)).map((value) => value ?? null),
    write: (entries) => setMany(entries, store),
    remove: (keys) => delMany(keys, store),
    list,
    clear: async (folder) => delMany(await list(folder), store),
  };
}

// Without this a browser that is short of space may evict unsent sessions.
void navigator.storage?.persist();

export const deviceDisk: Disk = { texts: area('texts'), files: area('files') };
