import { type Hand, HANDS } from '@/types/common';
import type { Session } from '@/types/session';

import { exerciseIdOf } from './exercises';

const CONDITIONS = {
  mode: exerciseIdOf,
  hand: (session: Session): string => session.hand,
  grip: (session: Session): string => session.grip,
  edge: (session: Session): number => session.edgeMm,
};
type Condition = keyof typeof CONDITIONS;

/** What keeps two sessions from being like for like. */
export function differences(a: Session, b: Session): Condition[] {
  return (Object.keys(CONDITIONS) as Condition[]).filter((key) => CONDITIONS[key](a) !== CONDITIONS[key](b));
}

/** Which hand of one session to hold against which of the other: the same, unless each has just one. */
export function handPairs(a: Session, b: Session): [Hand, Hand][] {
  const ofA = HANDS.filter((hand) => hand in a.summary);
  const ofB = HANDS.filter((hand) => hand in b.summary);
  if (ofA.length === 1 && ofB.length === 1) return [[ofA[0]!, ofB[0]!]];
  return HANDS.filter((hand) => ofA.includes(hand) || ofB.includes(hand)).map((hand) => [hand, hand]);
}
