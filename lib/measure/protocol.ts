import type { Hand, PerHand } from '@/types/common';

/** What makes a rep valid. */
export interface RepRules {
  thresholdKg: PerHand<number> | null;
  targetKg: PerHand<number>;
  targetDurationS: number | null;
  /** The threshold is a load to hold until failure, timed by the hold clock. */
  holdToFailure: boolean;
  /** Each pull must start from slack. */
  fromSlack: boolean;
}

export interface Beat {
  workMs: number;
  restMs: number;
}

/** A mode or a test, as the recorder sees it. */
export interface Protocol extends RepRules {
  /** The hand of each planned attempt, in order. With none, recording goes on until it is ended. */
  turns: Hand[];
  /** Pulls follow a fixed rhythm that the first pull starts, and pieces of one pull are joined. */
  beat: Beat | null;
}

export const FREE_PROTOCOL: Protocol = {
  thresholdKg: null,
  targetKg: {},
  targetDurationS: null,
  holdToFailure: false,
  fromSlack: false,
  turns: [],
  beat: null,
};

export function otherHand(hand: Hand): Hand | null {
  return hand === 'both' ? null : hand === 'left' ? 'right' : 'left';
}

/** A hand with no threshold of its own, reached by moving a rep, is judged by the session's other one. */
export function thresholdFor({ thresholdKg }: Pick<RepRules, 'thresholdKg'>, hand: Hand): number | null {
  return thresholdKg?.[hand] ?? thresholdKg?.[otherHand(hand) ?? hand] ?? null;
}
