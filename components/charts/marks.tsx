import { scaleUtc } from 'd3-scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Path, type PathProps, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { clockLabel } from '@/lib/format/labels';
import { t as translate } from '@/lib/i18n';
import type { Tone } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/useColors';
import type { Hand } from '@/types/common';

import { ChartLabel, type Plot, type XAxis } from './ChartFrame';

/** Hands differ by dash as well as by colour. */
const DASHES: Record<Hand, string | undefined> = { left: undefined, right: '7 4', both: '2 4' };

export function Stroke({ tone = 'accent', ...path }: PathProps & { tone?: Tone }): ReactNode {
  return <Path fill="none" stroke={useColors()(tone)} strokeWidth={2} strokeLinejoin="round" {...path} />;
}

export function HandStroke({ hand, ...path }: PathProps & { hand: Hand }): ReactNode {
  return <Stroke tone={`hand-${hand}`} strokeDasharray={DASHES[hand]} {...path} />;
}

export function HandLegend({
  hands,
  detailOf,
}: {
  hands: Hand[];
  detailOf?: (hand: Hand) => string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-5 gap-y-1">
      {hands.map((hand) => (
        <View key={hand} className="max-w-full flex-row items-center gap-2">
          <Svg width={18} height={4} aria-hidden>
            <HandStroke hand={hand} d="M0 2H18" strokeWidth={3} />
          </Svg>
          <Text kind="quiet">{t(`common.hands.${hand}`)}</Text>
          {detailOf && (
            <Text kind="label" className="shrink">
              {detailOf(hand)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

interface ShadeProps {
  plot: Pick<Plot, 'x' | 'top' | 'bottom'>;
  from: number;
  to: number;
  tone: Tone;
}

/** Tints a stretch of the x axis. */
export function Shade({ plot: { x, top, bottom }, from, to, tone }: ShadeProps): ReactNode {
  const width = Math.max(1, x(to) - x(from));
  return (
    <Rect x={x(from)} width={width} y={top} height={bottom - top} fill={useColors()(tone)} opacity={0.14} />
  );
}

/** Tints a stretch of the y axis. */
export function Band({
  plot,
  low,
  high,
  tone,
}: {
  plot: Plot;
  low: number;
  high: number;
  tone: Tone;
}): ReactNode {
  const area = { x: Number, top: plot.y(high), bottom: plot.y(low) };
  return <Shade plot={area} from={plot.left} to={plot.right} tone={tone} />;
}

interface LevelProps {
  plot: Plot;
  value: number;
  label: string;
  tone?: Tone;
  labelBelow?: boolean;
}

/** A labelled line across the chart. */
export function Level({ plot, value, label, tone = 'quiet', labelBelow }: LevelProps): ReactNode {
  const y = plot.y(value);
  return (
    <>
      <Line
        x1={plot.left}
        x2={plot.right}
        y1={y}
        y2={y}
        stroke={useColors()(tone)}
        strokeWidth={1.5}
        strokeDasharray="5 4"
      />
      <ChartLabel tone={tone} x={plot.left + 4} y={y + (labelBelow ? 15 : -6)}>
        {label}
      </ChartLabel>
    </>
  );
}

/** An axis in a session's milliseconds, labelled in seconds or in minutes. */
export function elapsedAxis(fromMs: number, toMs: number): XAxis {
  const inMinutes = toMs >= 60_000;
  return {
    domain: [fromMs, toMs],
    ticks: (count) =>
      scaleUtc([Math.max(0, fromMs), toMs], [0, 1])
        .ticks(count)
        .map(Number),
    label: (ms) => (inMinutes ? clockLabel(ms / 1000) : translate('common.seconds', { value: ms / 1000 })),
  };
}
