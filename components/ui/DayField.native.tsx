import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { dateLabel } from '@/lib/format/labels';
import { useToday } from '@/lib/hooks/useToday';
import { useIsDark } from '@/lib/theme/useColors';
import { dayOf } from '@/lib/training/dates';

import { Button } from './Button';
import type { DayFieldProps } from './dayFieldProps';
import { CalendarDays } from './icons';

export function DayField({ label, emptyLabel, value, onChange }: DayFieldProps): ReactNode {
  const [open, setOpen] = useState(false);
  const themeVariant = useIsDark() ? 'dark' : 'light';
  const today = useToday();
  const day = value ? parseISO(value) : new Date(today);

  function choose(date: Date): void {
    setOpen(false);
    onChange(dayOf(date));
  }

  return (
    <View className="w-full gap-2">
      <Button
        kind="outline"
        icon={CalendarDays}
        label={`${label}: ${value ? dateLabel(day) : emptyLabel}`}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          value={day}
          display="inline"
          themeVariant={themeVariant}
          onValueChange={(_, date) => choose(date)}
          onDismiss={() => setOpen(false)}
        />
      )}
    </View>
  );
}
