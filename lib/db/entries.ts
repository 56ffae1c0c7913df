import { attempt } from 'es-toolkit/util';
import type { z } from 'zod';

import type { Area } from './disk';

const ASIDE = 'aside/';

export function parseJson<T>(text: string, schema: z.ZodType<T>): T | null {
  return attempt(() => schema.parse(JSON.parse(text)))[1];
}

/** JSON entries behind their schemas. One that fails its schema is set aside, never dropped. */
export class Entries {
  private readonly reported = new Set<string>();

  constructor(
    readonly texts: Area<string>,
    private readonly onSetAside?: () => void,
  ) {}

  async get<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
    return (await this.getMany([key], schema))[0] ?? null;
  }

  /** Leaves out what is missing or damaged. */
  async getMany<T>(keys: string[], schema: z.ZodType<T>): Promise<T[]> {
    const values: T[] = [];
    for (const [i, text] of (await this.texts.read(keys)).entries()) {
      if (text === null) continue;
      const value = parseJson(text, schema);
      if (value === null) await this.moveAside(keys[i]!, text);
      else values.push(value);
    }
    return values;
  }

  async getFolder<T>(folder: string, schema: z.ZodType<T>): Promise<T[]> {
    return this.getMany(await this.texts.list(folder), schema);
  }

  set(entries: [string, unknown][]): Promise<void> {
    return this.texts.write(entries.map(([key, value]) => [key, JSON.stringify(value)]));
  }

  async setAside(key: string, text: string): Promise<void> {
    await this.texts.write([[ASIDE + key, text]]);
    if (!this.reported.has(key)) this.onSetAside?.();
    this.reported.add(key);
  }

  /** What has been set aside, as it was found, by its key. */
  async aside(): Promise<Record<string, string | null>> {
    const keys = await this.texts.list(ASIDE);
    const texts = await this.texts.read(keys);
    return Object.fromEntries(keys.map((key, i) => [key.slice(ASIDE.length), texts[i] ?? null]));
  }

  async moveAside(key: string, text: string): Promise<void> {
    try {
      await this.setAside(key, text);
      await this.texts.remove([key]);
    } catch {
      // On a full disk it stays where it is, and the rest still opens.
    }
  }
}
