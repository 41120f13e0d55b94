import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server } from 'node:net';
import { pipeline } from 'node:stream';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Binds `port`, releases it and returns it; 0 selects an ephemeral port. It rejects when the port is in use. */
export async function probePort(host: string, port: number): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Forwards loopback `port` to `targetPort`, which gives the pages served there a second origin. */
export async function forwardPort(
  port: number,
  targetPort: number,
): Promise<Server> {
  const server = createServer(socket => {
    pipeline(socket, connect(targetPort, LOOPBACK_ADDRESS), socket, () =>
      socket.destroy(),
    );
  });
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return server;
}
