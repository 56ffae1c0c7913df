import type { Trace } from './trace';

export const REP_FORCE_KG = 2;
const START_US = 100_000;
const END_US = 200_000;

/** A rep's samples: `from` up to but without `to`. */
export interface Span {
  from: number;
  to: number;
  /** The sample that dates the rep's end: `to`, or the one before it when the samples ended under load. */
  last: number;
}

interface RepListener {
  onStart(from: number): void;
  onEnd(span: Span): void;
}

/** Finds where reps start and end, looking at each sample once. */
export class RepDetector {
  private openFrom = -1;
  /** The start of a run on the other side of the rep force that is still too short to count. */
  private runFrom = -1;
  private next = 0;

  constructor(
    private readonly trace: Trace,
    private readonly listener: RepListener,
  ) {}

  /** The time up to which it is certain that no further rep has started. */
  get certainUntilMs(): number {
    return this.runFrom < 0 ? this.trace.lastMs : this.trace.msAt(this.runFrom);
  }

  scan(): void {
    const { timeUs, kg, length } = this.trace;
    const levelKg = REP_FORCE_KG;
    let { openFrom, runFrom } = this;
    let open = openFrom >= 0;
    for (let i = this.next; i < length; i++) {
      const loaded = kg[i]! >= levelKg;
      if (loaded === open) {
        runFrom = -1;
      } else if (runFrom < 0) {
        runFrom = i;
      } else if (timeUs[i]! - timeUs[runFrom]! >= (open ? END_US : START_US)) {
        if (open) this.listener.onEnd({ from: openFrom, to: runFrom, last: runFrom });
        else this.listener.onStart(runFrom);
        open = !open;
        openFrom = open ? runFrom : -1;
        runFrom = -1;
      }
    }
    this.openFrom = openFrom;
    this.runFrom = runFrom;
    this.next = length;
  }

  /** The samples stop here. Returns the rep that was open, if any. */
  close(): Span | null {
    const { openFrom: from, runFrom } = this;
    const { length } = this.trace;
    this.openFrom = this.runFrom = -1;
    if (from < 0) return null;
    return runFrom < 0 ? { from, to: length, last: length - 1 } : { from, to: runFrom, last: runFrom };
  }
}
