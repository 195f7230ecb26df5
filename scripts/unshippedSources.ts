const UNSHIPPED = /^\/(dev|test|server)\/|\/node_modules\/react-native-web\//;

/** `sources` are a source map's, in which Expo writes paths from the project's root. */
export function findUnshippedSources(sources: string[]): string[] {
  if (!sources.includes('/index.js')) {
    throw new Error(
      'The source map does not list /index.js, so it cannot be checked.',
    );
  }
  return sources.filter(source => UNSHIPPED.test(source));
}
