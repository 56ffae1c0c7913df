import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EXERCISE_ICONS } from '@/components/setup/exerciseIcons';
import { SyncMark } from '@/components/sync/SyncMark';
import { Badge } from '@/components/ui/Badge';
import { PressableCard } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { IconTile } from '@/components/ui/Icon';
import { Circle, CircleCheck } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { dateLabel, exerciseLabel, handValuesLabel, joinFacts, placementLabel } from '@/lib/format/labels';
import { useFormat } from '@/lib/hooks/useSignedIn';
import { exerciseIdOf, exerciseOf } from '@/lib/training/exercises';
import { QUANTITY } from '@/lib/training/metrics';
import { perHand } from '@/lib/training/perHand';
import { totalOf } from '@/lib/training/scoring';
import type { ListedSession } from '@/types/session';

export function sessionHref(id: string, athleteId: string): Href {
  return { pathname: '/session/[id]', params: { id, athlete: athleteId } };
}

interface SessionCardProps {
  session: ListedSession;
  /** Set while sessions are being picked, when a tap selects instead of opening. */
  picking?: { selected: boolean; toggle: () => void };
}

export function SessionCard({ session, picking }: SessionCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const metric = exerciseOf(session).sessionMetric;
  const bests = handValuesLabel(
    perHand((hand) => session.summary[hand]?.[metric]),
    format,
    QUANTITY[metric],
  );
  return (
    <PressableCard
      role={picking ? 'checkbox' : 'button'}
      aria-checked={picking?.selected}
      onPress={picking?.toggle ?? (() => router.push(sessionHref(session.id, session.athleteId)))}
      className={classes('gap-2', picking?.selected && 'border-primary')}
    >
      <View className="flex-row items-center gap-3">
        <IconTile
          of={picking ? (picking.selected ? CircleCheck : Circle) : EXERCISE_ICONS[exerciseIdOf(session)]}
        />
        <View className="flex-1">
          <Text kind="strong">{exerciseLabel(session)}</Text>
          <Text kind="quiet">{dateLabel(session.startedAt, 'moment')}</Text>
        </View>
        {session.demo && <Badge label={t('common.demo')} />}
      </View>
      <Text kind="strong">
        {bests ? <Text className="text-quiet">{`${t(`metrics.${metric}.short`)}  `}</Text> : null}
        {bests || t('summary.noValidRep')}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text kind="caption" className="shrink">
          {joinFacts(
            placementLabel(session),
            t('live.reps', { count: totalOf(session, 'reps') }),
            t('history.quality', { score: session.qualityScore }),
          )}
        </Text>
        <SyncMark status={session.status} />
      </View>
    </PressableCard>
  );
}
