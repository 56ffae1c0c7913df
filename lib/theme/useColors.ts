import { useColorScheme } from 'nativewind';

import { colorOf, type Tone } from './palette';

export function useIsDark(): boolean {
  return useColorScheme().colorScheme === 'dark';
}

/** For what takes no class name: icons, charts and navigators. */
export function useColors(): (tone: Tone) => string {
  const dark = useIsDark();
  return (tone) => colorOf(tone, dark);
}
