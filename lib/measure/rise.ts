import type { Span } from './repDetector';
import { crossingMs, type Trace } from './trace';

const MIN_RFD_HZ = 50;
/** Keeps a gauge that is nominally at the limit from flickering across it. */
const RATE_TOLERANCE = 0.99;
const PLATEAU_MS = 300;
const PLATEAU_SHARE_OF_PEAK = 0.03;

export function isFastEnoughForRfd(sampleHz: number): boolean {
  return sampleHz >= MIN_RFD_HZ * RATE_TOLERANCE;
}

/**
 * The first upward crossing of a level no higher than the rep's peak. When the rep starts above the level
 * it is sought backwards, as far as the sample at `earliest` or a break.
 */
export function riseMs(trace: Trace, span: Span, earliest: number, levelKg: number): number | null {
  const { kg } = trace;
  let i = span.from;
  if (kg[i]! < levelKg) {
    while (kg[i]! < levelKg) i++;
    return crossingMs(trace, i, levelKg);
  }
  for (; i > earliest && !trace.breaksAt(i, span.last); i--) {
    if (kg[i - 1]! < levelKg) return crossingMs(trace, i, levelKg);
  }
  return null;
}

/** Whether force stood still on the way to half the peak, as it does when slack is taken up first. */
export function stalledOnRise(trace: Trace, span: Span, peakKg: number): boolean {
  const { kg } = trace;
  const earliest = trace.indexAt(trace.msAt(span.from) + PLATEAU_MS);
  for (let i = span.from; kg[i]! < peakKg / 2; i++) {
    if (i < earliest) continue;
    const before = trace.indexAt(trace.msAt(i) - PLATEAU_MS);
    if (kg[i]! - kg[before]! < peakKg * PLATEAU_SHARE_OF_PEAK) return true;
  }
  return false;
}
