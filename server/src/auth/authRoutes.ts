import {
  codeRequestSchema,
  refreshRequestSchema,
  sessionResponseSchema,
  verifyRequestSchema,
} from '@frimas/domain/api/auth';
import { DAY_MS, HOUR_MS } from '@frimas/domain/time/calendar';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { NO_CONTENT_RESPONSE, type ApiServer } from '../http/ApiServer';
import { signAccessToken } from './accessTokens';
import { getClientKey } from './clientKey';
import {
  enforceRateLimit,
  refundRateLimit,
  type RateLimit,
} from './rateLimits';
import { createSession, deleteSession, refreshSession } from './sessions';
import {
  consumeSignInCode,
  generateSignInCode,
  storeSignInCode,
} from './signInCodes';
import { createSignInMail } from './signInMail';
import { findOrCreateUser, getLocaleByEmail, getUser } from './users';

const CLIENT_CODE_LIMIT: RateLimit = {
  name: 'codes per client per hour',
  maxCount: 300,
  windowMs: HOUR_MS,
};
const HOURLY_EMAIL_CODE_LIMIT: RateLimit = {
  name: 'codes per email per hour',
  maxCount: 10,
  windowMs: HOUR_MS,
};
const DAILY_EMAIL_CODE_LIMIT: RateLimit = {
  name: 'codes per email per day',
  maxCount: 30,
  windowMs: DAY_MS,
};

export function registerAuthRoutes(
  server: ApiServer,
  dependencies: ServerDependencies,
): void {
  const { database, mailer, clock } = dependencies;

  server.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Send a sign-in code by e-mail',
        body: codeRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      const { email } = request.body;
      await enforceRateLimit(
        dependencies,
        CLIENT_CODE_LIMIT,
        getClientKey(request.ip),
      );
      await enforceRateLimit(dependencies, HOURLY_EMAIL_CODE_LIMIT, email);
      await enforceRateLimit(dependencies, DAILY_EMAIL_CODE_LIMIT, email);

      const code = generateSignInCode();
      const locale =
        request.body.locale ?? (await getLocaleByEmail(database, email));
      // Sending comes first, so that a failure leaves the previous code valid.
      try {
        await mailer.sendMail(createSignInMail(email, code, locale));
      } catch (error) {
        request.log.error({ err: error }, 'sending a sign-in code failed');
        // Retries during a mail outage must not lock the user out after it.
        await refundRateLimit(dependencies, HOURLY_EMAIL_CODE_LIMIT, email);
        await refundRateLimit(dependencies, DAILY_EMAIL_CODE_LIMIT, email);
        throw new ApiError(
          'mail_unavailable',
          'the mail server did not accept the message',
        );
      }
      await storeSignInCode(dependencies, { email, code }, locale);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange a sign-in code for a session',
        body: verifyRequestSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    async ({ body }) => {
      const locale = await consumeSignInCode(dependencies, body);
      const user = await findOrCreateUser(dependencies, body.email, locale);
      const { session, refreshToken } = await createSession(dependencies, user);
      return {
        accessToken: signAccessToken(server.jwt, clock, session),
        refreshToken,
        user,
      };
    },
  );

  server.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: refreshRequestSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    async ({ body }) => {
      const { session, refreshToken } = await refreshSession(
        dependencies,
        body.refreshToken,
      );
      const user = await getUser(database, session.userId);
      return {
        accessToken: signAccessToken(server.jwt, clock, session),
        refreshToken,
        user,
      };
    },
  );

  server.post(
    '/auth/sign-out',
    {
      config: { access: 'public' },
      schema: {
        summary: 'End a session',
        body: refreshRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ body }, reply) => {
      await deleteSession(database, body.refreshToken);
      return reply.code(204).send();
    },
  );
}
