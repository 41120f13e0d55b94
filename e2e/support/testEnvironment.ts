import type { AddressInfo } from 'node:net';
import { startControlServer } from '../../dev/environment/controlServer';
import {
  forwardPort,
  LOOPBACK_ADDRESS,
  probePort,
} from '../../dev/environment/ports';
import { startBackend, type Backend } from '../../dev/environment/startBackend';
import {
  createProxyTable,
  createViteConfig,
} from '../../dev/preview/viteConfig';

export interface TestEnvironment extends Backend {
  /** The control page; the phone page is `/phone.html` under it. */
  previewUrl: string;
}

/** Starts the real server and serves the built preview, all on ephemeral loopback ports. */
export async function startTestEnvironment(
  databaseUrl: string,
  startInstant: string,
): Promise<TestEnvironment> {
  const port = await probePort(LOOPBACK_ADDRESS, 0);
  const backend = await startBackend({
    databaseUrl,
    host: LOOPBACK_ADDRESS,
    port,
    publicUrl: `http://${LOOPBACK_ADDRESS}:${port}`,
    clockOffsetMs: Date.parse(startInstant) - Date.now(),
  });
  const secondDevicePort = await probePort(LOOPBACK_ADDRESS, 0);
  const controlServer = await startControlServer(backend, {
    databaseId: 'test',
    secondDevicePort,
  });
  const vite = await import('vite');
  const previewServer = await vite.preview({
    ...createViteConfig('production'),
    preview: {
      host: LOOPBACK_ADDRESS,
      port: 0,
      proxy: createProxyTable(backend.serverUrl, controlServer.url),
    },
  });
  const previewAddress = previewServer.httpServer.address() as AddressInfo;
  const portForwarder = await forwardPort(
    secondDevicePort,
    previewAddress.port,
  );

  return {
    ...backend,
    previewUrl: `http://localhost:${previewAddress.port}`,
    async stop() {
      portForwarder.close();
      await previewServer.close();
      await controlServer.stop();
      await backend.stop();
    },
  };
}
