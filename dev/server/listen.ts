import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Resolves with the bound port, which the system chooses when `port` is 0. */
export async function listenOnPort(server: Server, host: string, port: number): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function closeServer(server: Server): Promise<void> {
  await once(server.close(), 'close');
}

/** Resolves with `port`, or with any free port if it is 0. Rejects if `port` is in use. */
export async function findFreePort(host: string, port: number): Promise<number> {
  const server = createServer();
  const freePort = await listenOnPort(server, host, port);
  await closeServer(server);
  return freePort;
}
