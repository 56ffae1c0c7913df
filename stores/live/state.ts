import { create } from 'zustand';

import type { LocalStore } from '@/lib/db/localStore';
import type { Guidance, Pacer } from '@/lib/training/pacer';
import type { Draft, SessionStart } from '@/types/draft';
import type { MeasuredRep } from '@/types/rep';

/** A session from Start until it is saved or discarded. */
export interface Run {
  draft: Draft;
  pacer: Pacer;
  store: LocalStore;
}

export interface LiveState {
  run: Run | null;
  /** Null once recording is over. */
  guidance: Guidance | null;
  reps: readonly MeasuredRep[];
  elapsedS: number;
  /** Paused until the athlete resumes. A pause for a lost link ends by itself. */
  held: boolean;
  writeFailed: boolean;
  saving: boolean;
  /** How the last run was left. */
  outcome: { start: SessionStart; saved: boolean } | null;
}

export const NO_RUN: LiveState = {
  run: null,
  guidance: null,
  reps: [],
  elapsedS: 0,
  held: false,
  writeFailed: false,
  saving: false,
  outcome: null,
};

/** Samples never come through here: the readout and the graph take them from the feed and the trace. */
export const useLive = create<LiveState>(() => NO_RUN);

export function isWarmUp({ pacer }: Run): boolean {
  return pacer.routine.efforts !== null;
}
