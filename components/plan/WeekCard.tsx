import { parseISO } from 'date-fns/parseISO';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card, PressableCard } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { Circle, CircleCheck } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { dateLabel } from '@/lib/format/labels';
import { percent } from '@/lib/format/numbers';
import { useFormat } from '@/lib/hooks/useSignedIn';
import { useToday } from '@/lib/hooks/useToday';
import { dayOf } from '@/lib/training/dates';
import { type PlanWeek, STEP_UP_QUALITY } from '@/lib/training/plan';

import { openPlanned, prescriptionLabel } from './prescription';

export function WeekCard({
  week: { week, share, guidance, sessions, lastWeekQuality },
}: {
  week: PlanWeek;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = dayOf(useToday());
  const quality =
    lastWeekQuality !== null &&
    t(lastWeekQuality >= STEP_UP_QUALITY ? 'plan.steppedUp' : 'plan.heldBack', {
      quality: Math.floor(lastWeekQuality),
      needed: STEP_UP_QUALITY,
    });
  return (
    <Card
      title={t('plan.week', { week })}
      aside={<Badge label={t('plan.share', { percent: percent(100 * share) })} />}
    >
      {sessions[0] && <Text kind="label">{prescriptionLabel(sessions[0].setup, format)}</Text>}
      <Text kind="quiet">{compact([t(`plan.guidance.${guidance}`), quality]).join(' ')}</Text>
      <View className="flex-row gap-3">
        {sessions.map((session) => (
          <PressableCard
            key={session.id}
            onPress={() => openPlanned(session)}
            className={classes(
              'flex-1 gap-1 p-3',
              session.day === today && !session.done && 'border-primary bg-accent-soft',
            )}
          >
            <Text kind="label">{dateLabel(parseISO(session.day), 'weekday')}</Text>
            <View className="flex-row items-center gap-1.5">
              <Icon
                of={session.done ? CircleCheck : Circle}
                tone={session.done ? 'success' : 'quiet'}
                size={16}
              />
              <Text kind="quiet" className="shrink">
                {t(session.done ? 'common.done' : session.day === today ? 'plan.today' : 'plan.toDo')}
              </Text>
            </View>
          </PressableCard>
        ))}
      </View>
    </Card>
  );
}
