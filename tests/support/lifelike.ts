import { SimulatedClimber } from '@/lib/bluetooth/simulatedClimber';

import { rest, sampled } from './force';

export function seededRandom(seed) {
  let state = (seed * 2654435761 + 1) >>> 0;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

/** Samples of the demo's climber, who pulls for `pullS` in every `everyS`, with alternate hands. */
export function lifelike(seconds, { pullS = 5, everyS = 12, seed = 1, ...cue } = {}) {
  const climber = new SimulatedClimber(seededRandom(seed));
  return sampled(rest(seconds)).map(([us]) => {
    const s = us / 1e6 - 0.5;
    const hand = Math.floor(s / everyS) % 2 ? 'right' : 'left';
    climber.cue(s > 0 && s % everyS < pullS ? { hand, loadKg: null, effort: 1, ...cue } : null);
    return [us, climber.forceAt(us / 1000)];
  });
}
