import { EventEmitter, once } from 'node:events';
import { smtpMailer } from '../../server/mail/smtpMailer';
import { startMailbox } from '../support/mailbox';
import { startTestServer, type TestServer } from '../support/testServer';
import { httpClient, newAddress, newUser, PASSWORD } from './support';

const events = new EventEmitter();
const log: string[] = [];
let mailbox: Awaited<ReturnType<typeof startMailbox>>;
let server: TestServer;

beforeAll(async () => {
  mailbox = await startMailbox();
  server = await startTestServer({
    mailer: smtpMailer(mailbox.url, 'Corsia <corsia@example.org>'),
    logger: {
      stream: {
        write(line) {
          log.push(line);
          events.emit(JSON.parse(line).msg);
        },
      },
    },
  });
});
afterAll(() => server.stop());

test('a password is reset with a code that came by SMTP, and no secret is logged', async () => {
  const call = httpClient(server.url);
  const [[welcome], user] = await Promise.all([
    mailbox.next(),
    newUser(server.url),
  ]);
  const { email } = user;
  expect(welcome).toContain('Subject: Conferma il tuo indirizzo su Corsia');

  await user.call('PATCH /profile', { language: 'en' });
  const [[mail, recipients]] = await Promise.all([
    mailbox.next(),
    call('POST /auth/reset-password', { email }),
  ]);
  const [code] = mail.match(/^\d{6}(?=\r$)/m);
  expect(recipients).toEqual([email]);
  expect(mail).toContain('From: Corsia <corsia@example.org>');
  expect(mail).toContain('Subject: Reset your Corsia password');
  expect(mail).toContain(`>${code}</p>`);

  const password = 'una password nuova';
  await call('POST /auth/reset-password/confirm', { email, code, password });
  expect((await user.call('GET /profile')).status).toBe(401);
  const { body } = await call('POST /auth/login', { email, password });
  expect(body.profile.emailConfirmed).toBe(true);

  expect(log.join()).toContain('/auth/login');
  for (const secret of [
    email,
    `"${code}"`,
    password,
    PASSWORD,
    user.accessToken,
    body.refreshToken,
  ]) {
    expect(log.join()).not.toContain(secret);
  }
});

test('with the mail server down, registering works and a reset tells nothing', async () => {
  await mailbox.close();
  const [, user] = await Promise.all([
    once(events, 'A mail could not be sent'),
    newUser(server.url),
  ]);
  expect((await user.call('GET /profile')).status).toBe(200);

  for (const email of [user.email, user.email, newAddress()]) {
    expect(
      await user.call('POST /auth/reset-password', { email }),
    ).toMatchObject({ status: 200, body: { ok: true } });
  }
});
