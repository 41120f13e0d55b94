import type { FastifyInstance } from 'fastify';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting requests, and gives those in progress `SHUTDOWN_TIMEOUT_MS` to finish. */
export async function closeGracefully(server: FastifyInstance): Promise<void> {
  const httpServer = server.server;
  // `close` alone waits out the keep-alive timeout of each connection that was busy.
  const idleTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const deadlineTimer = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  try {
    await server.close();
  } finally {
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }
}
