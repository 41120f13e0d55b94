/** `npm run dev`: the server with the demo restaurant, a mail inbox, Metro and the browser preview. */

import { parseArgs } from 'node:util';
import type { LogStream } from '../server/src/dependencies';
import { seedDemo } from './demo/seedDemo';
import { TEST_LOGINS } from './demo/testLogins';
import { startControlServer } from './environment/controlServer';
import {
  prepareDevelopmentDatabase,
  saveDevelopmentState,
} from './environment/developmentDatabase';
import { forwardPort, LOOPBACK_ADDRESS } from './environment/ports';
import {
  checkPortsAreFree,
  parseSettings,
  type Settings,
} from './environment/settings';
import { SetupError } from './environment/SetupError';
import { startBackend } from './environment/startBackend';
import { startMetro } from './environment/startMetro';
import { createProxyTable, createViteConfig } from './preview/viteConfig';

const WARNING_LOG_LEVEL = 40;

const warningLogStream: LogStream = {
  write(line) {
    if (JSON.parse(line).level >= WARNING_LOG_LEVEL) {
      process.stderr.write(line);
    }
  },
};

function printSummary(settings: Settings, publicUrl: string): void {
  const logins = Object.values(TEST_LOGINS).map(
    ({ label, email }) => `  ${label.padEnd(24)}${email}`,
  );
  console.log(`
Frimas is running. Ctrl-C stops it.

  Preview and mail inbox  http://localhost:${settings.PREVIEW_PORT}
  Server                  ${publicUrl}
  Metro                   http://${settings.HOST}:${settings.METRO_PORT}

Test logins (the sign-in code appears in the mail inbox):

${logins.join('\n')}

npm run dev -- --reset erases the data and seeds the demo again.
`);
}

async function startDevelopment(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { reset: { type: 'boolean', default: false } },
  });
  const settings = parseSettings(process.env);
  const databaseUrl = settings.DATABASE_URL;
  const publicUrl = settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`;
  await checkPortsAreFree(settings);

  const state = await prepareDevelopmentDatabase(databaseUrl, flags.reset);
  const backend = await startBackend({
    databaseUrl,
    publicUrl,
    host: settings.HOST,
    port: settings.PORT,
    clockOffsetMs: state.clockOffsetMs,
    logStream: warningLogStream,
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => backend.stop().finally(() => process.exit()));
  }
  if (!state.isSeeded) {
    await seedDemo(backend);
    await saveDevelopmentState(databaseUrl, { isSeeded: true });
  }

  const controlServer = await startControlServer(backend, {
    databaseId: state.databaseId,
    secondDevicePort: settings.SECOND_DEVICE_PORT,
    saveClockOffset: clockOffsetMs =>
      saveDevelopmentState(databaseUrl, { clockOffsetMs }),
  });
  const vite = await import('vite');
  const previewServer = await vite.createServer({
    ...createViteConfig('development'),
    server: {
      host: LOOPBACK_ADDRESS,
      port: settings.PREVIEW_PORT,
      strictPort: true,
      proxy: createProxyTable(backend.serverUrl, controlServer.url),
    },
  });
  await previewServer.listen();
  await forwardPort(settings.SECOND_DEVICE_PORT, settings.PREVIEW_PORT);
  startMetro(settings.HOST, settings.METRO_PORT);
  printSummary(settings, publicUrl);
}

startDevelopment().catch(error => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
