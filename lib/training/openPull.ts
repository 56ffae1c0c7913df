import { HoldClock, type RepClock, TimeAboveClock } from '@/lib/measure/clocks';
import { thresholdFor } from '@/lib/measure/protocol';
import type { Trace } from '@/lib/measure/trace';
import type { Hand } from '@/types/common';

import type { Routine } from './routine';

/** Follows the rep that is being pulled, reading each of its samples once. */
export class OpenPull {
  readonly startMs: number;
  peakKg = 0;
  /** Time under the load where there is one, otherwise since the start. */
  workS = 0;
  /** The load was reached, and force is now under it. */
  sagging = false;
  releaseDue = false;
  private readonly loadKg: number | null;
  private readonly clock: RepClock | null;
  private next: number;

  constructor(
    private readonly trace: Trace,
    readonly from: number,
    private readonly routine: Routine,
    hand: Hand,
  ) {
    const Clock = routine.holdToFailure ? HoldClock : TimeAboveClock;
    this.startMs = trace.msAt(from);
    this.next = from;
    this.loadKg = thresholdFor(routine, hand);
    this.clock = this.loadKg === null ? null : new Clock(trace, from, this.loadKg);
  }

  advance(nowMs: number): void {
    const { trace, routine, clock, loadKg } = this;
    const last = trace.length - 1;
    for (; this.next <= last; this.next++) this.peakKg = Math.max(this.peakKg, trace.kg[this.next]!);
    this.workS = clock ? clock.secondsThrough(last) : (nowMs - this.startMs) / 1000;
    this.sagging = loadKg !== null && this.workS > 0 && trace.kg[last]! < Math.fround(loadKg);
    this.releaseDue =
      clock instanceof HoldClock
        ? clock.lost
        : this.workS >= (routine.targetDurationS ?? routine.pullS ?? Infinity);
  }
}
