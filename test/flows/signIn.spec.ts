import { expect, MINUTE, test } from './support';
import { expectAlert, field, signIn, tab } from './support/account';
import { button } from './support/sitting';

test.use({ signedIn: false });

test('registering explains each refusal, and keeps what was typed and the chosen language', async ({
  page,
  user,
  school,
}) => {
  await field(page, 'E-mail').fill('anna@');
  await field(page, 'E-mail').press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.type('corta');
  await button(page, 'Crea un account').click();
  await expect(page.getByText('Nuovo account')).toBeVisible();
  await expect(field(page, 'Password')).toHaveValue('corta');
  await button(page, 'Crea un account').click();
  await expectAlert(page, 'Scrivi un indirizzo e-mail valido');
  await expectAlert(page, 'Servono almeno 8 caratteri');

  await field(page, 'Password').fill('x'.repeat(129));
  await expectAlert(page, 'al massimo 128 caratteri');
  await field(page, 'Password').fill('turno di notte');
  await field(page, 'E-mail').fill(user.email.toUpperCase());
  await button(page, 'Crea un account').click();
  await expectAlert(page, 'Esiste già un account');

  await field(page, 'E-mail').fill('anna@corsia.example');
  await button(page, 'Accedi').click();
  await button(page, 'English').click();
  await expect(field(page, 'E-mail')).toHaveValue('anna@corsia.example');
  await button(page, 'Create an account').click();
  await expect(page.getByText('New account')).toBeVisible();
  await field(page, 'Password').press('Enter');

  await expect(page.getByText('Start your first simulation')).toBeVisible();
  await expect
    .poll(() => school.mailbox.mailsTo('anna@corsia.example'))
    .toMatchObject([{ subject: 'Confirm your address on Corsia' }]);
});

test('signing in tells of no network, a wrong password and the wait after too many', async ({
  page,
  phone,
  user,
  school,
  passTime,
}) => {
  await expect(button(page, 'Accedi')).toBeVisible();
  await phone.setAirplaneMode(true);
  await signIn(page, user);
  await expectAlert(page, 'Connessione non riuscita. Riprova.');
  await expect(field(page, 'Password')).toHaveValue(user.password);
  await phone.setAirplaneMode(false);

  const mistyped = { email: user.email, password: 'sbagliata' };
  await signIn(page, mistyped);
  await expectAlert(page, 'E-mail o password errate');
  await Promise.allSettled(
    Array.from({ length: 9 }, () => school.login(mistyped)),
  );
  await signIn(page, user);
  await expectAlert(page, 'Riprova tra 15 minuti');
  await passTime(14 * MINUTE);
  await expectAlert(page, 'Riprova tra 1 minuto');
  await passTime(2 * MINUTE);
  await expect(page.getByText('Troppi tentativi')).toBeHidden();

  await button(page, 'Accedi').click();
  await expect(tab(page, 'Profilo')).toBeVisible();
});

test('a forgotten password is reset with a resent code, though a reply is lost', async ({
  page,
  phone,
  user,
  school,
  passTime,
}) => {
  await field(page, 'E-mail').fill(user.email);
  await button(page, 'Password dimenticata?').click();
  await button(page, 'Invia il codice').click();
  const firstCode = await school.mailbox.nextCode(user.email);
  await expect(button(page, /^Nuovo codice tra/)).toBeDisabled();
  await passTime(MINUTE);
  await button(page, 'Invia un nuovo codice').click();
  await expect(button(page, /^Nuovo codice tra/)).toBeDisabled();
  const code = await school.mailbox.nextCode(user.email);

  await field(page, 'Codice').pressSequentially(firstCode);
  await expect(field(page, 'Nuova password')).toBeFocused();
  await field(page, 'Nuova password').fill('tutta nuova');
  await button(page, 'Salva e accedi').click();
  await expectAlert(page, 'Codice errato o scaduto');

  await phone.context.route(
    '**/auth/reset-password/confirm',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await page.keyboard.insertText(` ${code} `);
  await expect(field(page, 'Codice')).toHaveValue(code);
  await button(page, 'Salva e accedi').click();
  await expectAlert(page, 'Connessione non riuscita');
  await button(page, 'Salva e accedi').click();

  await expect(tab(page, 'Profilo')).toBeVisible();
  await expect(school.login(user)).rejects.toMatchObject({
    code: 'wrong_credentials',
  });
});

test('a reset is in English from end to end for an English account', async ({
  page,
  school,
}) => {
  const { email } = await school.register('ann@corsia.example', 'en');
  await button(page, 'English').click();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send the code').click();
  const code = await school.mailbox.nextCode(email);
  expect(school.mailbox.mailsTo(email).at(-1)).toMatchObject({
    subject: 'Reset your Corsia password',
    html: expect.stringContaining(code),
  });

  await field(page, 'Code').fill(code);
  await field(page, 'New password').fill('a brand new one');
  await field(page, 'New password').press('Enter');
  await expect(tab(page, 'Simulations')).toBeVisible();
});
