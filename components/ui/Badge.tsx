import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function Badge({ label }: { label: string }): ReactNode {
  return (
    <View className="max-w-full rounded-xl bg-muted px-2.5 py-1">
      <Text kind="caption" className="font-strong text-foreground">
        {label}
      </Text>
    </View>
  );
}
