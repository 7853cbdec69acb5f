import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { formatServerUrl, type ServerAddress } from '../config.ts';
import type { App } from './app.ts';

const REQUEST_TIMEOUT_MS = 30_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpServer {
  url: string;
  /** Stops accepting connections and resolves when the requests in progress are answered. */
  close(): Promise<void>;
}

export async function startHttpServer(app: App, { host, port }: ServerAddress): Promise<HttpServer> {
  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, getRequestListener(app.fetch));
  await once(server.listen(port, host), 'listening');

  return {
    url: formatServerUrl({ host, port: (server.address() as AddressInfo).port }),
    async close() {
      // A keep-alive connection stays open after its last response, and would delay the shutdown.
      const idleCheckTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleCheckTimer);
      clearTimeout(shutdownTimer);
    },
  };
}
