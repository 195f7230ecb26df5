import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { parseDate } from '../../server/staff/cli/values';
import { createEmptyDatabase } from '../support/testDatabase';
import { staff } from './staffDesk';

test('the real command migrates an empty database, and takes paths from where it is typed', async () => {
  const { url, drop } = await createEmptyDatabase();
  const run = spawnSync(
    'npm',
    ['run', '--silent', 'staff', '--', 'publish', 'template.xlsx'],
    {
      cwd: join(__dirname, '../../docs'),
      env: { ...process.env, DATABASE_URL: url },
      encoding: 'utf8',
    },
  );
  await drop();
  expect(run).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Questions: 3 added'),
    stderr: expect.stringContaining('Reading template.xlsx…'),
  });
});

test('help has examples, and needs no database', async () => {
  expect(await staff({}, '--help')).toMatchObject({
    status: 0,
    out: expect.stringContaining(
      'npm run staff -- publish domande.xlsx --dry-run',
    ),
  });
});

test('a missing DATABASE_URL is explained', async () => {
  expect(await staff({}, 'results', 'marzo')).toMatchObject({
    status: 1,
    err: expect.stringContaining('DATABASE_URL is missing'),
  });
});

test('an unreachable database is explained, without its password', async () => {
  const hangsUp = createServer(socket => socket.destroy()).listen(
    0,
    '127.0.0.1',
  );
  await once(hangsUp, 'listening');
  const { port } = hangsUp.address() as AddressInfo;
  const { err } = await staff(
    { DATABASE_URL: `postgresql://staff:segreta@127.0.0.1:${port}/corsia` },
    'results',
    'marzo',
  );
  hangsUp.close();
  expect(err).toContain('that the database server is running');
  expect(err).not.toContain('segreta');
});

test.each(['2027-03-01 09:00', '2027-03-01 9:00'])(
  '%s is Italian time',
  text => {
    expect(parseDate(text)).toBe('2027-03-01T08:00:00.000Z');
  },
);

test.each(['dry_run', 'free', 'bank'])(
  'the option %s, if npm kept it for itself, publishes nothing',
  async name => {
    expect(
      await staff({ [`npm_config_${name}`]: 'true' }, 'publish', 'a.csv'),
    ).toMatchObject({
      status: 1,
      err: expect.stringContaining('Put two dashes before the command'),
    });
  },
);
