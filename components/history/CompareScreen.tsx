import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AthleteProps } from '@/components/athletes/forAthlete';
import { SessionGone } from '@/components/session/SessionDetailScreen';
import { Card } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { Notice } from '@/components/ui/Notice';
import { Page, Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/states';
import { DENSE, Text } from '@/components/ui/Text';
import { dateLabel, exerciseLabel, placementLabel } from '@/lib/format/labels';
import { useSessionsById } from '@/lib/hooks/useSessions';
import { useFormat } from '@/lib/hooks/useSignedIn';
import { differences, handPairs } from '@/lib/training/compare';
import { type Quantity, QUANTITY } from '@/lib/training/metrics';
import { totalOf } from '@/lib/training/scoring';
import type { Session } from '@/types/session';

const METRICS = ['peakKg', 'meanKg', 'longestHoldS', 'rfdKgPerS', 'powerIndex'] as const;

type Value = number | null | undefined;
type Row = [label: string, quantity: Quantity, earlier: Value, later: Value];

function Line({ label, cells, heads }: { label: string; cells: string[]; heads?: boolean }): ReactNode {
  return (
    <View
      role="row"
      className={classes('flex-row items-center', !heads && 'min-h-10 border-t border-border py-1')}
    >
      <Text
        role={heads ? 'columnheader' : 'rowheader'}
        kind={heads ? 'strong' : 'quiet'}
        maxFontSizeMultiplier={DENSE}
        className="flex-[1.7]"
      >
        {label}
      </Text>
      {cells.map((cell, column) => (
        <Text
          key={column}
          role={heads ? 'columnheader' : 'cell'}
          kind={heads ? 'caption' : 'label'}
          maxFontSizeMultiplier={DENSE}
          className={classes('flex-1 text-right', !heads && (column === 2 ? 'text-accent' : 'font-regular'))}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

function Deltas({ title, rows }: { title: string; rows: Row[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card className="pb-1">
      <View role="table" aria-label={title} className="gap-1">
        <Line
          heads
          label={title}
          cells={[t('history.compare.earlier'), t('history.compare.later'), t('history.compare.change')]}
        />
        {rows
          .filter(([, , earlier, later]) => (earlier ?? later) != null)
          .map(([label, quantity, earlier, later]) => {
            const unit = format.unit(quantity);
            return (
              <Line
                key={label}
                label={unit ? `${label} (${unit})` : label}
                cells={[
                  format.number(earlier, quantity),
                  format.number(later, quantity),
                  format.delta(earlier, later, quantity),
                ]}
              />
            );
          })}
      </View>
    </Card>
  );
}

function Comparison({ a, b }: { a: Session; b: Session }): ReactNode {
  const { t } = useTranslation();
  const unlike = differences(a, b).map((condition) => t(`history.compare.conditions.${condition}`));
  const whole = (label: string, quantity: Quantity, valueOf: (session: Session) => Value): Row => [
    label,
    quantity,
    valueOf(a),
    valueOf(b),
  ];
  return (
    <Page>
      <View className="flex-row gap-3">
        {[a, b].map((session) => (
          <Card key={session.id} className="flex-1 gap-0.5 p-3">
            <Text kind="caption">
              {t(session === a ? 'history.compare.earlier' : 'history.compare.later')}
            </Text>
            <Text kind="label">{exerciseLabel(session)}</Text>
            <Text kind="quiet">{dateLabel(session.startedAt, 'fullMoment')}</Text>
            <Text kind="quiet">{placementLabel(session)}</Text>
          </Card>
        ))}
      </View>
      {unlike.length > 0 && (
        <Notice
          title={t('history.compare.unlike')}
          text={t('history.compare.differ', { what: unlike.join(', ') })}
        />
      )}
      {handPairs(a, b).map(([ofA, ofB]) => {
        const [earlier, later] = [a.summary[ofA], b.summary[ofB]];
        const title =
          ofA === ofB
            ? t(`common.handsInFull.${ofA}`)
            : t('history.compare.hands', {
                earlier: t(`common.hands.${ofA}`),
                later: t(`common.hands.${ofB}`),
              });
        const rows = METRICS.map((metric): Row => [
          t(`metrics.${metric}.short`),
          QUANTITY[metric],
          earlier?.[metric],
          later?.[metric],
        ]);
        return (
          <Deltas
            key={ofA}
            title={title}
            rows={[...rows, [t('summary.load'), 'kg', earlier?.holdLoadKg, later?.holdLoadKg]]}
          />
        );
      })}
      <Deltas
        title={t('history.compare.session')}
        rows={[
          whole(t('metrics.qualityScore.name'), 'score', (session) => session.qualityScore),
          whole(t('summary.repsDone'), 'score', (session) => totalOf(session, 'reps')),
          whole(t('summary.validReps'), 'score', (session) => totalOf(session, 'validReps')),
          whole(t('summary.added'), 'kg', (session) => session.addedLoadKg),
          whole(t('summary.rpeShort'), 'score', (session) => session.rpe),
        ]}
      />
    </Page>
  );
}

export function CompareScreen({ athleteId }: AthleteProps): ReactNode {
  const { t } = useTranslation();
  const ids = useLocalSearchParams<{ a: string; b: string }>();
  return (
    <Screen title={t('history.compare.title')}>
      <Loaded query={useSessionsById(athleteId, [ids.a, ids.b])}>
        {([a, b]) => (a && b ? <Comparison a={a} b={b} /> : <SessionGone />)}
      </Loaded>
    </Screen>
  );
}
