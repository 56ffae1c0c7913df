import { useSyncExternalStore } from 'react';

import { forceFeed } from '@/lib/bluetooth/forceFeed';

/** Something about the newest sample. The component redraws only when that answer changes. */
export function useForce<T extends string | boolean>(read: (kg: number) => T): T {
  return useSyncExternalStore(forceFeed.subscribe, () => read(forceFeed.newestKg));
}
