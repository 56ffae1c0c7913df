import type { Hand, PerHand } from '@/types/common';
import type { InvalidReason, MeasuredRep } from '@/types/rep';

import { REAL_PULL_KG } from './measureRep';
import type { Beat, Protocol } from './protocol';

/** A new pull within this time of a release belongs to the same attempt. */
const SETTLE_MS = 1000;
const REPEATED: (InvalidReason | null)[] = ['interrupted', 'preloaded', 'loadNotReached'];

/** Follows which attempt, and so which hand, the pulls belong to. */
export class Turns {
  /** How many attempts are over. */
  done = 0;
  /** When each hand last let go of an attempt. */
  readonly releasedMs: PerHand<number> = {};
  /** When the first pull of this hand started the beat. */
  beatOriginMs: number | null = null;
  /** An attempt that has been released but may still go on. */
  private unsettled: { untilMs: number; counts: boolean } | null = null;

  constructor(private readonly protocol: Protocol) {}

  get hand(): Hand {
    return this.protocol.turns[this.done] ?? 'both';
  }

  /** The attempt to prepare for, which runs ahead of `done` while a release settles. */
  get upcoming(): number {
    return this.done + (this.unsettled?.counts ? 1 : 0);
  }

  get complete(): boolean {
    return this.done > 0 && this.done === this.protocol.turns.length;
  }

  get midAttempt(): boolean {
    return this.unsettled !== null;
  }

  /** Which of its hand's attempts a turn is, from 1. */
  numberOf(turn: number): number {
    const { turns } = this.protocol;
    return turns.filter((hand, i) => i <= turn && hand === turns[turn]).length;
  }

  /** `whole` says that the rep lasted a second and was not cut short. */
  noteRep(rep: MeasuredRep, whole: boolean): void {
    if (rep.peakKg <= REAL_PULL_KG) return;
    const { beat } = this.protocol;
    // The beat waits for nobody, so there a faulty pull still takes its place.
    const counts =
      Boolean(this.unsettled?.counts) || (whole && (beat !== null || !REPEATED.includes(rep.invalidReason)));
    if (counts) this.releasedMs[rep.hand] = rep.endMs;
    if (counts && beat) this.beatOriginMs ??= rep.startMs;
    const untilMs = Math.max(rep.endMs + SETTLE_MS, beat ? this.workEndMs(rep.startMs, beat) : 0);
    this.unsettled = { untilMs, counts };
  }

  /** No pull has started before this time. */
  settle(nowMs: number): void {
    if (!this.unsettled || nowMs < this.unsettled.untilMs) return;
    const { hand } = this;
    this.done = this.upcoming;
    this.unsettled = null;
    if (this.hand !== hand) this.beatOriginMs = null;
  }

  /** A break lets the forearm recover, so a run on a beat starts again from its first pull. */
  noteBreak(): void {
    this.settle(Infinity);
    if (!this.protocol.beat || this.complete) return;
    this.done = Math.max(0, this.protocol.turns.indexOf(this.hand));
    this.beatOriginMs = null;
  }

  /** The end of the work time that a pull belongs to. One begun during a rest is early for the next. */
  private workEndMs(startMs: number, { workMs, restMs }: Beat): number {
    const lateMs = (startMs - (this.beatOriginMs ?? startMs)) % (workMs + restMs);
    return startMs + workMs - (lateMs < workMs ? lateMs : 0);
  }
}
