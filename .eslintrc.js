const TEST_FILES = ['*.test.ts', '*.test.tsx', '**/testing/**', 'e2e/**'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/testing/**', '**/training/**'],
  message: 'Only tests and benchmarks import dev/, testing/ and training/.',
};
const SERVER_IMPORTS = {
  group: ['**/server/**', '@frimas/server', 'node:*'],
  message: 'The app and domain/ do not import the server or Node modules.',
};
const APP_IMPORTS = {
  group: ['**/src/**', 'react', 'react-native*'],
  message: 'The server and domain/ do not import the app.',
};
const DATA_ACCESS_IMPORTS = {
  group: ['kysely', 'axios', '../**/database/**', '../**/api/**'],
  allowTypeImports: true,
  message: 'Screens and components reach SQL and HTTP through src/store.',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
  };
}

const HERMES_MESSAGE = 'Hermes or React Native does not implement this API.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'Buffer',
      'crypto',
      'document',
      'Iterator',
      'localStorage',
      'structuredClone',
      'TextDecoder',
      'window',
    ].map(name => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'AbortSignal', property: 'timeout' },
      { object: 'Intl', property: 'DisplayNames' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'Segmenter' },
    ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[property.name=/^(map|filter|find|flatMap|forEach|reduce|some|every|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
      message: 'Hermes has no iterator helpers: spread into an array first.',
    },
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'test-results/'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: TEST_FILES,
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: [
        'bench/**',
        'dev/**',
        'e2e/**',
        'reliability/**',
        'scripts/**',
        'server/**',
        'training/**',
      ],
      env: { node: true },
    },
    {
      files: ['**/testing/**'],
      env: { jest: true, node: true },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        ...hermesRules,
        ...restrictImports(DEV_IMPORTS, SERVER_IMPORTS),
      },
    },
    {
      files: ['src/screens/**', 'src/components/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'react-native/no-color-literals': 'error',
        ...restrictImports(DEV_IMPORTS, SERVER_IMPORTS, DATA_ACCESS_IMPORTS),
      },
    },
    {
      files: ['domain/**'],
      excludedFiles: TEST_FILES,
      rules: {
        ...hermesRules,
        ...restrictImports(DEV_IMPORTS, SERVER_IMPORTS, APP_IMPORTS),
      },
    },
    {
      files: ['server/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(DEV_IMPORTS, APP_IMPORTS),
    },
  ],
};
