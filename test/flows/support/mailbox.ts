import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { expect } from '@playwright/test';
import PostalMime, { type Email } from 'postal-mime';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '../../../dev/host/port';

/** A real SMTP server on loopback, which keeps what it receives. */
export async function startMailbox() {
  const received: Email[] = [];
  const read = new Set<Email>();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // The server's mailer keeps its connection open.
    closeTimeout: 1,
    async onData(stream, _session, done) {
      received.push(await PostalMime.parse(await buffer(stream)));
      done();
    },
  });
  await once(smtp.listen(0, LOOPBACK), 'listening');

  const mailsTo = (email: string) =>
    received.filter(mail => mail.to?.some(({ address }) => address === email));

  return {
    url: `smtp://${LOOPBACK}:${(smtp.server.address() as AddressInfo).port}`,
    mailsTo,
    /** Waits for the address's next unread mail, and gives its code. */
    async nextCode(email: string) {
      const unread = () => mailsTo(email).find(mail => !read.has(mail));
      await expect
        .poll(unread, { message: `a mail to ${email}`, intervals: [20] })
        .toBeDefined();
      const mail = unread()!;
      read.add(mail);
      return mail.text!.match(/\d{6}/)![0];
    },
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
