import { emailSchema } from '@frimas/domain/api/auth';
import fastify from 'fastify';
import { z } from 'zod';
import type { EnvironmentState } from '../preview/controlApi';
import { generateCameraPicture } from './cameraPicture';
import { LOOPBACK_ADDRESS } from './ports';
import type { Backend } from './startBackend';

const clockRequestSchema = z.object({ durationMs: z.int().positive() });
const sessionRequestSchema = z.object({ email: emailSchema });
const pictureRequestSchema = z.object({
  text: z.string(),
  unit: z.enum(['C', 'F']).nullable(),
  seed: z.int(),
});

interface ControlServer {
  url: string;
  stop(): Promise<void>;
}

interface ControlServerOptions {
  databaseId: string;
  secondDevicePort: number;
  saveClockOffset?: (offsetMs: number) => Promise<void>;
}

/** Serves the preview's controls. They need no authentication, so they have their own listener, always on loopback. */
export async function startControlServer(
  { api, clock, inbox }: Backend,
  { databaseId, secondDevicePort, saveClockOffset }: ControlServerOptions,
): Promise<ControlServer> {
  function getState(): EnvironmentState {
    return {
      databaseId,
      secondDevicePort,
      clockOffsetMs: clock.getOffsetMs(),
      messages: inbox.listMessages(),
    };
  }

  const server = fastify({ forceCloseConnections: true });
  server.get('/state', getState);
  server.post('/clock', async request => {
    const { durationMs } = clockRequestSchema.parse(request.body);
    clock.setOffsetMs(clock.getOffsetMs() + durationMs);
    await saveClockOffset?.(clock.getOffsetMs());
    return getState();
  });
  server.post('/sessions', request =>
    api.signIn(sessionRequestSchema.parse(request.body).email),
  );
  server.post('/camera-picture', async (request, reply) => {
    const picture = await generateCameraPicture(
      pictureRequestSchema.parse(request.body),
    );
    return reply.type('image/jpeg').send(picture);
  });

  return {
    url: await server.listen({ host: LOOPBACK_ADDRESS, port: 0 }),
    stop: () => server.close(),
  };
}
