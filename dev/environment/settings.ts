import { z } from 'zod';
import { LOOPBACK_ADDRESS, probePort } from './ports';
import { SetupError } from './SetupError';

const portSchema = z.coerce.number().int().min(1).max(65535);

const settingsSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .default('postgres://postgres:postgres@localhost:5432/frimas_dev'),
  HOST: z.string().min(1).default(LOOPBACK_ADDRESS),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .overwrite(url => url.replace(/\/+$/, ''))
    .optional(),
  PORT: portSchema.default(3000),
  PREVIEW_PORT: portSchema.default(5173),
  SECOND_DEVICE_PORT: portSchema.default(5174),
  METRO_PORT: portSchema.default(8081),
});

export type Settings = z.output<typeof settingsSchema>;

export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) {
    throw new SetupError(z.prettifyError(result.error));
  }
  return result.data;
}

export async function checkPortsAreFree(settings: Settings): Promise<void> {
  const listeners = [
    ['PORT', settings.HOST],
    ['METRO_PORT', settings.HOST],
    ['PREVIEW_PORT', LOOPBACK_ADDRESS],
    ['SECOND_DEVICE_PORT', LOOPBACK_ADDRESS],
  ] as const;
  for (const [name, host] of listeners) {
    const port = settings[name];
    await probePort(host, port).catch((error: NodeJS.ErrnoException) => {
      throw new SetupError(
        error.code === 'EADDRINUSE'
          ? `Port ${port} is in use. Stop the program that listens on it, or select another port:\n  ${name}=${port + 10} npm run dev`
          : `Cannot listen on ${host}:${port} (${error.code}). Check HOST and ${name}.`,
      );
    });
  }
}
