import * as Switch from '@rn-primitives/switch';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { classes } from './classes';
import { Text } from './Text';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function Toggle({ label, hint, value, onChange }: ToggleProps): ReactNode {
  return (
    <Switch.Root
      aria-label={label}
      checked={value}
      onCheckedChange={onChange}
      className="min-h-12 flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1">
        <Text kind="label">{label}</Text>
        {hint ? <Text kind="quiet">{hint}</Text> : null}
      </View>
      <View
        className={classes('w-14 rounded-full p-1', value ? 'items-end bg-primary' : 'items-start bg-field')}
      >
        <Switch.Thumb className="h-6 w-6 rounded-full bg-on-fill" />
      </View>
    </Switch.Root>
  );
}
