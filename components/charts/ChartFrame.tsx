import { scaleLinear } from 'd3-scale';
import { Fragment, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Text, type TextProps } from 'react-native-svg';

import { useFormat } from '@/lib/hooks/useSignedIn';
import { FONTS, type Tone } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/useColors';
import type { Quantity } from '@/lib/training/metrics';

const MARGIN = { top: 24, right: 14, bottom: 22, left: 32 };
const TICK_SPACING = { x: 72, y: 40 };

/** The drawing area. `y` takes stored values, whatever units the axis shows. */
export interface Plot {
  x(value: number): number;
  y(value: number): number;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface XAxis {
  domain: [number, number];
  ticks(count: number): number[];
  label(value: number): string;
}

interface ChartFrameProps {
  /** The chart in words. */
  description: string;
  xAxis: XAxis;
  yDomain: [number, number];
  quantity: Quantity;
  unitLabel?: string;
  className?: string;
  children(plot: Plot): ReactNode;
  /** Views laid over the drawing. */
  overlay?(plot: Plot): ReactNode;
}

export function ChartLabel({ tone = 'quiet', ...props }: TextProps & { tone?: Tone }): ReactNode {
  return <Text fill={useColors()(tone)} fontFamily={FONTS.regular} fontSize={12} {...props} />;
}

/** Axes and a grid at the size of their container. */
export function ChartFrame(props: ChartFrameProps): ReactNode {
  const { description, xAxis, yDomain, quantity, unitLabel, className = 'h-52', children, overlay } = props;
  const format = useFormat();
  const color = useColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const box = { ...MARGIN, right: width - MARGIN.right, bottom: height - MARGIN.bottom };
  const yTicks = Math.max(2, Math.min(6, (box.bottom - box.top) / TICK_SPACING.y));
  const shownDomain = yDomain.map((value) => format.convert(value, quantity));
  const shownY = scaleLinear(shownDomain, [box.bottom, box.top]).nice(yTicks).clamp(true);
  const plot: Plot = {
    ...box,
    x: scaleLinear(xAxis.domain, [box.left, box.right]),
    y: (value) => shownY(format.convert(value, quantity)),
  };

  return (
    <View
      className={className}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <View accessible role="img" aria-label={description} className="absolute inset-0 web:contain-strict">
        {width > 0 && (
          <Svg width={width} height={height} style={{ position: 'absolute' }}>
            <ChartLabel x={0} y={11}>
              {unitLabel ?? format.unit(quantity)}
            </ChartLabel>
            {shownY.ticks(yTicks).map((tick) => (
              <Fragment key={tick}>
                <Line
                  x1={box.left}
                  x2={box.right}
                  y1={shownY(tick)}
                  y2={shownY(tick)}
                  stroke={color('border')}
                />
                <ChartLabel x={box.left - 6} y={shownY(tick) + 4} textAnchor="end">
                  {String(tick)}
                </ChartLabel>
              </Fragment>
            ))}
            {xAxis.ticks(Math.max(2, Math.floor(width / TICK_SPACING.x))).map((tick) => (
              <ChartLabel
                key={tick}
                x={plot.x(tick)}
                y={height - 4}
                textAnchor={plot.x(tick) > box.right - MARGIN.right ? 'end' : 'middle'}
              >
                {xAxis.label(tick)}
              </ChartLabel>
            ))}
            {children(plot)}
          </Svg>
        )}
      </View>
      {width > 0 && overlay?.(plot)}
    </View>
  );
}
