import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        PATH.split(path.delimiter).map(directory => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find(existsSync);
  if (!executablePath) {
    const location = CHROMIUM_PATH
      ? `at ${CHROMIUM_PATH}`
      : `on PATH as ${EXECUTABLE_NAMES.join(', ')}`;
    throw new Error(
      `Chromium was not found ${location}. Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
