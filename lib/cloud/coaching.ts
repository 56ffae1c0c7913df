import * as live from 'firebase/firestore';
import { collection, doc, getDocs, limit, orderBy, query, updateDoc, where } from 'firebase/firestore/lite';
import type { z } from 'zod';

import { type Benchmark, benchmarkSchema } from '@/types/benchmark';
import { type CoachLink, coachLinkSchema, type Invite } from '@/types/coachLink';
import { type AthleteProfile, athleteProfileSchema } from '@/types/profile';
import { type Session, sessionSchema } from '@/types/session';

import { inTime } from './failure';
import { callFunction, firebase, liveDb } from './firebase';
import { recordIn } from './wire';

interface Observer<T> {
  next(value: T): void;
  error(error: Error): void;
}

export interface LinkedRecords {
  profiles: AthleteProfile[];
  sessions: Session[];
  benchmarks: Benchmark[];
}

export function createInvite(): Promise<Invite> {
  return inTime(callFunction('createInvite'));
}

export function redeemInvite(code: string): Promise<CoachLink> {
  return inTime(callFunction('redeemInvite', { code }));
}

export function revokeLink({ id }: CoachLink): Promise<void> {
  return inTime(updateDoc(doc(firebase().db, 'coachLinks', id), { status: 'revoked' }));
}

/** Reports only what the server has confirmed: offline, the client would pass off its empty cache. */
function watch<T>(name: string, equal: object, schema: z.ZodType<T>, observer: Observer<T[]>): () => void {
  const filters = Object.entries(equal).map(([field, value]) => live.where(field, '==', value));
  const records = new Map<string, T>();
  return live.onSnapshot(
    live.query(live.collection(liveDb(), name), ...filters),
    { includeMetadataChanges: true },
    (snapshot) => {
      for (const change of snapshot.docChanges()) {
        const record = change.type !== 'removed' && schema.safeParse(recordIn(change.doc.data())).data;
        if (record) records.set(change.doc.id, record);
        else records.delete(change.doc.id);
      }
      if (!snapshot.metadata.fromCache) observer.next([...records.values()]);
    },
    observer.error,
  );
}

export function watchLinks(
  party: { coachId: string } | { athleteId: string },
  observer: Observer<CoachLink[]>,
): () => void {
  return watch('coachLinks', { ...party, status: 'active' }, coachLinkSchema, observer);
}

export function watchAthlete(
  athleteId: string,
  { next, error }: Observer<Partial<LinkedRecords>>,
): () => void {
  const stops = [
    watch('athleteProfiles', { id: athleteId }, athleteProfileSchema, {
      next: (profiles) => next({ profiles }),
      error,
    }),
    watch('sessions', { athleteId }, sessionSchema, { next: (sessions) => next({ sessions }), error }),
    watch('benchmarks', { athleteId }, benchmarkSchema, {
      next: (benchmarks) => next({ benchmarks }),
      error,
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

/** The newest benchmarks, real ones before demos: two documents, enough for both hands of the latest test. */
export async function fetchLatestBenchmarks(athleteId: string): Promise<Benchmark[]> {
  const latest = query(
    collection(firebase().db, 'benchmarks'),
    where('athleteId', '==', athleteId),
    where('voided', '==', false),
    orderBy('demo'),
    orderBy('date', 'desc'),
    limit(2),
  );
  const { docs } = await inTime(getDocs(latest));
  return docs.flatMap((each) => benchmarkSchema.safeParse(recordIn(each.data())).data ?? []);
}
