const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@rnmapbox',
  '@sentry',
  '@shopify',
  'standard-navigation',
  'uuid',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [
    '<rootDir>/src/**/*.test.ts?(x)',
    `<rootDir>/src/**/*.test.${platform}.ts?(x)`,
  ],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The source, as Metro takes it: worklets in the compiled copy capture all of React Native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/deviceFakes.ts'],
  transform: {
    // Tests run the code as React Compiler rewrites it, like the app.
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: {
          name: 'metro',
          bundler: 'jest',
          platform,
          supportsReactCompiler: true,
        },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    '/node_modules/react-native-worklets/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 60_000,
};
