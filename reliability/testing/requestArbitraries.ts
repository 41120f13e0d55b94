import fc from 'fast-check';
import type { InjectOptions } from 'fastify';
import openApiDocument from '../../docs/openapi.json';
import {
  corruptValue,
  generateValue,
  type JsonSchema,
} from './schemaArbitraries';

interface Operation {
  parameters?: { name: string; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

const { paths, components } = openApiDocument as unknown as {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
};

/** Returns each route of an OpenAPI document as `METHOD /path`. */
export function listRoutes(operationsByPath: Record<string, object> = paths) {
  return Object.entries(operationsByPath).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
  );
}

export function generateChange(knownIds: string[]) {
  return generateValue(
    { $ref: 'changeInput' },
    { schemasByName: components.schemas, knownIds },
  );
}

/** Half of the values are corrupted. */
function generateInput(schema: JsonSchema, knownIds: string[]) {
  const value = generateValue(schema, {
    schemasByName: components.schemas,
    knownIds,
  });
  return fc.oneof(value, value.chain(corruptValue));
}

function listFields(fields: unknown): [string, string | Blob][] {
  return Object.entries(typeof fields === 'object' ? { ...fields } : {}).map(
    ([name, value]) => [
      name,
      typeof value === 'string' || value instanceof Blob
        ? value
        : (JSON.stringify(value) ?? ''),
    ],
  );
}

function formatUrl(pathTemplate: string, parameters: unknown) {
  const query = new URLSearchParams(
    listFields(parameters) as [string, string][],
  );
  const path = pathTemplate.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(query.get(name) ?? ''),
  );
  return `${path}?${query}`;
}

function encodeBody(contentType: string, body: unknown): InjectOptions {
  if (contentType === 'application/json') {
    return {
      headers: { 'content-type': contentType },
      body: JSON.stringify(body),
    };
  }
  const form = new FormData();
  listFields(body).forEach(([name, value]) => form.append(name, value));
  return { body: form };
}

/** Generates requests for `route` from its schemas in the OpenAPI document. */
export function generateRequest(
  route: string,
  knownIds: string[],
): fc.Arbitrary<InjectOptions> {
  const [method, path] = route.split(' ') as ['GET', string];
  const { parameters = [], requestBody } = paths[path]![method.toLowerCase()]!;
  const parametersSchema = {
    type: 'object',
    properties: Object.fromEntries(
      parameters.map(({ name, schema }) => [name, schema]),
    ),
    required: parameters
      .filter(({ required }) => required)
      .map(({ name }) => name),
  };
  const [contentType, { schema }] = Object.entries(
    requestBody?.content ?? {},
  )[0] ?? ['application/json', { schema: { enum: [undefined] } }];

  return fc
    .tuple(
      generateInput(parametersSchema, knownIds),
      generateInput(schema, knownIds),
    )
    .map(([parameterValues, body]) => ({
      method,
      url: formatUrl(path, parameterValues),
      ...encodeBody(contentType, body),
    }));
}
