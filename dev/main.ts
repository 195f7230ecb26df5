import { StaffError } from '../server/staff/findings';
import type { Backend } from './host/backend';
import { startMemoryBackend } from './host/memoryBackend';
import { scriptUrlFor, startMetro, warmBundle } from './host/metro';
import { pageFiles, serveFiles } from './host/page';
import { requireFreePort } from './host/port';
import { startPostgresBackend } from './host/postgresBackend';
import { readDevSettings } from './host/settings';
import { SetupProblem } from './host/SetupProblem';
import { SAMPLE_CANDIDATE, SAMPLE_STUDENT } from './samples/logins';
import { sampleContent } from './content';

const SAMPLE_LINES: string[] = [
  'Sample logins',
  `  ${SAMPLE_CANDIDATE.email}  ${SAMPLE_CANDIDATE.password}  a new free candidate`,
  `  ${SAMPLE_STUDENT.email}   ${SAMPLE_STUDENT.password}  an enrolled student with three months of history`,
  '',
  'Simulation passwords',
  ...sampleContent.simulations.map(
    ({ title, password }) => `  ${password.padEnd(10)}${title}`,
  ),
];

function announce(origin: string, backend: Backend): void {
  console.log(
    [
      '',
      'Corsia is ready',
      `  App       ${origin}`,
      `  API       ${backend.apiAddress}`,
      `  Database  ${backend.databaseAddress}`,
      '',
      ...(backend.hasSamples
        ? SAMPLE_LINES
        : [
            'This database has data of its own, so no content and no logins were added to it.',
          ]),
      '',
      'Mail is printed here. Ctrl-C stops.',
    ].join('\n'),
  );
}

async function main(): Promise<void> {
  const settings = readDevSettings(process.env);
  const origin = `http://localhost:${settings.PORT}`;
  await requireFreePort(settings.PORT);

  console.log('Preparing the data…');
  const start =
    settings.CORSIA_API === 'memory'
      ? startMemoryBackend
      : startPostgresBackend;
  const backend = await start(settings, origin);
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // npm passes Ctrl-C on, so it can arrive twice.
    process.on(signal, () => {
      stopping ??= backend.stop().finally(() => process.exit());
    });
  }

  console.log('Bundling the app, which takes a minute or two the first time…');
  const scriptUrl = scriptUrlFor(settings.CORSIA_API);
  await startMetro(settings.PORT, [
    serveFiles(pageFiles(scriptUrl)),
    ...backend.middleware,
  ]);
  await warmBundle(origin + scriptUrl);
  announce(origin, backend);
}

main().catch((error: unknown) => {
  const isExplained =
    error instanceof SetupProblem || error instanceof StaffError;
  console.error(isExplained ? `\n${error.message}\n` : error);
  process.exit(1);
});
