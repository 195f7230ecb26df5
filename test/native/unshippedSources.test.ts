import { findUnshippedSources } from '../../scripts/unshippedSources';

test('a bundle may hold the app and its libraries, and nothing else', () => {
  const shipped = ['/index.js', '/core/scoring.ts', '/node_modules/a/dev/a.js'];
  const unshipped = [
    '/dev/content/index.ts',
    '/test/memoryApi/index.ts',
    '/server/main.ts',
    '/node_modules/react-native-web/dist/index.js',
  ];
  expect(findUnshippedSources([...shipped, ...unshipped])).toEqual(unshipped);
});

test('a map with paths in another form fails instead of passing unread', () => {
  expect(() => findUnshippedSources(['/home/corsia/index.js'])).toThrow();
});
