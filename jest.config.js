/** Returns the pattern that leaves `node_modules` untransformed, except packages whose name starts with one of `packagePrefixes`. */
function createIgnorePattern(packagePrefixes) {
  return `/node_modules/(?!${packagePrefixes.join('|')})`;
}

const ES_MODULE_PACKAGES = [
  'cookie',
  'kysely',
  'd3-',
  'internmap',
  // pdfkit's dependencies
  '@noble',
  'brotli',
  'dfa',
  'fontkit',
  'linebreak',
  'unicode-properties',
  'unicode-trie',
];

/** `*.test.ts`: rules, queries, sync and the server, in plain Node. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  transform: {
    '\\.(m?js|ts)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
        plugins: ['babel-plugin-transform-import-meta'],
      },
    ],
  },
  transformIgnorePatterns: [createIgnorePattern(ES_MODULE_PACKAGES)],
};

/** `*.test.tsx`: components and screens, in React Native's test environment. */
const screenProject = {
  displayName: 'screen',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  // Added to the preset's transforms, for d3.
  transform: { '\\.mjs$': 'babel-jest' },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  // With fake timers, `findBy` and `waitFor` do not time out on a slow machine.
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  },
  transformIgnorePatterns: [
    createIgnorePattern([
      ...ES_MODULE_PACKAGES,
      'react-native',
      '@react-native',
      '@react-navigation',
      '@reduxjs',
      '@shopify',
      'immer',
      'react-redux',
      'uuid',
    ]),
  ],
};

module.exports = {
  projects: [nodeProject, screenProject],
  testTimeout: 60_000,
};
