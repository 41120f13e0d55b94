import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import fastify, { type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { constants as zlibConstants } from 'node:zlib';
import { registerAuthentication } from './auth/authentication';
import { registerAuthRoutes } from './auth/authRoutes';
import type { ServerDependencies } from './dependencies';
import { registerExportRoutes } from './exports/exportRoutes';
import type { ApiServer } from './http/ApiServer';
import { ignoreEmptyBody } from './http/emptyBody';
import { handleError, handleUnknownRoute } from './http/errorHandler';
import { registerHealthRoute } from './http/healthRoute';
import { registerJsonParser } from './http/jsonParser';
import { createLoggerOptions } from './http/logging';
import { registerOpenApi } from './http/openApi';
import { registerMediaRoutes } from './media/mediaRoutes';
import { registerPhotoReadRoute } from './media/photoReadRoute';
import { registerAccountRoutes } from './members/accountRoutes';
import { registerMemberRoutes } from './members/memberRoutes';
import { registerRestaurantRoutes } from './members/restaurantRoutes';
import { registerDeviceRoutes } from './reminders/deviceRoutes';
import { registerMenuPageRoute } from './menu/menuPageRoute';
import { registerTableCardRoute } from './menu/tableCardRoute';
import { registerEventsRoute } from './sync/eventsRoute';
import { registerSyncRoutes } from './sync/syncRoutes';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
/** The time allowed to receive a request; longer than the app's 120 s upload timeout. */
const REQUEST_TIMEOUT_MS = 150_000;

export async function createServer(
  dependencies: ServerDependencies,
): Promise<FastifyInstance> {
  const server = fastify({
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: dependencies.configuration.trustedProxies,
    logger: createLoggerOptions(dependencies.logStream),
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.addHook('onRequest', ignoreEmptyBody);
  registerJsonParser(server);

  await registerOpenApi(server);
  await server.register(helmet);
  await server.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: zlibConstants.Z_BEST_SPEED },
    // A pulled page is compressed in a few milliseconds, and a stream would take longer.
    syncThreshold: 1024 * 1024,
    globalDecompression: false,
  });

  await server.register(async (api: ApiServer) => {
    await registerAuthentication(api, dependencies);
    registerHealthRoute(api, dependencies);
    registerAuthRoutes(api, dependencies);
    registerAccountRoutes(api, dependencies);
    registerRestaurantRoutes(api, dependencies);
    registerMemberRoutes(api, dependencies);
    registerSyncRoutes(api, dependencies);
    registerEventsRoute(api, dependencies);
    registerDeviceRoutes(api, dependencies);
    registerMediaRoutes(api, dependencies);
    registerPhotoReadRoute(api, dependencies);
    registerExportRoutes(api, dependencies);
    registerMenuPageRoute(api, dependencies);
    registerTableCardRoute(api, dependencies);
  });
  return server;
}
