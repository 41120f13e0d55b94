/**
 * Schemas for the OpenAPI document only. At run time a push validates each change
 * separately, and stored records are sent without validation.
 */
import { userSchema } from '@frimas/domain/api/auth';
import { errorResponseSchema } from '@frimas/domain/api/errors';
import { mediaKeySchema } from '@frimas/domain/api/media';
import {
  cursorSchema,
  pushRequestSchema,
  REJECTION_CODES,
} from '@frimas/domain/api/sync';
import {
  ENTITY_TYPES,
  RECORD_SCHEMAS,
  type EntityType,
} from '@frimas/domain/records/entities';
import {
  dateSchema,
  idSchema,
  instantSchema,
} from '@frimas/domain/records/fields';
import { dishEditScopeSchema } from '@frimas/domain/menu/dishEditScope';
import { previousNameSchema } from '@frimas/domain/records/member';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';
import { RECORD_TABLES } from '../sync/recordTables';

/** The schemas that the document names under `components`. */
export const schemaRegistry = z
  .registry<{ id: string }>()
  .add(idSchema, { id: 'id' })
  .add(instantSchema, { id: 'instant' })
  .add(dateSchema, { id: 'date' })
  .add(userSchema, { id: 'user' })
  .add(errorResponseSchema, { id: 'error' });

const SERVER_FIELD_SCHEMAS = {
  restaurantId: idSchema,
  receivedAt: instantSchema,
  submittedBy: idSchema,
  clockSkewMs: z.number().nullable(),
  inRange: z.boolean(),
  isNameOnly: z.boolean(),
  previousNames: z.array(previousNameSchema),
  menuSlug: z.string(),
  menuUrl: z.url(),
  inviteCode: z.string(),
};

/** Describes a record in both directions: the fields that the server sets are `readOnly`. */
function createRecordSchema(entityType: EntityType): z.ZodType {
  const { columnTypes } = RECORD_TABLES[entityType];
  const serverFields = Object.entries(SERVER_FIELD_SCHEMAS)
    .filter(
      ([field]) =>
        field in columnTypes ||
        (field === 'menuUrl' && entityType === 'restaurant'),
    )
    .map(([field, schema]) => [field, schema.readonly().optional()]);
  const recordSchema = z.object({
    ...RECORD_SCHEMAS[entityType].shape,
    ...Object.fromEntries(serverFields),
  });
  schemaRegistry.add(recordSchema, { id: entityType });
  return recordSchema;
}

const recordSchemas = Object.fromEntries(
  ENTITY_TYPES.map(entityType => [entityType, createRecordSchema(entityType)]),
) as Record<EntityType, z.ZodType>;

const changeSchema = z.union(
  ENTITY_TYPES.map(entityType =>
    z.object({
      entityType: z.literal(entityType),
      record: recordSchemas[entityType],
      ...(entityType === 'dish' && {
        editScope: dishEditScopeSchema.optional(),
      }),
    }),
  ),
);
schemaRegistry.add(changeSchema, { id: 'change' });

const membershipResponseSchema = z.object({
  accessToken: z.string(),
  user: userSchema,
  restaurant: recordSchemas.restaurant,
});

const pushResultSchema = z.object({
  id: z.string().nullable(),
  status: z.enum(['accepted', 'superseded', 'rejected']),
  errorCode: z.enum(REJECTION_CODES).optional(),
  message: z.string().optional(),
  record: z.union(Object.values(recordSchemas)).optional(),
});

const pullPositionSchema = z.object({
  cursor: cursorSchema,
  hasMore: z.boolean(),
  remainingCount: z.number(),
});

const rowSetSchema = z.object({
  entityType: z.enum(ENTITY_TYPES),
  sharedValues: z.record(z.string(), z.string()),
  fields: z.array(z.string()),
  rows: z.array(z.array(z.unknown())),
});

export const DOCUMENTED_SCHEMAS_BY_URL: Record<string, FastifySchema> = {
  '/restaurants': { response: { 200: membershipResponseSchema } },
  '/restaurants/join': { response: { 200: membershipResponseSchema } },
  '/media': {
    consumes: ['multipart/form-data'],
    body: mediaKeySchema.extend({ file: z.file() }),
  },
  '/sync/push': {
    body: pushRequestSchema.extend({ changes: z.array(changeSchema) }),
    response: {
      200: z.object({
        serverTime: instantSchema,
        results: z.array(pushResultSchema),
        writeCursor: cursorSchema,
      }),
    },
  },
  '/sync/pull': {
    response: {
      200: z.union([
        pullPositionSchema.extend({ changes: z.array(changeSchema) }),
        pullPositionSchema.extend({ rowSets: z.array(rowSetSchema) }),
      ]),
    },
  },
};
