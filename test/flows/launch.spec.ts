import { expect, HOUR, test } from './support';

test('a sign-in outlives a restart, even without a network', async ({
  phone,
}) => {
  const progressTab = () => phone.page.getByRole('tab', { name: 'Progressi' });
  await phone.open();
  await expect(progressTab()).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.reopen();
  await expect(progressTab()).toBeVisible();
});

test('an access token that has lapsed is renewed at launch', async ({
  phone,
  passTime,
}) => {
  await passTime(24 * HOUR);
  const renewal = phone.context.waitForEvent('response', reply =>
    reply.url().endsWith('/auth/refresh'),
  );
  const page = await phone.open();

  expect((await renewal).status()).toBe(200);
  await expect(page.getByRole('tab', { name: 'Progressi' })).toBeVisible();
});
