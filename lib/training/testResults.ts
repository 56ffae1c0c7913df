import { max } from 'd3-array';

import { criticalForceKg, FINAL_PULLS } from '@/lib/measure/criticalForce';
import { thresholdFor } from '@/lib/measure/protocol';
import { type Benchmark, benchmarkId } from '@/types/benchmark';
import { FORMAT_VERSION, type Hand, type PerHand, type TestType } from '@/types/common';
import type { InvalidReason } from '@/types/rep';
import type { Session } from '@/types/session';

import { EXERCISES } from './exercises';
import { percentChange } from './metrics';
import { handEntries, perHand } from './perHand';
import { countedReps, type ReviewedRep, validReps } from './scoring';

const SURPRISING_CHANGE_PCT = 25;

const TEST_UNIT: Record<TestType, Benchmark['unit']> = {
  maxPull: 'kg',
  hold80: 's',
  rfd: 'kg/s',
  criticalForce: 'kg',
};

/** The medians of a hand's latest unbroken run. A weak pull belongs among them: fading is what is measured. */
export function runMediansKg(reps: ReviewedRep[], hand: Hand): number[] {
  const pulls = reps.filter((rep) => rep.hand === hand && rep.pullNumber !== null);
  return countedReps(pulls.slice(-(pulls.at(-1)?.pullNumber ?? 0)))
    .filter((rep) => rep.valid || rep.invalidReason === 'tooWeak')
    .flatMap((rep) => rep.medianKg ?? []);
}

function finishedRun(session: Session, reps: ReviewedRep[], hand: Hand): boolean {
  return reps.some((rep) => rep.hand === hand && rep.pullNumber === session.targetReps);
}

/** Each hand's result in a test. Any other session has none. */
function testResults(session: Session, reps: ReviewedRep[]): PerHand<number> {
  const { testType } = session;
  if (!testType) return {};
  return perHand((hand) => {
    if (testType !== 'criticalForce') {
      return max(validReps(reps, hand), (rep) => rep[EXERCISES[testType].repMetric]);
    }
    const mediansKg = runMediansKg(reps, hand);
    const enough = finishedRun(session, reps, hand) && mediansKg.length >= FINAL_PULLS;
    return enough ? criticalForceKg(mediansKg) : null;
  });
}

export type NoResultReason = InvalidReason | 'noAttempt' | 'unfinished';

export function whyNoResult(session: Session, reps: ReviewedRep[], hand: Hand): NoResultReason {
  const last = countedReps(reps, hand).at(-1);
  if (!last) return 'noAttempt';
  return session.testType === 'criticalForce' ? 'unfinished' : (last.invalidReason ?? 'noAttempt');
}

/** Max pulls so far from the previous one that they wait for the athlete's word. */
export function unconfirmedMaxKg(session: Session, results: PerHand<number>): PerHand<number> {
  if (session.testType !== 'maxPull') return {};
  return perHand((hand) => {
    const kg = results[hand];
    if (kg === undefined || session.confirmedMaxKg[hand] === kg) return null;
    const changePct = percentChange(session.maxKg[hand] ?? 0, kg) ?? 0;
    return Math.abs(changePct) > SURPRISING_CHANGE_PCT ? kg : null;
  });
}

export function benchmarksOf(session: Session, reps: ReviewedRep[]): Benchmark[] {
  const { testType, ownerUserId, athleteId, grip, edgeMm, bodyWeightKg, demo } = session;
  if (!testType) return [];
  const results = testResults(session, reps);
  const unconfirmed = unconfirmedMaxKg(session, results);
  return handEntries(results).map(([hand, value]) => ({
    id: benchmarkId(session.id, hand),
    formatVersion: FORMAT_VERSION,
    ownerUserId,
    athleteId,
    sessionId: session.id,
    testType,
    hand,
    grip,
    edgeMm,
    value,
    unit: TEST_UNIT[testType],
    date: session.startedAt,
    bodyWeightKg,
    loadKg: thresholdFor(session, hand),
    demo,
    voided: hand in unconfirmed,
  }));
}
