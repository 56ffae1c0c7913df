import { readFileSync } from 'node:fs';
import { parse } from 'papaparse';

import { KG_PER_LB } from '@/lib/measure/units';
import { dayOf } from '@/lib/training/dates';
import { onServer } from '@/tests/support/emulator';
import { expect, test } from '@/tests/support/fixtures';
import { pulls } from '@/tests/support/force';
import { daysAgo } from '@/tests/support/phone';

test('two sessions are compared with signed deltas, and History and Progress filter them @check-11', async ({
  phone,
}) => {
  await phone.seedSessions([
    ['max', [40, 40], { startedAt: daysAgo(40) }],
    ['max', [42.5], { startedAt: daysAgo(2), edgeMm: 15 }],
    ['speed', [30], { startedAt: daysAgo(200) }],
  ]);
  await phone.tab('History');
  await phone.tap('Compare');
  await phone.role('checkbox', /42\.5/).click();
  await phone.role('checkbox', /40\.0/).click();
  await expect(phone.role('row', /^Peak/).getByRole('cell')).toHaveText(['40.0', '42.5', '+2.5']);
  await expect(phone.role('row', /^Valid reps/).getByRole('cell')).toHaveText(['2', '1', '−1']);
  await phone.sees('These sessions differ in: edge.');
  await phone.tap('Back');

  const cards = phone.button(/Quality/);
  await phone.tap('Filter');
  await phone.choose('Maximum Strength');
  await expect(cards).toHaveText([/42\.5/, /40\.0/]);
  await phone.page.getByLabel('To', { exact: true }).fill(dayOf(daysAgo(10)));
  await expect(cards).toHaveText([/40\.0/]);

  await phone.tab('Progress');
  await expect(phone.role('img', /^Left: 42\.5\skg/)).toBeVisible();
  await phone.choose(/20\smm/);
  await expect(phone.role('img', /^Left: 40\.0\skg/)).toBeVisible();
  await phone.choose('1 year');
  await expect(phone.role('img', /^Left: 30\.0\skg.* 40\.0\skg/)).toBeVisible();
});

test('in lb no screen shows kg, limits are converted, and switching back changes nothing', async ({
  phone,
}) => {
  await phone.seedSessions([['maxPull', [40]]]);
  await phone.tab('Coach');
  await phone.tap('Create plan');
  await phone.tab('Profile');
  await phone.choose('Pounds');
  await phone.tap('Edit profile');
  await expect(phone.field('Body weight (lb)')).toHaveValue('154.3');
  await phone.fill({ Name: 'Renamed' });
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Save');

  const onlyPounds = () => phone.sees(/lb/).then(() => phone.seesNo(/kg/));
  for (const path of [['Profile'], ['Tests'], ['Benchmarks'], ['Coach'], ['History'], ['Progress'], ['Home']])
    await phone.tab(...path).then(onlyPounds);
  await phone.tap(/^Hold Time/);
  await phone.choose('Left');
  await phone.fill({ 'Threshold (lb)': 331, Reps: 1 });
  await phone.sees('Enter a number from 2.2 to 330.7.');
  await phone.fill({ 'Threshold (lb)': 50 });
  await onlyPounds();
  await phone.start().then(onlyPounds);
  await phone.play(pulls([25], 10));
  await phone.tap(/^Rep 1/).then(onlyPounds);
  await phone.tap('Save');

  await phone.tab('Profile');
  await phone.choose('Kilograms');
  await expect
    .poll(() => onServer('athleteProfiles', 'id', phone.uid))
    .toMatchObject([{ name: 'Renamed', units: 'kg', bodyWeightKg: 70 }]);
  expect(await onServer('sessions', 'ownerUserId', phone.uid)).toContainEqual(
    expect.objectContaining({ thresholdKg: { left: 50 * KG_PER_LB } }),
  );
});

test('the CSV has the sessions of another phone, and says when some could not be fetched', async ({
  phone,
  newPhone,
}) => {
  const note = '=1+1, "café"\n🧗';
  await phone.seedSessions([['max', [40, 41], {}, { note }]]);
  await phone.sees('Synced');
  const second = await (await newPhone()).signIn(phone);
  await second.tab('Profile');
  await second.context.setOffline(true);
  await second.tap('Export sessions as CSV');
  await second.sees('1 of 1 sessions could not be fetched');
  await second.context.setOffline(false);

  const download = second.page.waitForEvent('download');
  await second.tap('Export sessions as CSV');
  const { data } = parse(readFileSync(await (await download).path(), 'utf8'), { header: true });
  expect(data).toMatchObject(['40', '41'].map((peak) => ({ 'Peak (kg)': peak, Note: `'${note}` })));
});
