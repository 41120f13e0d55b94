import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** A Fastify instance whose routes take their types from zod schemas. */
export type ApiServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** The `schema.response` of a route that answers 204. */
export const NO_CONTENT_RESPONSE = {
  204: z.undefined().describe('No content'),
};

/** Returns the `schema.response` of a route that answers with a file. */
export function createFileResponse(mediaType: string): object {
  const schema = z.unknown().meta({ type: 'string', format: 'binary' });
  return {
    200: { description: 'The file', content: { [mediaType]: { schema } } },
  };
}
