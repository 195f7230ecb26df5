import path from 'node:path';
import { createDevServerMiddleware } from '@react-native-community/cli-server-api';
import { loadConfig, runBuild, runServer } from 'metro';
import type { Middleware } from './page';

export const LOOPBACK = '127.0.0.1';
const PROJECT_ROOT = path.join(__dirname, '../..');

export type ApiChoice = 'http' | 'memory';

/** Each `Api` has its own entry, so no setting is compiled in for Metro to cache. */
function entryFor(api: ApiChoice): string {
  return `dev/web/${api}Entry`;
}

export function scriptUrlFor(api: ApiChoice): string {
  return `/${entryFor(api)}.bundle?platform=web&dev=true`;
}

/** Serves bundles to browsers and phones; `middleware` sees each request first. */
export async function startMetro(
  port: number,
  middleware: Middleware[],
): Promise<void> {
  const config = await loadConfig({ cwd: PROJECT_ROOT, port });
  const devTools = createDevServerMiddleware({
    host: 'localhost',
    port,
    watchFolders: [],
  });
  await runServer(config, {
    host: LOOPBACK,
    unstable_extraMiddleware: [...middleware, devTools.middleware],
    websocketEndpoints: devTools.websocketEndpoints,
  });
}

/** Writes the browser's bundle, with the axios client, to `file`. */
export async function buildWebBundle(
  file: string,
  mode: 'development' | 'production',
): Promise<void> {
  await runBuild(await loadConfig({ cwd: PROJECT_ROOT }), {
    entry: `${entryFor('http')}.ts`,
    platform: 'web',
    dev: mode === 'development',
    minify: mode === 'production',
    bundleOut: file,
  });
}
