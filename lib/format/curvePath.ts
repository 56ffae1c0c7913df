import type { Curve } from '@/lib/measure/storedCurve';
import { thinCurve } from '@/lib/measure/thin';
import type { MeasuredRep } from '@/types/rep';
import type { Gap } from '@/types/trace';

export const REP_MARGIN_MS = 400;

type Scale = (value: number) => number;

/** A window of a curve as SVG path data, thinned to the pixels it spans and broken at its gaps. */
export function curvePath(curve: Curve, gaps: Gap[], window: Gap, x: Scale, y: Scale): string {
  const point = (index: number): string =>
    `${x(curve.msAt(index)).toFixed(1)} ${y(curve.kg[index]!).toFixed(1)}`;
  return thinCurve(curve, gaps, window, Math.max(1, x(window.toMs) - x(window.fromMs)))
    .map((stretch) => `M${stretch.map(point).join('L')}`)
    .join('');
}

export function windowAround(rep: MeasuredRep): Gap {
  return {
    fromMs: Math.min(rep.startMs, rep.rise20Ms ?? Infinity) - REP_MARGIN_MS,
    toMs: rep.endMs + REP_MARGIN_MS,
  };
}

/** One rep, on an axis whose zero is its start. */
export function attemptPath(curve: Curve, gaps: Gap[], rep: MeasuredRep, x: Scale, y: Scale): string {
  const window = { fromMs: rep.startMs - REP_MARGIN_MS, toMs: rep.endMs + REP_MARGIN_MS };
  return curvePath(curve, gaps, window, (ms) => x(ms - rep.startMs), y);
}
