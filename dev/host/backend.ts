import type { Mail } from '../../server/mail/Mailer';
import type { Middleware } from './page';

/** What the dev command runs behind the app. */
export interface Backend {
  middleware: Middleware[];
  apiAddress: string;
  databaseAddress: string;
  hasSamples: boolean;
  stop(): Promise<void>;
}

export async function printMail({ to, subject, text }: Mail): Promise<void> {
  console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, '  | ')}\n`);
}
