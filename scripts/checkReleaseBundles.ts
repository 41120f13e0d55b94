/** Runs the steps of a release build that need neither the Android SDK nor Xcode. */

import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const ROOT_DIRECTORY = path.join(__dirname, '..');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/release-check');

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const NON_RELEASE_PATH_PATTERN =
  /^(bench|dev|e2e|scripts|server|training)\/|\/testing\/|\.test\.tsx?$/;

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

/** Returns the command's standard output. */
function runReactNativeCli(cliArguments: string[]): string {
  const cliPath = path.join(MODULES_DIRECTORY, 'react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...cliArguments], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    // These bundles are never installed, so they must build without a `.env`.
    env: { ...process.env, SERVER_URL: 'https://frimas.example' },
  });
}

function checkBundledSources(sourceMapPath: string): void {
  const { sources } = readJson<{ sources: string[] }>(sourceMapPath);
  const unexpectedPaths = sources
    .map(source =>
      path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
    )
    .filter(source => !source.includes('node_modules/'))
    .filter(source => NON_RELEASE_PATH_PATTERN.test(source));
  if (unexpectedPaths.length > 0) {
    throw new Error(
      `The release bundle contains non-release modules: ${unexpectedPaths.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = path.join(
    MODULES_DIRECTORY,
    `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  execFileSync(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
}

function checkBundle(platform: Platform): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  checkBundledSources(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);
  console.log(
    `${platform}: ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of Hermes bytecode`,
  );
}

function hasPodspec(packageName: string): boolean {
  return readdirSync(path.join(MODULES_DIRECTORY, packageName)).some(fileName =>
    fileName.endsWith('.podspec'),
  );
}

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
  const { dependencies } = readJson<{ dependencies: object }>(
    path.join(ROOT_DIRECTORY, 'package.json'),
  );
  const nativePackageNames = Object.keys(dependencies).filter(
    packageName => packageName !== 'react-native' && hasPodspec(packageName),
  );
  for (const packageName of nativePackageNames) {
    for (const platform of PLATFORMS) {
      if (!config.dependencies[packageName]?.platforms[platform]) {
        throw new Error(`${packageName} is not autolinked on ${platform}`);
      }
    }
  }
  console.log(
    `autolinking: ${nativePackageNames.length} libraries on both platforms`,
  );
}

function checkCodegen(): void {
  runReactNativeCli([
    'codegen',
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
  ]);
  console.log('codegen: generated for both platforms');
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
checkCodegen();
PLATFORMS.forEach(checkBundle);
