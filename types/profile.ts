import { z } from 'zod';

import { idSchema, instantSchema, LIMITS, MAX_NAME_LENGTH, recordSchema, within } from './common';

export const UNITS = ['kg', 'lb'] as const;
export type Units = (typeof UNITS)[number];

export const athleteProfileSchema = recordSchema.extend({
  managedByCoachId: idSchema.nullable(),
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  bodyWeightKg: within(LIMITS.bodyWeightKg).nullable(),
  dominantHand: z.enum(['left', 'right']).nullable(),
  birthYear: within(LIMITS.birthYear).nullable(),
  units: z.enum(UNITS),
  safetyAcceptedAt: instantSchema,
});
export type AthleteProfile = z.infer<typeof athleteProfileSchema>;
