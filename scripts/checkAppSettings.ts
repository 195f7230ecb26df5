// Gradle and Xcode run this in every build, because react-native-config
// compiles its whole settings file into the app.
import { existsSync, readFileSync } from 'node:fs';
import { findSettingsProblems } from './appSettings';

const [configuration, file = '.env'] = process.argv.slice(2);

const problems: string[] = existsSync(file)
  ? findSettingsProblems(readFileSync(file, 'utf8'), configuration !== 'Debug')
  : ['the file is missing. Copy .env.example and set API_URL.'];

for (const problem of problems) {
  console.error(`error: ${file}: ${problem}`);
  process.exitCode = 1;
}
