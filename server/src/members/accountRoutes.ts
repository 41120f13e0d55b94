import { accountUpdateSchema, userSchema } from '@frimas/domain/api/auth';
import type { ServerDependencies } from '../dependencies';
import { NO_CONTENT_RESPONSE, type ApiServer } from '../http/ApiServer';
import { deleteAccount, updateAccount } from './accounts';

export function registerAccountRoutes(
  server: ApiServer,
  { database }: ServerDependencies,
): void {
  server.patch(
    '/account',
    {
      config: { access: 'account' },
      schema: {
        summary: "Change the caller's name or language",
        body: accountUpdateSchema,
        response: { 200: userSchema },
      },
    },
    ({ session, body }) => updateAccount(database, session.userId, body),
  );

  server.delete(
    '/account',
    {
      config: { access: 'account' },
      schema: {
        summary: "Delete the caller's account",
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ session }, reply) => {
      await deleteAccount(database, session.userId);
      return reply.code(204).send();
    },
  );
}
