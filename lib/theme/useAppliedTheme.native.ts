import { colorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';

import type { ThemeChoice } from '@/types/preferences';

export function useAppliedTheme(choice: ThemeChoice): void {
  useLayoutEffect(() => colorScheme.set(choice), [choice]);
}
