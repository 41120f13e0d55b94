import { ENTITY_TYPES, RECORD_SCHEMAS } from '@frimas/domain/records/entities';
import { z } from 'zod';

/** Generated parsers that return the same results as `RECORD_SCHEMAS`, in a third of the time. */
export const COMPILED_RECORD_SCHEMAS = Object.fromEntries(
  ENTITY_TYPES.map(entityType => [
    entityType,
    z.compile(RECORD_SCHEMAS[entityType]),
  ]),
) as typeof RECORD_SCHEMAS;
