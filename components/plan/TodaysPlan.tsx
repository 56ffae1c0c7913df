import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { CalendarDays, CircleCheck } from '@/components/ui/icons';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { dateLabel } from '@/lib/format/labels';
import { usePlan } from '@/lib/hooks/usePlan';
import { useFormat } from '@/lib/hooks/useSignedIn';
import { useToday } from '@/lib/hooks/useToday';
import { dayOf } from '@/lib/training/dates';
import { nextPlanned } from '@/lib/training/plan';

import { openPlanned, prescriptionLabel } from './prescription';

export function TodaysPlan(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const current = usePlan().data;
  if (!current) return null;

  const next = nextPlanned(current.weeks, today);
  if (next && !next.done && next.day === dayOf(today)) {
    return (
      <View className="gap-3 rounded-lg bg-accent-soft p-4">
        <Heading>{t('plan.todayTitle')}</Heading>
        <Text kind="label">{prescriptionLabel(next.setup, format)}</Text>
        <Button large label={t('plan.start')} onPress={() => openPlanned(next)} />
      </View>
    );
  }
  const detail = next
    ? next.done
      ? t('plan.doneToday')
      : t('plan.restDay', { day: dateLabel(parseISO(next.day), 'weekday') })
    : t('plan.over');
  return (
    <LinkRow
      icon={next?.done ? CircleCheck : CalendarDays}
      title={t('plan.todayTitle')}
      detail={detail}
      onPress={() => router.navigate(next ? '/coach' : '/test/maxPull')}
    />
  );
}
