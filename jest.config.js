/** Rules, stores, the server and the staff tool: plain Node. */
const node = {
  displayName: 'node',
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
  transform: { '\\.(ts|js)$': '@swc/jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!@noble/|fastify-type-provider-zod/)',
  ],
};

module.exports = { projects: [node], testTimeout: 60_000 };
