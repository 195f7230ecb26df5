import path from 'node:path';
import { createDevServerMiddleware } from '@react-native-community/cli-server-api';
import axios from 'axios';
import { loadConfig, runBuild, runServer } from 'metro';
import type { Middleware } from './page';
import { LOOPBACK } from './port';
import type { DevSettings } from './settings';

const PROJECT_ROOT = path.join(__dirname, '../..');

type ApiChoice = DevSettings['CORSIA_API'];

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

/** Builds a bundle before the browser asks. A fault in the code is printed, and Metro stays up for its fix. */
export async function warmBundle(url: string): Promise<void> {
  const { status, data } = await axios.get<{ message: string }>(url, {
    proxy: false,
    validateStatus: null,
  });
  if (status !== 200) console.error(data.message);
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
