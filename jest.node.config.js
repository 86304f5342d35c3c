// Shared by every project whose tests run in plain Node.
module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/src/**/*.test.ts'],
  transform: { '\\.ts$': ['@swc/jest', require('./swc.json')] },
};
