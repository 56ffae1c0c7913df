import { clamp, round } from 'es-toolkit/math';

import { fromKg, toKg } from '@/lib/measure/units';
import type { Limit } from '@/types/common';
import type { Units } from '@/types/profile';

/** Reads a number as people type it, with a decimal point or comma. Blank is null, and anything else NaN. */
export function parseTyped(text: string): number | null {
  const tidy = text.trim().replace(/\s*[.,]\s*/, '.');
  if (tidy === '') return null;
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(tidy) ? Number(tidy) : NaN;
}

/** A stored value as a field shows it. `units` is 'kg' for any field that needs no converting. */
export function toField(stored: number, units: Units): number {
  return round(fromKg(stored, units), units === 'kg' ? 2 : 1);
}

/** A limit in lb is shown rounded, and typing the limit as shown must pass. */
export function fromField(typed: number, units: Units, { min, max }: Limit): number {
  const stored = toKg(typed, units);
  return typed >= toField(min, units) && typed <= toField(max, units) ? clamp(stored, min, max) : stored;
}
