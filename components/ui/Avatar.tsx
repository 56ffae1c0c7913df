import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function Avatar({ name }: { name: string }): ReactNode {
  const initials = name.split(/\s+/, 2).map(([first]) => first);
  return (
    <View aria-hidden className="h-9 w-9 items-center justify-center rounded-full bg-primary">
      <Text kind="label" className="uppercase text-on-fill" maxFontSizeMultiplier={1.1}>
        {initials.join('')}
      </Text>
    </View>
  );
}
