import { z } from 'zod';
import { dishEditScopeSchema } from '../menu/dishEditScope';
import {
  ENTITY_TYPES,
  RECORD_SCHEMAS,
  type ParsedChange,
  type RecordKey,
} from '../records/entities';
import { idSchema } from '../records/fields';

const MAX_REPORTED_ISSUE_COUNT = 5;

const envelopeSchema = z.object({
  entityType: z.enum(ENTITY_TYPES),
  record: z.unknown(),
  editScope: dishEditScopeSchema.optional(),
});
const pushedIdSchema = z.object({
  record: z.object({ id: z.string().max(100) }),
});

export type ParseResult = {
  /** `record.id` exactly as pushed, which the result echoes. */
  pushedId: string | null;
} & (
  | { isValid: true; key: RecordKey; change: ParsedChange }
  | { isValid: false; key: RecordKey | null; message: string }
);

function formatIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => `${issue.path.join('.') || 'record'}: ${issue.message}`)
    .join('; ');
}

/** Validates one element of a push's `changes`. The server passes compiled `recordSchemas`. */
export function parseChange(
  input: unknown,
  recordSchemas = RECORD_SCHEMAS,
): ParseResult {
  const pushedId = pushedIdSchema.safeParse(input).data?.record.id ?? null;

  const envelope = envelopeSchema.safeParse(input);
  if (!envelope.success) {
    return {
      pushedId,
      isValid: false,
      key: null,
      message: formatIssues(envelope.error),
    };
  }

  const { entityType, editScope } = envelope.data;
  const record = recordSchemas[entityType].safeParse(envelope.data.record);
  if (!record.success) {
    const id = idSchema.safeParse(pushedId).data;
    return {
      pushedId,
      isValid: false,
      key: id ? { entityType, id } : null,
      message: formatIssues(record.error),
    };
  }

  return {
    pushedId,
    isValid: true,
    key: { entityType, id: record.data.id },
    change: { entityType, record: record.data, editScope } as ParsedChange,
  };
}
