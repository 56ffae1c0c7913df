import { FREE_PROTOCOL, type Protocol } from '@/lib/measure/protocol';
import type { Hand } from '@/types/common';
import type { SessionStart } from '@/types/draft';
import type { Setup } from '@/types/setup';

import { type Exercise, exerciseOf, handsOf } from './exercises';

export const SWITCH_HANDS_S = 3;
const WARM_UP_EFFORTS = [0.3, 0.5, 0.7, 0.85];
const WARM_UP_PULL_S = 5;
const WARM_UP_REST_S = 30;
const TYPICAL_HOLD_S = 25;

/** A protocol with its pacing: all that the recorder and the Live screen know of a mode or a test. */
export interface Routine extends Protocol {
  pullS: number | null;
  restS: number;
  /** Rest before the first pull, when the routine follows another. */
  leadInS: number;
  /** In a warm-up, the share of a full effort for each attempt. */
  efforts: number[] | null;
}

function turnsOf(hands: Hand[], reps: number, handByHand: boolean): Hand[] {
  const rounds = Array.from({ length: reps });
  return handByHand ? hands.flatMap((hand) => rounds.map(() => hand)) : rounds.flatMap(() => hands);
}

export function routineFor(start: SessionStart, leadInS: number = 0): Routine {
  const { pullS, holdToFailure = false, fromSlack = false, beat = null } = exerciseOf(start);
  const { thresholdKg, targetKg, targetDurationS, restS } = start;
  return {
    turns: turnsOf(handsOf(start.hand), start.targetReps, beat !== null),
    thresholdKg,
    targetKg,
    targetDurationS,
    holdToFailure,
    fromSlack,
    beat,
    pullS,
    restS,
    leadInS,
    efforts: null,
  };
}

export function warmUpFor({ hand }: Setup): Routine {
  return {
    ...FREE_PROTOCOL,
    turns: turnsOf(handsOf(hand), WARM_UP_EFFORTS.length, false),
    pullS: WARM_UP_PULL_S,
    restS: WARM_UP_REST_S,
    leadInS: 0,
    efforts: WARM_UP_EFFORTS,
  };
}

/** How long a session takes when every cue is followed at once. */
export function estimatedLengthS(exercise: Exercise, setup: Setup): number {
  const { targetReps, restS } = setup;
  const pullS = setup.targetDurationS ?? exercise.pullS ?? TYPICAL_HOLD_S;
  const oneHandS = targetReps * pullS + (targetReps - 1) * restS;
  if (setup.hand !== 'alternate') return oneHandS;
  if (exercise.beat) return 2 * oneHandS + SWITCH_HANDS_S;
  // One hand rests while the other pulls.
  const roundS = Math.max(pullS + restS, 2 * (pullS + SWITCH_HANDS_S));
  return (targetReps - 1) * roundS + 2 * pullS + SWITCH_HANDS_S;
}
