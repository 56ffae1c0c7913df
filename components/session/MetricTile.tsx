import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { classes } from '@/components/ui/classes';
import { DENSE, Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toasts';
import { joinFacts } from '@/lib/format/labels';
import { useFormat } from '@/lib/hooks/useSignedIn';
import { t } from '@/lib/i18n';
import { type Metric, QUANTITY } from '@/lib/training/metrics';

export function explain(metric: Metric): void {
  toast({ title: t(`metrics.${metric}.name`), text: t(`metrics.${metric}.about`) });
}

interface MetricTileProps {
  metric: Metric;
  value: number | null;
  leading?: boolean;
  footnote?: string;
}

/** One figure of a rep. A tap says what it means. */
export function MetricTile({ metric, value, leading, footnote }: MetricTileProps): ReactNode {
  const format = useFormat();
  const quantity = QUANTITY[metric];
  return (
    <Pressable
      role="button"
      aria-label={joinFacts(`${t(`metrics.${metric}.name`)} ${format.value(value, quantity)}`, footnote)}
      onPress={() => explain(metric)}
      className={classes(
        'flex-1 items-center rounded-md py-1.5 active:opacity-70',
        leading ? 'bg-accent-soft' : 'bg-muted',
      )}
    >
      <Text kind="caption" maxFontSizeMultiplier={DENSE} className="text-center">
        {format.withUnit(t(`metrics.${metric}.short`), quantity)}
      </Text>
      <Text kind="heading" maxFontSizeMultiplier={DENSE} className={leading ? 'text-accent' : undefined}>
        {format.number(value, quantity)}
      </Text>
      {footnote ? (
        <Text kind="caption" maxFontSizeMultiplier={DENSE}>
          {footnote}
        </Text>
      ) : null}
    </Pressable>
  );
}
