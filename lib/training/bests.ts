import { max } from 'd3-array';

import type { Hand } from '@/types/common';
import type { SessionStart } from '@/types/draft';
import type { Session } from '@/types/session';

import { exerciseIdOf } from './exercises';
import { BEST_METRICS, type BestMetric } from './metrics';
import { handEntries } from './perHand';

/** What is kept of some sessions so that bests can be found without reading them. */
export interface Digest {
  hasRealSession: boolean;
  /** The top value under `source/mode/hand/metric/grip/edge/exercise`. */
  tops: Record<string, number>;
}

export interface BestFlag {
  kind: 'personalBest' | 'bestOnEdge' | 'first';
  hand: Hand;
  metric: BestMetric;
  value: number;
  previous: number | null;
}

interface Mark extends Pick<BestFlag, 'hand' | 'metric' | 'value'> {
  /** The start of the keys of the same mode, hand and metric. */
  family: string;
}

const handKey = (start: SessionStart, hand: Hand): string =>
  `${start.demo ? 'demo' : 'real'}/${start.mode}/${hand}/`;
const edgeKey = (start: SessionStart): string => `/${start.grip}/${start.edgeMm}/`;

function marksOf(session: Session): Mark[] {
  return handEntries(session.summary).flatMap(([hand, summary]) =>
    BEST_METRICS.flatMap((metric) => {
      const value = summary[metric];
      return value === null ? [] : { hand, metric, value, family: handKey(session, hand) + metric };
    }),
  );
}

export function digestOf(sessions: Session[]): Digest {
  const tops: Digest['tops'] = {};
  for (const session of sessions) {
    for (const { family, value } of marksOf(session)) {
      const key = family + edgeKey(session) + exerciseIdOf(session);
      tops[key] = Math.max(value, tops[key] ?? 0);
    }
  }
  return { hasRealSession: sessions.some((session) => !session.demo), tops };
}

/** A hand's top peak in the same exercise, on the same grip and edge. */
export function topPeakKg({ tops }: Digest, start: SessionStart, hand: Hand): number | undefined {
  return tops[`${handKey(start, hand)}peakKg${edgeKey(start)}${exerciseIdOf(start)}`];
}

/** How a session stands against everything before it. */
export function bestFlags(session: Session, earlier: Digest[]): BestFlag[] {
  const tops = earlier.flatMap((digest) => Object.entries(digest.tops));
  const topOf = (prefix: string): number | undefined =>
    max(tops, ([key, value]) => (key.startsWith(prefix) ? value : undefined));

  return marksOf(session).flatMap(({ family, ...mark }): BestFlag | [] => {
    const overall = topOf(family);
    if (overall === undefined) return { ...mark, kind: 'first', previous: null };
    if (mark.value > overall) return { ...mark, kind: 'personalBest', previous: overall };
    const onEdge = topOf(family + edgeKey(session));
    if (onEdge === undefined) return { ...mark, kind: 'first', previous: null };
    return mark.value > onEdge ? { ...mark, kind: 'bestOnEdge', previous: onEdge } : [];
  });
}
