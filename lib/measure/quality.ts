import { group, mean } from 'd3-array';

import type { MeasuredRep } from '@/types/rep';

/**
 * 60 points for the share of valid reps and 40 for how alike their peaks are. Each peak is held against its
 * own hand's mean, so a weaker hand costs nothing.
 */
export function qualityScore(reps: readonly Pick<MeasuredRep, 'valid' | 'hand' | 'peakKg'>[]): number {
  const valid = reps.filter((rep) => rep.valid);
  if (valid.length === 0) return 0;
  const squares = [...group(valid, (rep) => rep.hand).values()].flatMap((ofHand) => {
    const meanKg = mean(ofHand, (rep) => rep.peakKg)!;
    return ofHand.map((rep) => (rep.peakKg / meanKg - 1) ** 2);
  });
  const variation = Math.sqrt(mean(squares)!);
  return Math.round((60 * valid.length) / reps.length + 40 * Math.max(0, 1 - variation));
}
