import { extent, mean } from 'd3-array';

import { REAL_PULL_KG } from './measureRep';
import type { Trace } from './trace';

/** An unloaded gauge reads within this of zero. */
export const ZERO_TOLERANCE_KG = 1;
export const TARE_WINDOW_MS = 600;
const STEADY_RANGE_KG = 0.4;
const DRIFT_WINDOW_MS = 2000;
/** Force this far under a pull's peak means that the hand has let go. */
const LET_GO_SHARE = 0.3;

/** The mean of a steady window, or null for an unsteady one. A coarse gauge may flicker by one step. */
export function steadyMeanKg(readingsKg: Iterable<number>, stepKg: number): number | null {
  const [low, high] = extent(readingsKg);
  if (low === undefined || high - low > STEADY_RANGE_KG + stepKg) return null;
  return mean(readingsKg) ?? null;
}

/** Whether the gauge has come to rest away from zero. `peakKg` is that of the open rep, if there is one. */
export function restsOffZero(trace: Trace, peakKg: number | null, stepKg: number): boolean {
  if (trace.lastMs < DRIFT_WINDOW_MS) return false;
  const newestKg = trace.kg[trace.length - 1]!;
  if (Math.abs(newestKg) <= ZERO_TOLERANCE_KG) return false;
  if (peakKg !== null && newestKg > Math.max(REAL_PULL_KG, peakKg * LET_GO_SHARE)) return false;
  const recent = trace.kg.subarray(trace.indexAt(trace.lastMs - DRIFT_WINDOW_MS), trace.length);
  return steadyMeanKg(recent, stepKg) !== null;
}
