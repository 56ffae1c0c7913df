import { max } from 'd3-array';
import { mapValues } from 'es-toolkit';

import { localAthleteData } from '@/lib/db/athleteData';
import { Entries } from '@/lib/db/entries';
import { countingBenchmarks, sessionsDuring } from '@/lib/db/history';
import { EVERYONE } from '@/lib/db/shelves';
import { unpackCurve } from '@/lib/measure/storedCurve';
import { ALL_TIME } from '@/lib/training/dates';
import { reviewReps } from '@/lib/training/scoring';
import { findUnsavedRun } from '@/stores/live/review';
import fixture from '@/tests/fixtures/v1/local.json';
import { memoryDisk, openStore } from '@/tests/support/memoryDisk';
import { phoneSettingsSchema } from '@/types/preferences';

test('a phone’s data of format version 1 opens whole', async () => {
  const disk = memoryDisk();
  await disk.texts.write(Object.entries(fixture.texts));
  await disk.files.write(
    Object.entries(mapValues(fixture.files, (base64) => new Uint8Array(Buffer.from(base64, 'base64')))),
  );
  const {
    identity: { uid },
    device,
  } = await new Entries(disk.texts).get('settings', phoneSettingsSchema);
  const store = await openStore(disk, uid);
  const data = localAthleteData(store, uid);

  const sessions = await sessionsDuring(data, ALL_TIME);
  expect(sessions).toMatchObject([
    { status: 'syncPending', summary: { left: { peakKg: 35 } } },
    { status: 'synced', note: 'Café 🧗', rpe: 8 },
  ]);
  const { reps, trace } = await data.content(sessions[1]);
  expect(reviewReps(reps, sessions[1].corrections)).toMatchObject([
    { peakKg: 40 },
    { peakKg: 44, excluded: true },
    { peakKg: 42 },
  ]);
  expect(max(unpackCurve(trace).kg)).toBe(44);
  expect(await countingBenchmarks(data)).toMatchObject([{ value: 42 }]);
  expect(await store.tables.athleteProfiles.list(EVERYONE)).toHaveLength(2);
  expect(await store.tables.plans.list(uid)).toMatchObject([{ maxKg: { left: 42 } }]);
  expect(await store.tables.planItems.list(uid)).toHaveLength(8);
  expect((await findUnsavedRun(store)).pacer.recorder.reps).toMatchObject([{ peakKg: 30, valid: true }]);
  expect([store.state.value.role, device.name]).toEqual(['coach', 'Progressor_1234']);
  expect(await store.entries.aside()).toEqual({});
});
