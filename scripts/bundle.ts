// Builds what Gradle and ios/bundle.sh put in a release, without either phone SDK.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { findUnshippedSources } from './unshippedSources';

const HERMESC_BY_SYSTEM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc: string = resolve(
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BY_SYSTEM[process.platform] ?? 'linux64-bin/hermesc',
);

function run(program: string, args: string[]): void {
  execFileSync(program, args, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function writeJavaScript(
  platform: string,
  bundle: string,
  assets: string,
): void {
  run(process.execPath, [
    'node_modules/expo/bin/cli',
    'export:embed',
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--entry-file', resolve('index.js')],
    ...['--bundle-output', bundle],
    ...['--sourcemap-output', `${bundle}.map`],
    ...['--assets-dest', assets],
  ]);
}

function refuseUnshippedCode(bundle: string): void {
  const map: { sources: string[] } = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  const unshipped = findUnshippedSources(map.sources);
  if (unshipped.length > 0) {
    throw new Error(`${bundle} must not hold:\n${unshipped.join('\n')}`);
  }
}

/** Such a bundle builds and runs, but finds none of its images. */
function refuseUnresolvedAssets(bundle: string): void {
  if (/"httpServerLocation": "[^"]*\?/.test(readFileSync(bundle, 'utf8'))) {
    throw new Error(
      `${bundle} has unresolved asset paths: metro.config.js must use Expo's transform worker for a release.`,
    );
  }
}

function writeBytecode(bundle: string, bytecode: string): void {
  const flags = ['-w', '-emit-binary', '-O', '-output-source-map'];
  run(hermesc, [...flags, '-out', bytecode, bundle]);
}

function bytesIn(path: string): number {
  const stats = statSync(path);
  return stats.isDirectory()
    ? readdirSync(path).reduce(
        (sum, name) => sum + bytesIn(join(path, name)),
        0,
      )
    : stats.size;
}

function printSizes(platform: string, parts: Record<string, string>): void {
  const megabytes = (paths: string[]): string =>
    (paths.reduce((sum, path) => sum + bytesIn(path), 0) / 1e6).toFixed(2);
  const terms = Object.entries(parts).map(
    ([name, path]) => `${name} ${megabytes([path])}`,
  );
  console.log(
    `${platform}: ${terms.join(' + ')} = ${megabytes(Object.values(parts))} MB`,
  );
}

for (const platform of ['android', 'ios']) {
  const folder = resolve('build', platform);
  const bundle = join(folder, 'index.bundle');
  const bytecode = join(folder, 'index.hbc');
  const assets = join(folder, 'assets');

  rmSync(folder, { recursive: true, force: true });
  writeJavaScript(platform, bundle, assets);
  refuseUnshippedCode(bundle);
  refuseUnresolvedAssets(bundle);
  writeBytecode(bundle, bytecode);
  printSizes(platform, { bytecode, assets, fonts: 'src/assets/fonts' });
}
