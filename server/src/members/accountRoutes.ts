import { accountUpdateSchema, userSchema } from '@frimas/domain/api/auth';
import { DAY_MS } from '@frimas/domain/time/calendar';
import { enforceRateLimit, type RateLimit } from '../auth/rateLimits';
import type { ServerDependencies } from '../dependencies';
import { NO_CONTENT_RESPONSE, type ApiServer } from '../http/ApiServer';
import { deleteAccount, updateAccount } from './accounts';

/** Bounds the growth of `previousNames`, which is never truncated. */
const NAME_CHANGE_LIMIT: RateLimit = {
  name: 'name changes per account per day',
  maxCount: 10,
  windowMs: DAY_MS,
};

export function registerAccountRoutes(
  server: ApiServer,
  dependencies: ServerDependencies,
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
    async ({ session, body }) => {
      if (body.displayName !== undefined) {
        await enforceRateLimit(dependencies, NAME_CHANGE_LIMIT, session.userId);
      }
      return updateAccount(dependencies, session.userId, body);
    },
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
      await deleteAccount(dependencies.database, session.userId);
      return reply.code(204).send();
    },
  );
}
