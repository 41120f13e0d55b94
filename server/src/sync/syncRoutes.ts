import { pullQuerySchema, pushRequestSchema } from '@frimas/domain/api/sync';
import { MAX_PUSH_BODY_BYTES } from '@frimas/domain/limits';
import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/ApiServer';
import { recordSyncTime } from '../members/members';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';

export function registerSyncRoutes(
  server: ApiServer,
  dependencies: ServerDependencies,
): void {
  server.post(
    '/sync/push',
    {
      config: { access: 'member' },
      bodyLimit: MAX_PUSH_BODY_BYTES,
      schema: { summary: 'Store a batch of records', body: pushRequestSchema },
    },
    request => pushChanges(dependencies, request.actor, request.body),
  );

  server.get(
    '/sync/pull',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Read a page of the records changed after a cursor',
        querystring: pullQuerySchema,
      },
    },
    async ({ actor, query }, reply) => {
      const [pageJson] = await Promise.all([
        pullChanges(dependencies, actor, query),
        recordSyncTime(dependencies, actor),
      ]);
      return reply.type('application/json').send(pageJson);
    },
  );
}
