import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DayFieldProps } from './dayFieldProps';
import { Text } from './Text';

export function DayField({ label, value, onChange }: DayFieldProps): ReactNode {
  return (
    <View className="min-w-36 flex-1 gap-2">
      <Text kind="label">{label}</Text>
      <input
        type="date"
        aria-label={label}
        max="9998-12-31"
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value || null)}
        className="min-h-12 rounded-md border border-solid border-field bg-background px-3 font-regular text-base text-foreground"
      />
    </View>
  );
}
