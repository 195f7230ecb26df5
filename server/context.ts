import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { CatalogCache } from './content/catalog';
import type { Database } from './db/database';
import type { Mail } from './mail/Mailer';
import type { ServerSettings } from './settings';
import type { LastSaves } from './work/lastSaves';

export interface Context {
  db: Database;
  settings: ServerSettings;
  catalogs: CatalogCache;
  lastSaves: LastSaves;
  now(): number;
  /** Returns at once: a slow or absent mail server never shows in a reply. */
  postMail(mail: Mail): void;
}

export type Routes = FastifyPluginAsyncZod<Context>;
