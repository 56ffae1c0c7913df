import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { imbalanceLabel } from '@/lib/format/labels';
import { percent } from '@/lib/format/numbers';
import { useFormat } from '@/lib/hooks/useSignedIn';
import { exerciseOf, handsOf } from '@/lib/training/exercises';
import { percentOf, QUANTITY } from '@/lib/training/metrics';
import { perHand } from '@/lib/training/perHand';
import type { Hand } from '@/types/common';
import type { HandSummary, Session } from '@/types/session';

import { HandFigure, HandFigures } from './HandFigure';

/** Each hand's best in the metric that the mode is about. */
export function Headline({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const metric = exerciseOf(session).sessionMetric;
  const imbalance = imbalanceLabel(perHand((hand) => session.summary[hand]?.[metric]));
  const hands = uniq([...handsOf(session.hand), ...(Object.keys(session.summary) as Hand[])]);

  function factsOf(summary: HandSummary | undefined): (string | false)[] {
    if (summary?.peakKg == null) return [t('summary.noValidRep')];
    const share = percentOf(summary.peakKg, session.bodyWeightKg);
    return [
      summary.holdLoadKg !== null && t('metrics.atLoad', { load: format.value(summary.holdLoadKg) }),
      share !== null &&
        t(metric === 'peakKg' ? 'tests.ofBodyWeight' : 'summary.peakShare', { percent: percent(share) }),
    ];
  }

  return (
    <Card title={t(`history.charts.${metric}`)}>
      <HandFigures>
        {hands.map((hand) => (
          <HandFigure
            key={hand}
            hand={hand}
            value={session.summary[hand]?.[metric]}
            quantity={QUANTITY[metric]}
            facts={factsOf(session.summary[hand])}
          />
        ))}
      </HandFigures>
      {imbalance && <Text kind="label">{imbalance}</Text>}
    </Card>
  );
}
