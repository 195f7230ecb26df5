import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. */
export async function startMailbox() {
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      const source = (await text(stream)).replaceAll('=\r\n', '');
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
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
