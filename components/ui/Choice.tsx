import * as RadioGroup from '@rn-primitives/radio-group';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { classes } from './classes';
import { Text } from './Text';

interface ChoiceProps<T extends string> {
  label: string;
  hideLabel?: boolean;
  options: readonly T[];
  labelOf: (option: T) => string;
  value: T | null;
  onChange: (option: T) => void;
  optionClassName?: string;
}

/** One of a few, as a row of large buttons that wraps. */
export function Choice<T extends string>(props: ChoiceProps<T>): ReactNode {
  const { label, hideLabel, options, labelOf, value, onChange, optionClassName } = props;
  return (
    <View className="gap-2">
      {!hideLabel && <Text kind="label">{label}</Text>}
      <RadioGroup.Root
        aria-label={label}
        value={value ?? ''}
        onValueChange={(option) => option !== value && onChange(option as T)}
        className="flex-row flex-wrap gap-2"
      >
        {options.map((option) => (
          <RadioGroup.Item
            key={option}
            value={option}
            className={classes(
              'min-h-12 min-w-11 max-w-full grow items-center justify-center rounded-md border px-2.5 py-2',
              option === value
                ? 'border-primary bg-primary active:opacity-80'
                : 'border-field active:bg-muted',
              optionClassName,
            )}
          >
            <Text className={classes('text-center text-sm', option === value && 'font-strong text-on-fill')}>
              {labelOf(option)}
            </Text>
          </RadioGroup.Item>
        ))}
      </RadioGroup.Root>
    </View>
  );
}

/** A choice of the surrounding form. */
export function FormChoice<T extends string>({
  name,
  ...props
}: Omit<ChoiceProps<T>, 'value' | 'onChange'> & { name: string }): ReactNode {
  const { value, onChange } = useController({ name }).field;
  return <Choice {...props} value={value} onChange={onChange} />;
}
