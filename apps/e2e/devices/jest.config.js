// The app's own sync code, on simulated devices, against the real API.
module.exports = {
  ...require('../../../jest.node.config'),
  testMatch: ['<rootDir>/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/../../mobile/src/$1' },
  testTimeout: 240_000,
};
