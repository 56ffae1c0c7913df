import { scaleLinear } from 'd3-scale';

import { STEP_US } from '@/lib/gauges/progressorPackets';

// A force curve is a list of moves, each [seconds, kg]: a straight line to that force over that time.

export const rest = (seconds, kg = 0) => [
  [0.001, kg],
  [seconds, kg],
];

/** Up in `riseS`, `holdS` at the top, and down again. */
export const pull = (kg, holdS = 2, riseS = 0.4) => [
  [riseS, kg],
  [holdS, kg],
  [0.05, 0],
];

/** Pulls to each peak in turn, with slack before and after each. */
export const pulls = (peaksKg, holdS = 2, riseS = 0.4) => [
  ...rest(0.5),
  ...peaksKg.flatMap((kg) => [...pull(kg, holdS, riseS), ...rest(2)]),
];

/** The curve as [microseconds, kg]: with a Progressor's timing, or else at an even rate. */
export function sampled(moves, hz) {
  let endS = 0;
  const kgAt = scaleLinear(
    [0, ...moves.map(([seconds]) => (endS += seconds))],
    [moves[0][1], ...moves.map(([, kg]) => kg)],
  );
  const usAt = (i) => (hz ? Math.round((i * 1e6) / hz) : (i + Math.floor(i / 15)) * STEP_US);
  const samples = [];
  for (let i = 0; usAt(i) <= endS * 1e6; i++) samples.push([usAt(i), kgAt(usAt(i) / 1e6)]);
  return samples;
}

export const batchOf = (samples) => ({
  count: samples.length,
  timeMs: Float64Array.from(samples, ([us]) => us / 1000),
  kg: Float64Array.from(samples, ([, kg]) => kg),
});

/** The samples of a stretch of time, timed from its start. */
export const between = (samples, fromS, toS) =>
  samples.filter(([us]) => us >= fromS * 1e6 && us < toS * 1e6).map(([us, kg]) => [us - fromS * 1e6, kg]);
