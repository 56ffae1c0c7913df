import { create } from 'zustand';

import { deviceDisk } from '@/lib/db/deviceDisk';
import { Entries } from '@/lib/db/entries';
import { StoredValue } from '@/lib/db/storedValue';
import { type PhoneSettings, phoneSettingsSchema } from '@/types/preferences';

const stored = new StoredValue(new Entries(deviceDisk.texts), 'settings', phoneSettingsSchema);

export const useSettings = create<PhoneSettings>(() => stored.value);

export async function loadSettings(): Promise<void> {
  await stored.load();
  useSettings.setState(stored.value);
}

/** Takes effect at once, and rejects if it could not be kept for the next start. */
export function changeSettings(fields: Partial<PhoneSettings>): Promise<void> {
  useSettings.setState(fields);
  return stored.update(fields);
}
