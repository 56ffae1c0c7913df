import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { sub } from 'date-fns/sub';

/** Both ends included, in milliseconds since 1970. */
export interface Period {
  from: number;
  to: number;
}

export const ALL_TIME: Period = { from: 0, to: Date.UTC(9999, 0) };

const SPANS = { fourWeeks: { weeks: 4 }, twelveWeeks: { weeks: 12 }, year: { years: 1 } } as const;
export type RangeId = keyof typeof SPANS;
export const RANGE_IDS = Object.keys(SPANS) as RangeId[];

/** The local calendar date, `yyyy-MM-dd`. */
export function dayOf(instant: number | Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Whole local days ending with today: four weeks is today and the 27 days before it. */
export function recentPeriod(range: RangeId, now: number): Period {
  return { from: +startOfDay(sub(now, { ...SPANS[range], days: -1 })), to: +endOfDay(now) };
}

/** From the start of one local day to the end of another. A missing day leaves that end open. */
export function periodOfDays(fromDay: string | null, toDay: string | null): Period {
  return {
    from: fromDay ? +parseISO(fromDay) : ALL_TIME.from,
    to: toDay ? +endOfDay(parseISO(toDay)) : ALL_TIME.to,
  };
}
