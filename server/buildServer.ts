import compress from '@fastify/compress';
import Fastify, {
  LogController,
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';
import { sweepHourly } from './accounts/sweep';
import { CatalogCache } from './content/catalog';
import type { Context } from './context';
import type { Database } from './db/database';
import { answerError, answerNotFound } from './http/errors';
import { speakJson } from './http/json';
import { shedLoad } from './http/loadShedding';
import { describeApi } from './http/openApi';
import { mailInBackground } from './mail/background';
import type { Mailer } from './mail/Mailer';
import { routes } from './routes';
import type { ServerSettings } from './settings';
import { LastSaves } from './work/lastSaves';

export interface ServerParts {
  /** Already migrated. Closing the server leaves it open. */
  db: Database;
  settings: ServerSettings;
  mailer: Mailer;
  now(): number;
  /** Without it, the first request loads the catalog. */
  catalogs?: CatalogCache;
  logger?: FastifyServerOptions['logger'];
}

const KB = 1024;

const TOO_FREQUENT_TO_LOG =
  /^(PUT \/attempts|POST \/auth\/refresh|GET \/(attempts\?|images\/|health))/;

export async function buildServer({
  db,
  settings,
  mailer,
  now,
  catalogs = new CatalogCache(db),
  logger,
}: ServerParts): Promise<FastifyInstance> {
  const app = Fastify({
    logger,
    logController: new LogController({
      disableRequestLogging: ({ method, url }) =>
        TOO_FREQUENT_TO_LOG.test(`${method} ${url}`),
    }),
    trustProxy: settings.trustedProxies,
    bodyLimit: 16 * KB,
    requestTimeout: 60_000,
    // Room for a whole paper's ids in a query, and for the longest id, escaped, in a path.
    http: { maxHeaderSize: 64 * KB },
    routerOptions: { maxParamLength: KB },
    frameworkErrors: answerError,
    // A request that arrives while the server stops is still served.
    return503OnClosing: false,
  });
  const context: Context = {
    db,
    settings,
    now,
    catalogs,
    lastSaves: new LastSaves(),
    postMail: mailInBackground(app, mailer),
  };

  app.setErrorHandler(answerError).setNotFoundHandler(answerNotFound);
  app.addHook('preClose', async () => {
    // A connection that is busy now would otherwise idle for over a minute after its reply.
    app.server.keepAliveTimeout = 1;
  });
  speakJson(app);
  shedLoad(app, db);
  sweepHourly(app, context);
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    threshold: 8 * KB,
    // A stream would queue behind password hashes, and hold its reply until the next full collection.
    syncThreshold: Infinity,
    globalDecompression: false,
  });
  await describeApi(app);
  await app.register(routes, context);
  return app;
}
