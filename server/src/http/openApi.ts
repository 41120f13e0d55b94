import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@frimas/domain/api/errors';
import type { FastifyInstance, FastifySchema, RouteOptions } from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { version } from '../../package.json';
import { DEFAULT_ACCESS_LEVEL, type AccessLevel } from '../auth/authentication';
import { DOCUMENTED_SCHEMAS_BY_URL, schemaRegistry } from './openApiSchemas';

const ACCESS_DESCRIPTIONS: Record<AccessLevel, string> = {
  public: 'Requires no access token.',
  account: 'Requires a signed-in account.',
  member: "Requires a member of the token's restaurant.",
  owner: "Requires an owner of the token's restaurant.",
};

function describeRoute(route: RouteOptions): FastifySchema {
  const access = route.config?.access ?? DEFAULT_ACCESS_LEVEL;
  const schema = { ...route.schema, ...DOCUMENTED_SCHEMAS_BY_URL[route.url] };
  return {
    ...schema,
    description: ACCESS_DESCRIPTIONS[access],
    security: access === 'public' ? [] : [{ accessToken: [] }],
    response: { ...(schema.response ?? {}), default: errorResponseSchema },
  };
}

/** Makes `server.swagger()` describe the routes registered afterwards. The document is not served. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  const transformSchemas = createJsonSchemaTransform({ schemaRegistry });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Frimas API', version },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
        },
      },
    },
    transform: input =>
      transformSchemas({ ...input, schema: describeRoute(input.route) }),
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
}
