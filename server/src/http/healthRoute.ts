import { sql } from 'kysely';
import type { ServerDependencies } from '../dependencies';
import { NO_CONTENT_RESPONSE, type ApiServer } from './ApiServer';

export function registerHealthRoute(
  server: ApiServer,
  { database }: ServerDependencies,
): void {
  server.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: {
        summary: 'Check that the database answers',
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (_request, reply) => {
      await sql`select 1`.execute(database);
      return reply.code(204).send();
    },
  );
}
