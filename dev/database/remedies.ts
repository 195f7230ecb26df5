import { DatabaseError, type Client } from 'pg';

export type DatabaseTarget = Pick<
  Client,
  'host' | 'port' | 'user' | 'database'
>;

const NOT_AUTHORIZED = '28000';
const WRONG_PASSWORD = '28P01';
const NO_PRIVILEGE = '42501';

/** The database's address, without its password. */
export function addressOf({
  user,
  host,
  port,
  database,
}: DatabaseTarget): string {
  return `postgresql://${user}@${encodeURIComponent(host)}:${port}/${database}`;
}

/** What to do about a failure to reach or create the database, as lines to print. */
export function remedyFor(error: Error, target: DatabaseTarget): string[] {
  const { user, host, port, database } = target;
  const code = error instanceof DatabaseError ? error.code : undefined;
  const tcpHost = host.startsWith('/') ? 'localhost' : host;
  const giveAddress = `  DATABASE_URL=postgresql://${user}:PASSWORD@${tcpHost}:${port}/${database} npm run dev`;

  // With no password to send, pg gives up before the server can refuse one.
  if (code === WRONG_PASSWORD || error.message.startsWith('SASL')) {
    return [
      `PostgreSQL refused the password of "${user}". Give the right one:`,
      giveAddress,
      'If that role does not exist yet, create it first:',
      `  sudo -u postgres createuser --createdb --pwprompt ${user}`,
    ];
  }
  if (code === NOT_AUTHORIZED) {
    return [
      `PostgreSQL does not let "${user}" in: ${error.message}. Create the role:`,
      `  sudo -u postgres createuser --createdb ${user}`,
    ];
  }
  if (code === NO_PRIVILEGE) {
    return [
      `PostgreSQL says: ${error.message}. Create the database for "${user}":`,
      `  sudo -u postgres createdb --owner ${user} ${database}`,
    ];
  }
  if (code) return [`PostgreSQL says: ${error.message}.`];
  return [
    `No PostgreSQL server answers at ${host}, port ${port}. Start yours:`,
    '  sudo service postgresql start      # Linux',
    '  brew services start postgresql     # macOS',
    'If it runs elsewhere, give its address:',
    giveAddress,
  ];
}
