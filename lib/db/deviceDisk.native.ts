import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';

import type { Area, Disk } from './disk';

const UNFINISHED = '.part';

const texts: Area<string> = {
  read: async (keys) => (keys.length ? (await AsyncStorage.multiGet(keys)).map(([, value]) => value) : []),
  // AsyncStorage throws on an empty list.
  write: async (entries) => (entries.length ? AsyncStorage.multiSet(entries) : undefined),
  remove: async (keys) => (keys.length ? AsyncStorage.multiRemove(keys) : undefined),
  list: async (folder) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(folder)),
  clear: async (folder) => texts.remove(await texts.list(folder)),
};

const fileAt = (key: string): File => new File(Paths.document, key);

function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function keysIn(folder: string): string[] {
  const directory = new Directory(Paths.document, folder);
  return (directory.exists ? directory.list() : [])
    .flatMap((entry) =>
      entry instanceof Directory ? keysIn(`${folder}${entry.name}/`) : folder + entry.name,
    )
    .filter((key) => !key.endsWith(UNFINISHED));
}

const files: Area<Uint8Array> = {
  read: (keys) => Promise.all(keys.map(fileAt).map((file) => (file.exists ? file.bytes() : null))),
  async write(entries) {
    for (const [key, bytes] of entries) {
      // Written beside its place and then moved, so a crash or a full disk never leaves half a file.
      const unfinished = fileAt(key + UNFINISHED);
      unfinished.create({ intermediates: true, overwrite: true });
      unfinished.write(bytes);
      await unfinished.move(fileAt(key), { overwrite: true });
    }
  },
  remove: async (keys) => keys.map(fileAt).forEach(discard),
  list: async (folder) => keysIn(folder),
  clear: async (folder) => discard(new Directory(Paths.document, folder)),
};

export const deviceDisk: Disk = { texts, files };
