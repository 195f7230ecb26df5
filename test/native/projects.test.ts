import { readdirSync, readFileSync } from 'node:fs';
import { name, version } from '../../app.json';

// What the phone projects must repeat from the rest of the tree.
const read = (path: string) => readFileSync(path, 'utf8');
const matches = (text: string, pattern: RegExp) =>
  new Set([...text.matchAll(pattern)].map(match => match[1]));

const xcodeProject = read('ios/Corsia.xcodeproj/project.pbxproj');

test('Xcode has the version in app.json', () => {
  expect(matches(xcodeProject, /MARKETING_VERSION = (.*);/g)).toEqual(
    new Set([version]),
  );
});

test('Xcode copies every font and licence, and registers every font', () => {
  const files = readdirSync('src/assets/fonts');
  expect(matches(xcodeProject, /(\S+\.(?:otf|txt)) in Resources/g)).toEqual(
    new Set(files.filter(file => /\.(otf|txt)$/.test(file))),
  );
  expect(matches(read('ios/Corsia/Info.plist'), />(\S+\.otf)</g)).toEqual(
    new Set(files.filter(file => file.endsWith('.otf'))),
  );
});

test('both projects start the component that index.js registers', () => {
  expect(read('ios/Corsia/AppDelegate.swift')).toContain(
    `reactNativeFactoryModuleName = "${name}"`,
  );
  expect(
    read('android/app/src/main/java/it/corsia/app/MainActivity.kt'),
  ).toContain(`getMainComponentName(): String = "${name}"`);
});
