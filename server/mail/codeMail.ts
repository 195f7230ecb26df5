import { CODE_LIFETIME_MIN, type CodePurpose } from '../../core/access/codes';
import type { Language } from '../../core/records/account';
import type { Mail } from './Mailer';

type Wording = Record<CodePurpose, { subject: string; lead: string }> & {
  closing: string;
};

const WORDING: Record<Language, Wording> = {
  it: {
    confirm_email: {
      subject: 'Conferma il tuo indirizzo su Corsia',
      lead: 'Inserisci questo codice nell’app per confermare il tuo indirizzo e-mail:',
    },
    reset_password: {
      subject: 'Reimposta la password di Corsia',
      lead: 'Inserisci questo codice nell’app per scegliere una nuova password:',
    },
    closing: `Il codice vale ${CODE_LIFETIME_MIN} minuti e si può usare una sola volta. Se non l’hai richiesto tu, ignora questo messaggio.`,
  },
  en: {
    confirm_email: {
      subject: 'Confirm your address on Corsia',
      lead: 'Enter this code in the app to confirm your e-mail address:',
    },
    reset_password: {
      subject: 'Reset your Corsia password',
      lead: 'Enter this code in the app to choose a new password:',
    },
    closing: `The code lasts ${CODE_LIFETIME_MIN} minutes and works once. If you did not ask for it, ignore this message.`,
  },
};

/** The body holds nothing that a user typed. */
export function codeMail(
  { email, language }: { email: string; language: Language },
  purpose: CodePurpose,
  code: string,
): Mail {
  const { closing } = WORDING[language];
  const { subject, lead } = WORDING[language][purpose];
  return {
    to: email,
    subject,
    text: `${lead}\n\n${code}\n\n${closing}\n\nCorsia\n`,
    html: `<!doctype html>
<html lang="${language}">
<body style="max-width:480px;margin:0 auto;padding:24px;font:16px/1.5 system-ui,sans-serif">
<h1 style="font-size:22px">Corsia</h1>
<p>${lead}</p>
<p style="font-size:32px;font-weight:700;letter-spacing:6px">${code}</p>
<p style="font-size:14px">${closing}</p>
</body>
</html>`,
  };
}
