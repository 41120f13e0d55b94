import { deviceRegistrationSchema } from '@frimas/domain/api/events';
import { HOUR_MS } from '@frimas/domain/time/calendar';
import { enforceRateLimit, type RateLimit } from '../auth/rateLimits';
import type { ServerDependencies } from '../dependencies';
import { NO_CONTENT_RESPONSE, type ApiServer } from '../http/ApiServer';

const REGISTRATION_LIMIT: RateLimit = {
  name: 'device registrations per account per hour',
  maxCount: 300,
  windowMs: HOUR_MS,
};

export function registerDeviceRoutes(
  server: ApiServer,
  dependencies: ServerDependencies,
): void {
  server.put(
    '/devices',
    {
      config: { access: 'member' },
      schema: {
        summary:
          'Register a device token for reminders, until its session ends',
        body: deviceRegistrationSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ session, body: { token, platform } }, reply) => {
      const { id: sessionId, userId } = session;
      await enforceRateLimit(dependencies, REGISTRATION_LIMIT, userId);
      await dependencies.database
        .insertInto('deviceTokens')
        .values({ userId, sessionId, token, platform })
        .onConflict(conflict =>
          conflict
            .columns(['userId', 'token'])
            .doUpdateSet({ sessionId, platform }),
        )
        .execute();
      return reply.code(204).send();
    },
  );
}
