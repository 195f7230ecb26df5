import { createTransport } from 'nodemailer';
import type { Mailer } from './Mailer';

export function smtpMailer(url: string, from: string): Mailer {
  // Pooled, so that a class registering at once opens five connections, not five hundred.
  const transport = createTransport({ url, pool: true }, { from });
  return {
    async send(mail): Promise<void> {
      await transport.sendMail(mail);
    },
  };
}
