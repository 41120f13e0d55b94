import type { FastifyInstance } from 'fastify';
import { ApiError } from './ApiError';

/** Parsed, 8 MiB of `[` or `{},` fill hundreds of MiB. A push of 500 dishes of 100 ingredients has about 320,000 values. */
const MAX_JSON_VALUE_COUNT = 400_000;

/** Returns an upper bound on the number of nested values: each follows a `[`, `{` or `,` outside a string. */
function countValues(json: string): number {
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (character === '\\') {
      index += 1;
    } else if (character === '"') {
      isInString = !isInString;
    } else if (
      !isInString &&
      (character === ',' || character === '[' || character === '{')
    ) {
      valueCount += 1;
    }
  }
  return valueCount;
}

/** Wraps Fastify's JSON parser, to refuse a body with too many values before it is parsed. */
export function registerJsonParser(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (
        body.length > MAX_JSON_VALUE_COUNT &&
        countValues(body) > MAX_JSON_VALUE_COUNT
      ) {
        done(
          new ApiError(
            'payload_too_large',
            `the body must have at most ${MAX_JSON_VALUE_COUNT} JSON values`,
          ),
        );
      } else {
        parseJson(request, body, done);
      }
    },
  );
}
