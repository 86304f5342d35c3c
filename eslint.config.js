const expo = require('eslint-config-expo/flat');
const importPlugin = require('eslint-plugin-import');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const APP = 'apps/mobile';
const TESTS = ['**/__tests__/**', '**/testing/**', '**/*.test.{ts,tsx}'];
const inApp = (...folders) => folders.map((name) => `${APP}/src/${name}`);
const BELOW_SYNC = inApp(
  'stores',
  'api',
  'device',
  'components',
  'lib',
  'constants',
);

const WORKSPACE_DIRECTIONS = [
  {
    target: 'libs',
    from: ['apps', 'bench'],
    message: 'Libs import nothing from apps.',
  },
  { target: 'apps/api', from: APP, message: 'Share it through libs/.' },
  { target: APP, from: 'apps/api', message: 'Share it through libs/.' },
];

const APP_DIRECTIONS = [
  { target: `${APP}/src`, from: `${APP}/app` },
  { target: [...inApp('sync'), ...BELOW_SYNC], from: inApp('features') },
  { target: BELOW_SYNC, from: inApp('sync') },
  {
    target: [
      `${APP}/app`,
      ...inApp('stores', 'device', 'components', 'constants'),
    ],
    from: inApp('api'),
  },
  // Form and request hooks read the client's failure type, but call no route.
  {
    target: inApp('lib'),
    from: `${APP}/src/api`,
    except: ['./client.ts', './failure.ts'],
  },
].map((zone) => ({
  ...zone,
  message:
    'Imports point one way: routes, features, sync, stores, libs. Only sync and features call api/.',
}));

const directions = (...zones) => ['error', { basePath: __dirname, zones }];

const BANNED_SYNTAX = [
  {
    selector: 'TSAsExpression > TSNeverKeyword.typeAnnotation',
    message: '`as never` hides a type error. Fix the type.',
  },
  {
    selector:
      'MemberExpression[object.name=/^(it|test|describe)$/][property.name=/^(skip|only|todo|fixme)$/]',
    message: 'Every test runs.',
  },
];

const COLOUR_LITERALS = ['Literal[value', 'TemplateElement[value.raw'].map(
  (node) => ({
    selector: String.raw`${node}=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\()/i]`,
    message: 'Take colours from @/constants/tokens.',
  }),
);

// These compile, and work in Jest and in a browser.
const NOT_ON_A_PHONE = {
  'no-restricted-globals': [
    'error',
    ...[
      'Buffer',
      'crypto',
      'document',
      'indexedDB',
      'localStorage',
      'location',
      'navigator',
      'sessionStorage',
      'window',
    ].map((name) => ({
      name,
      message: 'A phone lacks it, or most of it. Use src/device.',
    })),
    {
      name: 'Intl',
      message:
        'Hermes has little of Intl, and that differs between iOS and Android. Use wallClock or lib/format.',
    },
  ],
  'no-restricted-properties': [
    'error',
    {
      property: 'localeCompare',
      message:
        'Hermes builds a native collator for each call. Use compareText.',
    },
    ...['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map(
      (property) => ({
        property,
        message: 'It differs from phone to phone. Use lib/format.',
      }),
    ),
  ],
};

module.exports = defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/test-results',
    '.nx',
    '.data',
    `${APP}/{android,ios}`,
  ]),
  { files: [`${APP}/**`], extends: [expo] },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    plugins: { import: importPlugin.flatConfigs.recommended.plugins.import },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: { project: `${__dirname}/${APP}/tsconfig.json` },
      },
    },
    rules: {
      'no-control-regex': 'error',
      eqeqeq: ['error', 'smart'],
      'no-warning-comments': ['error', { terms: ['todo', 'fixme'] }],
      'no-restricted-syntax': ['error', ...BANNED_SYNTAX],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': directions(...WORKSPACE_DIRECTIONS),
      // The compiler checks these, and they are the slowest rules.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: [String.raw`\.(png|ttf|wasm|json)$`] },
      ],
    },
  },
  {
    files: [`${APP}/{app,src}/**`],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': directions(
        ...WORKSPACE_DIRECTIONS,
        ...APP_DIRECTIONS,
      ),
    },
  },
  {
    files: [`${APP}/{app,src}/**`],
    ignores: [
      ...TESTS,
      `${APP}/src/components/ui/**`,
      `${APP}/src/constants/**`,
    ],
    rules: {
      'no-restricted-syntax': ['error', ...BANNED_SYNTAX, ...COLOUR_LITERALS],
      'no-restricted-imports': [
        'error',
        {
          paths: ['react-native', 'react-native-gesture-handler'].map(
            (name) => ({
              name,
              importNames: [
                'Text',
                'TextInput',
                'Pressable',
                'Button',
                'TouchableOpacity',
                'TouchableHighlight',
                'TouchableWithoutFeedback',
              ],
              allowTypeImports: true,
              message: 'Use the primitive in @/components/ui.',
            }),
          ),
        },
      ],
    },
  },
  {
    files: [`${APP}/{app,src}/**`, 'libs/{contract,rules}/src/**'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: NOT_ON_A_PHONE,
  },
  { files: TESTS, rules: { 'import/no-restricted-paths': 'off' } },
);
