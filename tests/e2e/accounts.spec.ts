import { newUser, onServer } from '@/tests/support/emulator';
import { expect, test } from '@/tests/support/fixtures';
import { PASSWORD } from '@/tests/support/phone';

test('nothing opens before the safety notice, and a sign-up that is cut off goes on @check-01', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  for (const path of ['/history', '/device', '/live', '/sign-in', '/_sitemap', '/nowhere']) {
    await phone.page.goto(path);
    await phone.sees('Before you pull');
  }
  await phone.tap('I understand and accept');
  const { email } = await newUser();
  await phone.fill({ 'E-mail': email, Password: PASSWORD });
  await phone.tap('Create account');
  await phone.sees('This e-mail already has an account');
  await phone.fill({ 'E-mail': ` NEW-${email} ` });
  await phone.tap('Create account');
  await phone.sees('How will you use it?');
  await phone.page.reload();
  await phone.tap(/^Athlete/);
  await phone.tap('Continue');
  await phone.sees('Enter a name');
  await phone.page.reload();
  await phone.fill({ Name: ' Test Athlete ', 'Body weight (kg)': ' 93,5' });
  await phone.tap('Continue');
  await expect(phone.button('Run your first test')).toBeVisible();
  await phone.tab('Profile');
  await phone.sees('93.5 kg');

  await phone.signOut();
  await phone.tap('I already have an account');
  await phone.fill({ 'E-mail': email, Password: 'not-the-password' });
  await phone.tap('Sign in');
  await phone.sees('The e-mail or password is not right');
  await phone.tap('Forgot your password?');
  await phone.sees('a link to set a new password is on its way');
});

test('a session saved offline is pending, then synced and on a second phone @check-08', async ({
  phone,
  newPhone,
}) => {
  await phone.uploaded();
  await phone.context.setOffline(true);
  await phone.recordMax([40, 41]);
  await phone.sees('Pending');
  await phone.sees('Offline · 1 item waiting to upload');
  await phone.context.setOffline(false);
  await phone.sees('Synced');

  const second = await (await newPhone()).signIn(phone);
  await second.tap(/Left\s41\.0/);
  expect(await second.reps()).toEqual([/40\.0 kg/, /41\.0 kg/].map(expect.stringMatching));
});

test('deleting the account ends the sign-in and leaves nothing, on any phone or the server @check-12', async ({
  phone,
  newPhone,
}) => {
  await phone.recordMax([40]);
  await phone.uploaded();
  const second = await (await newPhone()).signIn(phone);
  await second.connect();
  await second.context.setOffline(true);
  await second.recordMax([41]);

  await phone.tab('Profile');
  await phone.tap('Delete account');
  await phone.fill({ Password: 'not-the-password' });
  await phone.tap('Delete my account');
  await phone.sees('That password is not right');
  await phone.fill({ Password: PASSWORD });
  await phone.tap('Delete my account');
  await phone.signIn(phone, { accepted: true });
  await phone.sees('The e-mail or password is not right');

  await second.context.setOffline(false);
  await second.sees('Create your account');
  for (const each of [phone, second]) await expect.poll(() => each.storedKeys()).toEqual(['settings']);
  for (const name of ['sessions', 'forceTraces', 'athleteProfiles'])
    await expect.poll(() => onServer(name, 'ownerUserId', phone.uid)).toEqual([]);
});
