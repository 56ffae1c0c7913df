import { crossingMs, type Trace } from './trace';

/** A hold is lost once force stays under this share of the load for the grace time. */
export const HOLD_FLOOR = 0.93;
const HOLD_GRACE_MS = 1000;

/** Both clocks resume where they stopped reading, so the live figure and the stored one are the same sum. */
export interface RepClock {
  /** Seconds counted through the sample at `last`. */
  secondsThrough(last: number): number;
}

/** A rep's total time at or above a level, with interpolated crossings. */
export class TimeAboveClock implements RepClock {
  private readonly levelKg: number;
  private totalMs = 0;
  private sinceMs: number | null = null;

  constructor(
    private readonly trace: Trace,
    private next: number,
    levelKg: number,
  ) {
    // Samples are float32, so a pull of exactly the level must meet it at that precision.
    this.levelKg = Math.fround(levelKg);
  }

  secondsThrough(last: number): number {
    const { trace, levelKg } = this;
    const { kg } = trace;
    let above = this.sinceMs !== null;
    for (let i = this.next; i <= last; i++) {
      if (kg[i]! >= levelKg === above) continue;
      above = !above;
      if (this.sinceMs !== null) this.totalMs += crossingMs(trace, i, levelKg) - this.sinceMs;
      this.sinceMs = above ? reachedMs(trace, i, levelKg) : null;
    }
    this.next = last + 1;
    return (this.totalMs + (this.sinceMs === null ? 0 : trace.msAt(last) - this.sinceMs)) / 1000;
  }
}

/** Runs from reaching a load until force sags under its floor for good. */
export class HoldClock implements RepClock {
  lost = false;
  private startMs: number | null = null;
  private sagMs: number | null = null;

  constructor(
    private readonly trace: Trace,
    private next: number,
    private readonly loadKg: number,
  ) {}

  secondsThrough(last: number): number {
    const { trace } = this;
    const loadKg = Math.fround(this.loadKg);
    const floorKg = Math.fround(this.loadKg * HOLD_FLOOR);
    for (; this.next <= last && !this.lost; this.next++) {
      const kg = trace.kg[this.next]!;
      if (this.startMs === null) {
        if (kg >= loadKg) this.startMs = reachedMs(trace, this.next, loadKg);
      } else if (kg >= floorKg) {
        this.sagMs = null;
      } else {
        this.sagMs ??= crossingMs(trace, this.next, floorKg);
        this.lost = trace.msAt(this.next) - this.sagMs >= HOLD_GRACE_MS;
      }
    }
    return this.startMs === null ? 0 : ((this.sagMs ?? trace.msAt(last)) - this.startMs) / 1000;
  }
}

function reachedMs(trace: Trace, index: number, levelKg: number): number {
  const crossed = index > 0 && trace.kg[index - 1]! < levelKg && !trace.breaksAt(index);
  return crossed ? crossingMs(trace, index, levelKg) : trace.msAt(index);
}
