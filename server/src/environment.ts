import ipaddr from 'ipaddr.js';
import { z } from 'zod';

const MIN_JWT_SECRET_LENGTH = 32;

const addressRangeSchema = z
  .string()
  .trim()
  .refine(
    range => ipaddr.isValid(range) || ipaddr.isValidCIDR(range),
    'must list IP addresses or CIDR ranges, separated by commas',
  );

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  JWT_SECRET: z
    .string()
    .min(
      MIN_JWT_SECRET_LENGTH,
      `must have at least ${MIN_JWT_SECRET_LENGTH} characters`,
    ),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .regex(/^[^?#]*$/, 'must have no query or fragment')
    .transform(url => url.replace(/\/+$/, '')),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(addressRangeSchema))
    .default(['127.0.0.1', '::1']),
});

export type Environment = z.output<typeof environmentSchema>;

/** A blank variable counts as unset. The error names every invalid variable but no value, since values hold secrets. */
export function parseEnvironment(
  variables: Record<string, string | undefined>,
): Environment {
  const trimmedVariables = Object.fromEntries(
    Object.entries(variables).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const result = environmentSchema.safeParse(trimmedVariables, {
    error: () => 'is required',
  });
  if (!result.success) {
    const lines = result.error.issues.map(
      ({ path, message }) => `  ${String(path[0])} ${message}`,
    );
    throw new Error(['invalid configuration', ...lines].join('\n'));
  }
  return result.data;
}
