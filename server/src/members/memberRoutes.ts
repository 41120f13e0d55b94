import {
  memberListResponseSchema,
  memberParametersSchema,
  memberUpdateSchema,
} from '@frimas/domain/api/members';
import type { ServerDependencies } from '../dependencies';
import { NO_CONTENT_RESPONSE, type ApiServer } from '../http/ApiServer';
import { changeRole, listActiveMembers, removeMember } from './members';
import { runAsOwner } from './membership';

export function registerMemberRoutes(
  server: ApiServer,
  { database }: ServerDependencies,
): void {
  server.get(
    '/members',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'List the active members',
        response: { 200: memberListResponseSchema },
      },
    },
    async ({ actor }) => ({
      members: await listActiveMembers(database, actor.restaurantId),
    }),
  );

  server.patch(
    '/members/:userId',
    {
      config: { access: 'owner' },
      schema: {
        summary: "Change a member's role",
        params: memberParametersSchema,
        body: memberUpdateSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ actor, params, body }, reply) => {
      const key = { restaurantId: actor.restaurantId, id: params.userId };
      await runAsOwner(database, actor, transaction =>
        changeRole(transaction, key, body.role),
      );
      return reply.code(204).send();
    },
  );

  server.delete(
    '/members/:userId',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Remove a member',
        params: memberParametersSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ actor, params }, reply) => {
      const key = { restaurantId: actor.restaurantId, id: params.userId };
      await runAsOwner(database, actor, transaction =>
        removeMember(transaction, key),
      );
      return reply.code(204).send();
    },
  );
}
