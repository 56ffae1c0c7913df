import { max } from 'd3-array';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartFrame, type XAxis } from '@/components/charts/ChartFrame';
import { Band, Level } from '@/components/charts/marks';
import { forceFeed } from '@/lib/bluetooth/forceFeed';
import { useFormat } from '@/lib/hooks/useSignedIn';
import { HOLD_FLOOR } from '@/lib/measure/clocks';
import { OVERLOAD_KG } from '@/lib/measure/measureRep';
import { shareOf } from '@/lib/training/perHand';
import type { Run } from '@/stores/live/state';
import type { PerHand } from '@/types/common';

import { ROLLING_MS, RollingCurve } from './RollingCurve';
import { useGuidance } from './useGuidance';

const HEADROOM = 1.2;
const LOWEST_TOP_KG = 20;
/** With nothing known of the athlete. */
const USUAL_PEAK_KG = 50;

/** The graph's top. It is set from what is known, and rises only when a pull would leave the graph. */
function useTopKg({ draft: { start }, pacer }: Run, bestKg: PerHand<number> = {}): number {
  const [seenKg, setSeenKg] = useState(() => max(pacer.recorder.reps, (rep) => rep.peakKg) ?? 0);
  const knownKg =
    max([start.maxKg, start.thresholdKg ?? {}, bestKg].flatMap((kg) => Object.values(kg))) ?? USUAL_PEAK_KG;
  const topKg = Math.max(LOWEST_TOP_KG, HEADROOM * Math.max(seenKg, knownKg));
  useEffect(
    () =>
      forceFeed.subscribe(({ kg, count }) => {
        const peakKg = Math.max(...kg.subarray(0, count));
        if (peakKg > topKg) setSeenKg(Math.min(peakKg, OVERLOAD_KG));
      }),
    [topKg],
  );
  return topKg;
}

export function LiveGraph({ run, bestKg }: { run: Run; bestKg?: PerHand<number> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { routine, recorder } = run.pacer;
  const { hand = 'both', attempt = 1 } = useGuidance('hand', 'attempt');
  const effort = routine.efforts?.[attempt - 1];
  const targetKg = (effort ? shareOf(run.draft.start.maxKg, effort) : routine.targetKg)[hand];
  const best = bestKg?.[hand];
  const xAxis: XAxis = {
    domain: [-ROLLING_MS, 0],
    ticks: () => [-ROLLING_MS, -ROLLING_MS / 2, 0],
    label: (ms) => (ms === 0 ? t('live.now') : t('common.seconds', { value: `−${-ms / 1000}` })),
  };
  return (
    <ChartFrame
      className="absolute inset-0"
      description={t('live.graph')}
      xAxis={xAxis}
      yDomain={[0, useTopKg(run, bestKg)]}
      quantity="kg"
      overlay={(plot) => <RollingCurve recorder={recorder} plot={plot} />}
    >
      {(plot) => (
        <>
          {targetKg !== undefined && routine.holdToFailure && (
            <Band plot={plot} low={targetKg * HOLD_FLOOR} high={targetKg} tone="success" />
          )}
          {targetKg !== undefined && (
            <Level
              plot={plot}
              value={targetKg}
              tone="success"
              labelBelow={targetKg <= (best ?? 0)}
              label={t(effort || routine.thresholdKg ? 'live.target' : 'live.halfOfMax', {
                load: format.value(targetKg),
              })}
            />
          )}
          {best !== undefined && (
            <Level
              plot={plot}
              value={best}
              labelBelow={best < (targetKg ?? 0)}
              label={t('live.best', { load: format.value(best) })}
            />
          )}
        </>
      )}
    </ChartFrame>
  );
}
