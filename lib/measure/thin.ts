import type { Gap } from '@/types/trace';

import type { Curve } from './storedCurve';

/**
 * Picks the samples worth drawing in a window so many columns wide: each column's lowest and highest, so no
 * peak is lost. Returns their indexes, as one list for each unbroken stretch.
 */
export function thinCurve(curve: Curve, gaps: Gap[], window: Gap, columns: number): number[][] {
  const first = Math.max(0, curve.indexAt(window.fromMs) - 1);
  const end = Math.min(curve.length, curve.indexAt(window.toMs) + 1);
  const columnMs = (window.toMs - window.fromMs) / columns;
  const starts = [0, ...gaps.map((gap) => curve.indexAt(gap.toMs))];
  const ends = [...gaps.map((gap) => curve.indexAt(gap.fromMs) + 1), curve.length];
  return starts
    .map((start, i) => extremes(curve, Math.max(first, start), Math.min(end, ends[i]!), columnMs))
    .filter((stretch) => stretch.length > 0);
}

function extremes(curve: Curve, from: number, end: number, columnMs: number): number[] {
  if (from >= end) return [];
  const { kg } = curve;
  const picked = [from];
  for (let i = from + 1; i < end;) {
    // Columns are fixed in time, so a scrolling curve keeps its shape.
    const columnEnd = Math.min(end, curve.indexAt((Math.floor(curve.msAt(i) / columnMs) + 1) * columnMs));
    let low = i;
    let high = i;
    for (i++; i < columnEnd; i++) {
      if (kg[i]! < kg[low]!) low = i;
      if (kg[i]! > kg[high]!) high = i;
    }
    picked.push(Math.min(low, high));
    if (low !== high) picked.push(Math.max(low, high));
  }
  if (picked.at(-1) !== end - 1) picked.push(end - 1);
  return picked;
}
