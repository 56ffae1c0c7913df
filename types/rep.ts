import { z } from 'zod';

import { athleteRecordSchema, forceKgSchema, handSchema, idSchema, SESSION_CAP_S } from './common';

const invalidReasonSchema = z.enum([
  'interrupted',
  'overload',
  'tooShort',
  'tooWeak',
  'holdTooShort',
  'loadNotReached',
  'preloaded',
]);
export type InvalidReason = z.infer<typeof invalidReasonSchema>;

/** Milliseconds on the session's clock, which starts at its first sample. */
export const sessionMsSchema = z
  .number()
  .min(0)
  .max(SESSION_CAP_S * 1000);
export const secondsSchema = z.number().min(0).max(SESSION_CAP_S);

/** The part of a rep that depends on its hand's threshold and target. */
const verdictSchema = z.strictObject({
  timeAboveThresholdS: secondsSchema,
  /** The clock of the Hold at 80% test. */
  holdS: secondsSchema.nullable(),
  valid: z.boolean(),
  invalidReason: invalidReasonSchema.nullable(),
});
export type Verdict = z.infer<typeof verdictSchema>;

const measuredRepSchema = verdictSchema.extend({
  index: z.number().int().min(0).max(9999),
  hand: handSchema,
  startMs: sessionMsSchema,
  endMs: sessionMsSchema,
  peakMs: sessionMsSchema,
  rise20Ms: sessionMsSchema.nullable(),
  rise80Ms: sessionMsSchema.nullable(),
  peakKg: forceKgSchema,
  meanKg: forceKgSchema,
  rfdKgPerS: z.number().nonnegative().nullable(),
  powerIndex: z.number().nonnegative().nullable(),
  /** A touch of the edge. It is excluded until the athlete restores it. */
  stray: z.boolean(),
  /** Critical Force only: the pull's median, and its place in an unbroken run, from 1. */
  medianKg: forceKgSchema.nullable(),
  pullNumber: z.number().int().min(1).max(30).nullable(),
  /** The verdict under the other hand's load, where that differs: the samples are gone when a rep is moved. */
  asOtherHand: verdictSchema.nullable(),
});
export type MeasuredRep = z.infer<typeof measuredRepSchema>;

/** A stored rep never changes. Corrections live on its session. */
export const repSchema = athleteRecordSchema.extend({ sessionId: idSchema, ...measuredRepSchema.shape });
