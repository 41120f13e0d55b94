import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { systemClock } from '../server/src/clock';
import { createServer } from '../server/src/createServer';
import { createDatabase } from '../server/src/database/createDatabase';
import { createSmtpMailer } from '../server/src/mailer';

const OUTPUT_PATH = path.join(__dirname, '../docs/openapi.json');

/** The server handles no request here, so it never connects to the addresses that it is given. */
async function generateOpenApi(): Promise<void> {
  const databaseUrl = 'postgres://unused.invalid';
  const server = await createServer({
    database: createDatabase(databaseUrl),
    mailer: createSmtpMailer('smtp://unused.invalid', 'unused@unused.invalid'),
    clock: systemClock,
    configuration: {
      databaseUrl,
      jwtSecret: 'unused',
      publicUrl: 'https://unused.invalid',
    },
  });
  await server.ready();
  await writeFile(OUTPUT_PATH, JSON.stringify(server.swagger()));
  await server.close();
}

generateOpenApi();
