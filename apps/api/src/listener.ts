import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { StartupError } from './config/settings';

// Longer than a proxy keeps its idle connections, or it would reuse one as it closes.
const KEEP_ALIVE_MS = 125_000;
const DRAIN_MS = 20_000;

export interface Listener {
  url: string;
  /** Takes no new request, and waits for those under way. */
  close(): Promise<void>;
}

function explain(error: NodeJS.ErrnoException, host: string, port: number): StartupError {
  return new StartupError(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is already in use. Stop what is using it, or set PORT to another number.`
      : `Cannot listen on ${host}, port ${port} (${String(error.code)}). Check HOST and PORT.`,
  );
}

export async function listen(app: RequestListener, host: string, port: number): Promise<Listener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app).listen(port, host);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw explain(error, host, port);
  });
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async close() {
      // `close` ends only the connections that are idle at this moment, and a polling phone would keep its own for ever.
      server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
