import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Binds `port`, releases it and returns it; 0 selects an ephemeral port. It rejects when the port is in use. */
export async function probePort(host: string, port: number): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
