const shared = {
  roots: ['<rootDir>/test'],
  setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
};

/** Rules, stores, the server and the staff tool: plain Node. */
const node = {
  ...shared,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.(ts|js)$': '@swc/jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!@noble/|fastify-type-provider-zod/)',
  ],
};

/** React Native's JavaScript for one platform, over fakes of the native modules. */
const phone = (platform, testMatch) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  setupFilesAfterEnv: ['<rootDir>/test/native/setUpPhone.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@react-navigation/|standard-navigation/|@noble/|@shopify/|lucide-react-native/|gifted-charts-core/)',
    '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  projects: [
    node,
    phone('ios', ['**/*.test.tsx']),
    phone('android', ['**/test/native/**/*.test.tsx']),
  ],
  maxWorkers: 2,
  testTimeout: 60_000,
};
