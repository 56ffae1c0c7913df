import fixture from '@/tests/fixtures/v1/firestore.json';
import { newUser, putRawDocuments } from '@/tests/support/emulator';
import { expect, test } from '@/tests/support/fixtures';

test('a server’s data of format version 1 opens whole on a new phone', async ({ newPhone }) => {
  const user = await newUser();
  await putRawDocuments(JSON.parse(JSON.stringify(fixture).replaceAll('FIXTUREUID', user.uid)));
  const phone = await (await newPhone()).signIn(user);
  await phone.tab('Coach');
  await phone.sees('5 × 7 s · Left 29.4 kg');
  await phone.tab('Athletes');
  await phone.sees('Walk-in');
  await phone.tab('Tests');
  await phone.sees('Last: Left 42.0 kg');
  await phone.tab('History');
  await phone.seesNo('needs your attention');
  await phone.button(/Quality/).click();
  expect(await phone.reps()).toEqual(
    [/40\.0 kg/, /44\.0 kg.*Excluded/, /42\.0 kg/].map(expect.stringMatching),
  );
  await expect(phone.field('Note')).toHaveValue('Café 🧗');
});
