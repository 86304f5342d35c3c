// The built `yvo` command, run as an operator would run it.
module.exports = {
  ...require('../../../jest.node.config'),
  testMatch: ['<rootDir>/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/../../mobile/src/$1' },
};
