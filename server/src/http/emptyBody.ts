import type { FastifyRequest } from 'fastify';

/** HTTP clients send their default `Content-Type` even with no body, which Fastify would refuse to parse. */
export async function ignoreEmptyBody({
  raw: { headers },
}: FastifyRequest): Promise<void> {
  if (!headers['transfer-encoding'] && !Number(headers['content-length'])) {
    delete headers['content-type'];
  }
}
