import { createHash, createHmac } from 'node:crypto';

/** For random tokens, which cannot be guessed from their hash. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** For guessable values. The first of `parts` names the purpose, so that two uses never share a hash. */
export function computeKeyedHash(secret: string, parts: string[]): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify(parts))
    .digest('base64url');
}
