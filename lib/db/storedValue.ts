import type { z } from 'zod';

import type { Entries } from './entries';
import { inTurn } from './inTurn';

/** One small object that is kept in memory and on disk. Its schema supplies the defaults. */
export class StoredValue<T extends object> {
  value: T;
  private readonly alone = inTurn();

  constructor(
    private readonly entries: Entries,
    private readonly key: string,
    private readonly schema: z.ZodType<T>,
  ) {
    this.value = schema.parse({});
  }

  async load(): Promise<void> {
    this.value = (await this.entries.get(this.key, this.schema)) ?? this.value;
  }

  update(fields: Partial<T>): Promise<void> {
    this.value = { ...this.value, ...fields };
    return this.alone(() => this.entries.set([[this.key, this.value]]));
  }
}
