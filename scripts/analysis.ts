import { pick } from 'es-toolkit';

import { criticalForceKg } from '@/lib/measure/criticalForce';
import { FREE_PROTOCOL } from '@/lib/measure/protocol';
import { qualityScore } from '@/lib/measure/quality';
import { Recorder } from '@/lib/measure/recorder';
import type { SampleBatch } from '@/lib/measure/sampleBatch';
import { EXERCISES } from '@/lib/training/exercises';
import { countedReps, type ReviewedRep, reviewReps } from '@/lib/training/scoring';
import { runMediansKg } from '@/lib/training/testResults';
import type { Hand } from '@/types/common';

const REP_FIELDS = [
  'startMs',
  'endMs',
  'peakKg',
  'meanKg',
  'timeAboveThresholdS',
  'rfdKgPerS',
  'powerIndex',
  'valid',
  'excluded',
] as const;

interface Analysis {
  reps: Pick<ReviewedRep, (typeof REP_FIELDS)[number]>[];
  qualityScore: number;
  criticalForceKg?: number | null;
}

/** What the app makes of some samples, recorded freely or as a Critical Force test. */
export function analyse(samples: SampleBatch, criticalForce: boolean = false): Analysis {
  const { beat = null, defaults } = EXERCISES.criticalForce;
  const turns = Array<Hand>(defaults.targetReps ?? 0).fill('both');
  const recorder = new Recorder(criticalForce ? { ...FREE_PROTOCOL, beat, turns } : FREE_PROTOCOL);
  recorder.push(samples);
  recorder.end();
  if (recorder.trace.capped)
    throw new Error('The samples span more than the 30 min of a session. Is time in seconds?');
  const reps = reviewReps(recorder.reps, {});
  return {
    reps: reps.map((rep) => pick(rep, REP_FIELDS)),
    qualityScore: qualityScore(countedReps(reps)),
    ...(criticalForce && { criticalForceKg: criticalForceKg(runMediansKg(reps, 'both')) }),
  };
}
