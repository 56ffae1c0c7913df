import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import { repSchema } from '@/types/rep';
import type { SessionContent } from '@/types/session';
import { forceTraceSchema } from '@/types/trace';

import type { Area } from './disk';
import { type Entries, parseJson } from './entries';

const describedSchema = z.object({
  reps: z.array(repSchema),
  trace: forceTraceSchema.omit({ samples: true }),
});

const keysOf = (sessionId: string): [string, string] => [
  `sessions/${sessionId}.trace`,
  `sessions/${sessionId}.json`,
];

/** Each session's reps and trace, in files, since Android caps the size of a stored entry. */
export class Contents {
  constructor(
    private readonly files: Area<Uint8Array>,
    private readonly entries: Entries,
  ) {}

  async get(sessionId: string): Promise<SessionContent | null> {
    const keys = keysOf(sessionId);
    const [samples, json] = await this.files.read(keys);
    if (!samples || !json) return null;
    const described = parseJson(strFromU8(json), describedSchema);
    if (!described) await this.entries.setAside(keys[1], strFromU8(json));
    return described && { reps: described.reps, trace: { ...described.trace, samples } };
  }

  async put({ reps, trace: { samples, ...trace } }: SessionContent): Promise<void> {
    const [samplesKey, jsonKey] = keysOf(trace.sessionId);
    await this.files.write([
      [samplesKey, samples],
      [jsonKey, strToU8(JSON.stringify(describedSchema.parse({ reps, trace })))],
    ]);
  }

  remove(sessionIds: string[]): Promise<void> {
    return this.files.remove(sessionIds.flatMap(keysOf));
  }
}
