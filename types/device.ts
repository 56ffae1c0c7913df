import { z } from 'zod';

import { instantSchema } from './common';

const gaugeSchema = z.object({
  /** The radio's id for it, which differs from phone to phone and so is never synced. */
  id: z.string(),
  name: z.string(),
  kind: z.string(),
  demo: z.boolean(),
});
export type Gauge = z.infer<typeof gaugeSchema>;

export const deviceSchema = gaugeSchema.extend({
  lastConnectedAt: instantSchema,
  firmware: z.string().nullable(),
  batteryPct: z.number().int().min(0).max(100).nullable(),
});
export type Device = z.infer<typeof deviceSchema>;
