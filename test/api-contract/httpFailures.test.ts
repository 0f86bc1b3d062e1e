import { createServer, type RequestListener, type Server } from 'node:http';

import { closeServer, listenOnPort, LOOPBACK_HOST } from '../../dev/server/listen';
import { createFailure, createRateLimitFailure, type Api } from '../../src/services/api/api';
import { createHttpApi } from '../../src/services/api/httpApi';

let server: Server;

async function createApiWith(listener: RequestListener, timeoutMs?: number): Promise<Api> {
  server = createServer(listener);
  const port = await listenOnPort(server, LOOPBACK_HOST, 0);
  return createHttpApi(`http://${LOOPBACK_HOST}:${port}`, timeoutMs);
}

function respondWithHtml(status: number): RequestListener {
  return (_request, response) => response.writeHead(status).end('<html></html>');
}

afterEach(() => {
  server.closeAllConnections();
  return closeServer(server);
});

test('a server that does not respond is a timeout', async () => {
  const api = await createApiWith(jest.fn(), 50);

  expect(await api.getActSchedule()).toEqual(createFailure('timeout'));
});

test('a dropped connection is offline', async () => {
  const api = await createApiWith((request) => request.socket.destroy());

  expect(await api.getActSchedule()).toEqual(createFailure('offline'));
});

test("a captive portal's page does not confirm a deletion", async () => {
  const api = await createApiWith(respondWithHtml(200));

  expect(await api.deleteAccount('token')).toEqual(createFailure('serverError'));
});

test.each([200, 401, 404, 502])(
  'status %i without an API body is not a backup, a missing backup or an expired session',
  async (status) => {
    const api = await createApiWith(respondWithHtml(status));

    expect(await api.getBackup('token')).toEqual(createFailure('serverError'));
  },
);

test('a rate limit without Retry-After defaults to a minute', async () => {
  const api = await createApiWith(respondWithHtml(429));

  expect(await api.getActSchedule()).toEqual(createRateLimitFailure(60));
});
