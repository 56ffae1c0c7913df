import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TrendChart } from '@/components/charts/TrendChart';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { placementLabel } from '@/lib/format/labels';
import { percent } from '@/lib/format/numbers';
import { useFormat } from '@/lib/hooks/useSignedIn';
import { NORMAL_VARIATION_PCT } from '@/lib/training/benchmarks';
import { percentOf } from '@/lib/training/metrics';
import { perHand } from '@/lib/training/perHand';
import type { Benchmark } from '@/types/benchmark';

const SCALES = ['absolute', 'relative'] as const;

/** `marks` are one test's results on one grip and edge, newest first. */
export function TrendCard({ marks }: { marks: Benchmark[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [scale, setScale] = useState<(typeof SCALES)[number]>('absolute');
  const { unit, testType, date } = marks[0]!;
  const relative = scale === 'relative';
  const relativeUnit = t(unit === 'kg/s' ? 'tests.percentOfBodyWeightPerS' : 'tests.percentOfBodyWeight');

  const lines = perHand((hand) => {
    const points = marks.flatMap((mark) => {
      const value = relative ? percentOf(mark.value, mark.bodyWeightKg) : mark.value;
      return mark.hand === hand && value !== null ? { at: mark.date, value } : [];
    });
    return points.length > 0 ? points.reverse() : null;
  });
  const bands = perHand((hand): [number, number] | null => {
    const previous = lines[hand]?.at(-2)?.value;
    const spread = NORMAL_VARIATION_PCT / 100;
    return testType === 'maxPull' && previous ? [previous * (1 - spread), previous * (1 + spread)] : null;
  });

  return (
    <Card title={placementLabel(marks[0]!)}>
      {unit !== 's' && marks.some((mark) => mark.bodyWeightKg) && (
        <Choice
          hideLabel
          label={t('tests.scale')}
          options={SCALES}
          labelOf={(option) => (option === 'relative' ? relativeUnit : format.unit(unit))}
          value={scale}
          onChange={setScale}
        />
      )}
      <TrendChart
        lines={lines}
        bands={bands}
        period={{ from: +subDays(marks.at(-1)!.date, 2), to: +addDays(date, 2) }}
        quantity={relative ? 'index' : unit}
        unitLabel={relative ? relativeUnit : undefined}
        labelOf={({ value }) => (relative ? percent(value) : format.value(value, unit))}
      />
      {Object.keys(bands).length > 0 && <Text kind="quiet">{t('tests.band')}</Text>}
    </Card>
  );
}
