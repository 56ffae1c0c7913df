import { expect, test } from '@playwright/test';
import { omit } from 'es-toolkit';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  Timestamp,
  where,
} from 'firebase/firestore/lite';

import { sessionOf } from '@/tests/support/sessions';

import { allowed, documentsOf, markerOf, newId, newWorld } from './world';

test('nobody sets their own role or a paid field', async () => {
  const { owner, docs } = await newWorld();
  for (const change of [{ role: 'coach' }, { paid: true }]) {
    expect(await owner.update(docs.users, change)).toBe(false);
    expect(await owner.update(docs.athleteProfiles, change)).toBe(false);
  }
});

test('neither the owner nor the athlete of a record can change', async () => {
  const { owner, stranger, docs } = await newWorld();
  for (const name of ['athleteProfiles', 'sessions', 'benchmarks', 'planItems']) {
    expect(await owner.update(docs[name], { ownerUserId: stranger.uid })).toBe(false);
    expect(await owner.update(docs[name], { athleteId: stranger.uid })).toBe(false);
    expect(await stranger.update(docs[name], { ownerUserId: stranger.uid })).toBe(false);
    expect(
      await stranger.set([docs[name][0], markerOf(docs[name][1])], {
        ownerUserId: stranger.uid,
        athleteId: stranger.uid,
      }),
    ).toBe(false);
  }
});

test('a profile id cannot be claimed, and only a coach manages athletes', async () => {
  const { owner, stranger: coach } = await newWorld();
  const claims = (by, id) => by.set(documentsOf(by.uid, id).athleteProfiles);
  expect(await claims(coach, newId())).toBe(false);
  expect(await claims(coach, `${owner.uid}_x`)).toBe(false);
  expect(await claims(coach, `${coach.uid}x`)).toBe(false);
  expect(await claims(owner, `${owner.uid}_x`)).toBe(false);
  expect(await coach.setAll(Object.values(documentsOf(coach.uid, `${coach.uid}_x`)))).toBe(true);
});

test('nobody writes a record for another’s athlete id, not even a linked coach', async () => {
  const { owner, stranger, linkedCoach } = await newWorld();
  for (const by of [stranger, linkedCoach]) {
    for (const document of Object.values(documentsOf(by.uid, owner.uid)))
      expect(await by.set(document)).toBe(false);
  }
});

test('nothing can be attached to another’s session or plan', async () => {
  const { stranger, server, docs } = await newWorld();
  for (const name of ['reps', 'forceTraces', 'benchmarks', 'planItems']) {
    await deleteDoc(doc(server.db, docs[name][0]));
    expect(await stranger.set(docs[name], { ownerUserId: stranger.uid, athleteId: stranger.uid })).toBe(
      false,
    );
  }
});

test('a deleted session stays deleted, and only then can its reps and trace go', async () => {
  const { owner, stranger, docs } = await newWorld();
  expect(await owner.set([docs.sessions[0], markerOf(docs.sessions[1])])).toBe(true);
  for (const part of [docs.reps, docs.forceTraces]) {
    expect(await allowed(deleteDoc(doc(stranger.db, part[0])))).toBe(false);
    expect(await allowed(deleteDoc(doc(owner.db, part[0])))).toBe(true);
    expect(await owner.set(part)).toBe(false);
  }
  expect(await owner.set(docs.sessions)).toBe(false);
  expect(await owner.update(docs.sessions, { note: 'Back' })).toBe(false);
  expect(await allowed(deleteDoc(doc(owner.db, docs.sessions[0])))).toBe(false);
});

test('a revoked link cannot be switched back on, and a coach lists their own links', async () => {
  const { owner, revokedCoach: coach, revokedLink } = await newWorld();
  for (const by of [owner, coach]) expect(await by.update(revokedLink, { status: 'active' })).toBe(false);
  expect(
    await allowed(getDocs(query(collection(coach.db, 'coachLinks'), where('coachId', '==', coach.uid)))),
  ).toBe(true);
});

test('an account that is being deleted, or is gone, writes nothing', async () => {
  const { owner, server, docs } = await newWorld();
  await server.set(docs.users, { deleting: true });
  expect(await owner.update(docs.sessions, { note: 'Late' })).toBe(false);
  await deleteDoc(doc(server.db, docs.users[0]));
  expect(await owner.set(documentsOf(owner.uid).sessions)).toBe(false);
});

test('only a signed-in user may look for a missing document', async () => {
  const { owner, signedOut } = await newWorld();
  expect(await allowed(getDoc(doc(owner.db, 'sessions/none')))).toBe(true);
  expect(await allowed(getDoc(doc(signedOut.db, 'sessions/none')))).toBe(false);
});

const LOADS = { left: 20, right: 22 };

for (const [exercise, setup, review] of [
  ['coach', { thresholdKg: LOADS, targetDurationS: 2, planItemId: 'a' }, {}],
  ['maxPull', { assessmentId: 'a' }, { confirmedMaxKg: LOADS }],
]) {
  test(`the fullest ${exercise} session is accepted in one commit`, async () => {
    const { owner } = await newWorld();
    const fields = {
      ...setup,
      id: newId(),
      ownerUserId: owner.uid,
      hand: 'alternate',
      targetReps: 30,
      maxKg: { ...LOADS, both: 40 },
    };
    const { session, reps } = sessionOf(exercise, Array(60).fill(30), fields, { ...review, rpe: 9 });
    const { updatedAt } = markerOf(session);
    const path = `sessions/${session.id}`;
    expect(
      await owner.setAll([
        [path, { ...session, updatedAt, editIds: [] }],
        ...reps.map((rep) => [`${path}/reps/${rep.id}`, { ...rep, updatedAt }]),
      ]),
    ).toBe(true);
  });
}

const TOO_MUCH = {
  athleteProfiles: { name: 'x'.repeat(61), bodyWeightKg: 251, units: 'st' },
  sessions: {
    note: 'x'.repeat(501),
    rpe: 11,
    targetReps: 31,
    restS: 601,
    addedLoadKg: 201,
    durationS: 1801,
    qualityScore: 101,
    mode: 'other',
    recordedByUserId: 'other',
  },
  reps: { peakKg: 3277, endMs: 1_800_001, hand: 'alternate' },
  forceTraces: { sampleHz: 101 },
  benchmarks: { edgeMm: 151, testType: 'other' },
  plans: { weeks: 53, startDate: '2027-13-01' },
  planItems: { week: 53, setup: {} },
};

for (const [name, tooMuch] of Object.entries(TOO_MUCH)) {
  test(`${name} refuses unknown or missing fields, wrong types and values out of range`, async () => {
    const { owner, server, docs } = await newWorld();
    const [path, data] = docs[name];
    await deleteDoc(doc(server.db, path));
    const faults = [
      ...Object.entries({ ...tooMuch, extra: 1, updatedAt: Timestamp.fromMillis(0) }),
      ...Object.entries(data).map(([field, value]) => [field, typeof value === 'boolean' ? 'yes' : true]),
      ...Object.entries(data).flatMap(([field, value]) => (typeof value === 'number' ? [[field, -1]] : [])),
    ];
    for (const [field, value] of faults)
      expect.soft(await owner.set(docs[name], { [field]: value }), `${field}: ${value}`).toBe(false);
    for (const field of Object.keys(data))
      expect.soft(await owner.set([path, omit(data, [field])], { extra: 1 }), `no ${field}`).toBe(false);
    expect(await owner.set(docs[name])).toBe(true);
  });
}
