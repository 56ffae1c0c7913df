import type { MeasuredRep } from '@/types/rep';

import { pullMedianKg } from './criticalForce';
import { lastsLongEnough, measureRep, REAL_PULL_KG } from './measureRep';
import type { Protocol } from './protocol';
import { RepDetector, type Span } from './repDetector';
import type { SampleBatch } from './sampleBatch';
import { Trace } from './trace';
import { Turns } from './turns';

/**
 * Turns tared samples into reps. The result depends only on the protocol, the samples and where they were
 * cut, so a draft is recovered by playing it again.
 */
export class Recorder {
  readonly trace = new Trace();
  readonly turns: Turns;
  /** Replaced, never changed, so that a screen can compare by identity. */
  reps: readonly MeasuredRep[] = [];
  /** The first sample of the rep being pulled. */
  openFrom: number | null = null;
  ended = false;
  private readonly spans: Span[] = [];
  /** The index of the rep that further pieces of a pull on a beat are joined to. */
  private joinIndex = 0;
  private readonly detector = new RepDetector(this.trace, {
    onStart: (from) => this.startRep(from),
    onEnd: (span) => this.endRep(span, false),
  });

  constructor(readonly protocol: Protocol) {
    this.turns = new Turns(protocol);
  }

  push(batch: SampleBatch): void {
    if (this.ended) return;
    const { trace, turns, detector } = this;
    trace.append(batch);
    detector.scan();
    if (this.openFrom === null && turns.midAttempt) turns.settle(detector.certainUntilMs);
    if (trace.capped || turns.complete) this.end();
  }

  /** A pause or a lost link. A rep still under load is kept as interrupted. */
  cut(): void {
    if (this.ended) return;
    const span = this.detector.close();
    if (span) this.endRep(span, span.last < span.to);
    this.trace.cut();
    this.turns.noteBreak();
    this.ended = this.turns.complete;
  }

  end(): void {
    const span = this.detector.close();
    if (span) this.endRep(span, false);
    this.turns.settle(Infinity);
    this.ended = true;
  }

  private startRep(from: number): void {
    this.turns.settle(this.trace.msAt(from));
    if (this.turns.complete) return;
    this.openFrom = from;
    if (!this.protocol.beat || !this.turns.midAttempt) this.joinIndex = this.reps.length;
  }

  private endRep(piece: Span, cutShort: boolean): void {
    if (this.openFrom === null) return;
    this.openFrom = null;
    const { trace, turns, protocol, spans, joinIndex: index } = this;
    const span = (spans[index] = { ...piece, from: spans[index]?.from ?? piece.from });
    const earliest = spans[index - 1]?.last ?? 0;
    const rep = measureRep(trace, span, protocol, { index, hand: turns.hand, earliest, cutShort });
    const whole = !cutShort && lastsLongEnough(trace, span);
    if (protocol.beat && whole && rep.peakKg > REAL_PULL_KG) {
      rep.medianKg = pullMedianKg(trace, span);
      rep.pullNumber = turns.numberOf(turns.done);
    }
    this.reps = [...this.reps.slice(0, index), rep];
    turns.noteRep(rep, whole);
  }
}
