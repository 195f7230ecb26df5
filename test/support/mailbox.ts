import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '../../dev/host/port';
import { SECOND } from './time';

const codeIn = (mail?: Email) => mail?.text?.match(/\d{6}/)?.[0];

/** A real SMTP server on loopback, which keeps what it receives. */
export async function startMailbox() {
  const arrivals = new EventEmitter();
  const received: Email[] = [];
  const read = new Set<Email>();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // The server's mailer keeps its connection open.
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      const source = await text(stream);
      received.push(await PostalMime.parse(source));
      done();
      arrivals.emit(
        'mail',
        source.replaceAll('=\r\n', ''),
        envelope.rcptTo.map(to => to.address),
      );
    },
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, LOOPBACK), 'listening');

  const mailsTo = (email: string) =>
    received.filter(mail => mail.to?.some(({ address }) => address === email));

  /** Waits for the address's next unread mail, and gives its code. */
  async function nextCode(email: string): Promise<string> {
    const mail = mailsTo(email).find(each => !read.has(each));
    if (mail) {
      read.add(mail);
      return codeIn(mail)!;
    }
    await once(arrivals, 'mail', { signal: AbortSignal.timeout(15 * SECOND) });
    return nextCode(email);
  }

  return {
    url: `smtp://${LOOPBACK}:${(smtp.server.address() as AddressInfo).port}`,
    mailsTo,
    nextCode,
    lastCode: async (email: string) => codeIn(mailsTo(email).at(-1)),
    /** The next mail's source, with its long lines rejoined, and its recipients. */
    next: () => once(arrivals, 'mail'),
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
