import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

/** Where Linux packages and Homebrew put PostgreSQL's socket. */
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** A local database's address, with the same defaults as `psql`. `pg` reads PGPASSWORD itself. */
export function localDatabaseUrl(name: string): string {
  const { PGHOST, PGPORT, PGUSER } = process.env;
  const port = PGPORT || '5432';
  const host =
    PGHOST ||
    SOCKET_FOLDERS.find(folder => existsSync(`${folder}/.s.PGSQL.${port}`)) ||
    'localhost';
  const user = encodeURIComponent(PGUSER || userInfo().username);
  return `postgresql://${user}@${encodeURIComponent(host)}:${port}/${name}`;
}

/** Another database on the same server. `URL` cannot parse all of PostgreSQL's addresses. */
export function siblingDatabaseUrl(url: string, name: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}
