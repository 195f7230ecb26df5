import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. */
export async function startMailbox() {
  const arrivals = new EventEmitter();
  const lastMails = new Map<string, string>();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      const source = (await text(stream)).replaceAll('=\r\n', '');
      for (const { address } of envelope.rcptTo) lastMails.set(address, source);
      done();
      arrivals.emit(
        'mail',
        source,
        envelope.rcptTo.map(to => to.address),
      );
    },
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    /** The next mail's source, and its recipients. */
    next: () => once(arrivals, 'mail'),
    async lastCode(email: string) {
      const mail = await PostalMime.parse(lastMails.get(email) ?? '');
      return mail.text?.match(/\d{6}/)?.[0];
    },
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
