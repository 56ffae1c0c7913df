import { colorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemeChoice } from '@/types/preferences';

/** In a browser NativeWind's class does not follow the system by itself. */
export function useAppliedTheme(choice: ThemeChoice): void {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  useLayoutEffect(() => {
    colorScheme.set(scheme);
    document.documentElement.style.colorScheme = scheme;
  }, [scheme]);
}
