import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin, ProxyOptions } from 'vite';
import { API_PATH, CONTROL_PATH } from './controlApi';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** React Native libraries ship their browser variants as `.web.*` files. */
const EXTENSIONS = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

/** Some React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/**
 * In a browser, Reanimated needs its Babel plugin only to find the values that the
 * app's animation callbacks capture, so no other file pays for Babel.
 */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|worklets)/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        cwd: PROJECT_DIRECTORY,
        configFile: false,
        sourceMaps: true,
        presets: ['@babel/preset-typescript'],
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  return {
    mode,
    configFile: false,
    envDir: false,
    root: __dirname,
    appType: 'mpa',
    cacheDir: path.join(PROJECT_DIRECTORY, 'build/vite'),
    logLevel: 'warn',
    plugins: [workletsPlugin],
    define: { global: 'globalThis', __DEV__: String(mode === 'development') },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // Pre-bundling would separate the module from its .wasm file.
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
      },
    },
    build: {
      outDir: path.join(PROJECT_DIRECTORY, 'build/preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(page =>
          path.join(__dirname, page),
        ),
        // React Native libraries mark their modules 'use client', which has no effect here.
        checks: { moduleLevelDirective: false },
        moduleTypes: MODULE_TYPES,
      },
    },
  };
}

/** Serves the API and the control routes on each page's own origin, so that neither needs CORS. */
export function createProxyTable(
  serverUrl: string,
  controlUrl: string,
): Record<string, ProxyOptions> {
  return {
    [`${API_PATH}/`]: {
      target: serverUrl,
      rewrite: url => url.slice(API_PATH.length),
    },
    [`${CONTROL_PATH}/`]: {
      target: controlUrl,
      rewrite: url => url.slice(CONTROL_PATH.length),
    },
  };
}
