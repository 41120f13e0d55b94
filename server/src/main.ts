import { purgeExpiredRows } from './auth/purgeExpiredRows';
import { systemClock } from './clock';
import { createServer } from './createServer';
import { createDatabase } from './database/createDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import type { ServerDependencies } from './dependencies';
import { parseEnvironment, type Environment } from './environment';
import { closeGracefully } from './http/closeGracefully';
import { createSmtpMailer } from './mailer';
import { startDispatcher } from './reminders/dispatcher';

const PURGE_INTERVAL_MS = 10 * 60 * 1000;

function createDependencies(environment: Environment): ServerDependencies {
  return {
    database: createDatabase(environment.DATABASE_URL),
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    clock: systemClock,
    logStream: process.stdout,
    configuration: {
      databaseUrl: environment.DATABASE_URL,
      jwtSecret: environment.JWT_SECRET,
      publicUrl: environment.PUBLIC_URL,
      trustedProxies: environment.TRUSTED_PROXIES,
    },
  };
}

function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

async function runServer(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const dependencies = createDependencies(environment);
  await migrateDatabase(dependencies.database).catch(error => {
    throw new Error(
      `cannot migrate the database at DATABASE_URL: ${error.message || error.code}`,
    );
  });

  const server = await createServer(dependencies);
  const stopSignal = waitForStopSignal();
  await server.listen({ host: environment.HOST, port: environment.PORT });
  const purgeTimer = setInterval(() => {
    purgeExpiredRows(dependencies).catch(error =>
      server.log.error({ err: error }, 'purging expired rows failed'),
    );
  }, PURGE_INTERVAL_MS);
  const stopDispatcher = startDispatcher(dependencies, server.log);

  server.log.info(`received ${await stopSignal}, shutting down`);
  clearInterval(purgeTimer);
  await Promise.all([stopDispatcher(), closeGracefully(server)]);
  await dependencies.database.destroy();
}

runServer().catch(error => {
  console.error(`Frimas server: ${error.message}`);
  process.exit(1);
});
