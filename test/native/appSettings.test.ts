import { readFileSync } from 'node:fs';
import { findSettingsProblems } from '../../scripts/appSettings';

test.each([
  readFileSync('.env.example', 'utf8'),
  'API_URL="https://corsia.test/api"\r\n',
])('a file with only the address makes a release', text => {
  expect(findSettingsProblems(text, true)).toEqual([]);
});

test.each([
  '\nTOKEN_SECRET=hunter2',
  '\n  export CORSIA_UPLOAD_KEY_PASSWORD = hunter2',
  '\rSMTP_URL=hunter2',
])('any other setting stops the build, unquoted: %j', rest => {
  const problems = findSettingsProblems(`API_URL=https://a.test${rest}`, false);
  expect(problems).toEqual([expect.stringContaining('line 2')]);
  expect(problems.join()).not.toContain('hunter2');
});

test('plain HTTP is for debug builds only', () => {
  const text = 'API_URL=http://localhost:3000';
  expect(findSettingsProblems(text, false)).toEqual([]);
  expect(findSettingsProblems(text, true)).toEqual([
    'API_URL must start with https://.',
  ]);
});

test.each(['', 'API_URL=', 'API_URL=a.test', 'API_URL=https://me:pw@a.test'])(
  'a missing or unfit address stops the build: %j',
  text => {
    expect(findSettingsProblems(text, false)).toHaveLength(1);
  },
);
