import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { ChartLabel } from '@/components/charts/ChartFrame';
import { Stroke } from '@/components/charts/marks';
import { useColors } from '@/lib/theme/useColors';

const FINGERS = [
  [92, 30],
  [105, 34],
  [118, 33],
  [131, 27],
] as const;
const LABELS = [
  ['edge', 66],
  ['gauge', 106],
  ['anchor', 136],
] as const;

export function RigDrawing(): ReactNode {
  const { t } = useTranslation();
  const color = useColors();
  const outline = { stroke: color('foreground'), strokeWidth: 2, fill: color('card') };
  return (
    <View
      accessible
      role="img"
      aria-label={t('tests.drawing.words')}
      className="h-36 overflow-hidden rounded-md bg-accent-soft"
    >
      <Svg width="100%" height="100%" viewBox="0 0 260 156">
        <Stroke
          tone="quiet"
          d="M58 146H176M104 78L117 92L130 78M117 120V131M109 146V139a8 8 0 0 1 16 0V146"
          strokeLinecap="round"
        />
        <G {...outline}>
          <Rect x={80} y={46} width={75} height={32} rx={7} />
          <Stroke {...outline} d="M102 -2V12C102 18 92 20 92 32V42H144V32C144 20 134 18 134 12V-2" />
          {FINGERS.map(([x, length]) => (
            <Stroke key={x} {...outline} d={`M${x} 38v${length - 12}a6.5 6.5 0 0 0 13 0V38`} />
          ))}
        </G>
        <Rect x={104} y={90} width={26} height={32} rx={8} fill={color('primary')} />
        <Circle cx={117} cy={106} r={3.5} fill={color('on-fill')} />
        <Stroke d="M54 74V22M44 33L54 22L64 33" strokeWidth={3} strokeLinecap="round" />
        <Stroke tone="quiet" d="M162 62H184M138 102H184M133 132H184" strokeWidth={1} />
        {LABELS.map(([part, y]) => (
          <ChartLabel key={part} x={190} y={y} fontSize={13}>
            {t(`tests.drawing.${part}`)}
          </ChartLabel>
        ))}
      </Svg>
    </View>
  );
}
