import type { FastifyInstance } from 'fastify';
import type { Mail, Mailer } from './Mailer';

/** Sends without being waited for. Closing the server waits for what is on its way. */
export function mailInBackground(
  app: FastifyInstance,
  mailer: Mailer,
): (mail: Mail) => void {
  const underWay = new Set<Promise<void>>();
  app.addHook('onClose', async () => {
    await Promise.all(underWay);
  });
  return mail => {
    const sending: Promise<void> = mailer
      .send(mail)
      .catch(({ message }: Error) =>
        app.log.error(
          { reason: message.replaceAll(mail.to, 'recipient') },
          'A mail could not be sent',
        ),
      )
      .finally(() => underWay.delete(sending));
    underWay.add(sending);
  };
}
