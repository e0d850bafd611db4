import { once } from 'node:events';
import { createServer, request as forward, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface Releases {
  url: string;
  /** From now on every file of the app has a new name, and the old ones are gone. */
  releaseNext: () => void;
  stop: () => void;
}

export const NEXT_FOLDER = 'next-files/';

/** Stands in front of a server, so that one address can serve two releases of its web app. */
export async function serveReleases(serverUrl: string): Promise<Releases> {
  let isNext = false;

  async function answerAsNext(path: string, response: ServerResponse): Promise<void> {
    if (path.includes('assets/')) return void response.writeHead(404).end();
    const file = await fetch(serverUrl + path.replace(NEXT_FOLDER, 'assets/'));
    const text = (await file.text()).replaceAll('assets/', NEXT_FOLDER).replaceAll('revision:"', 'revision:"next');
    response.writeHead(file.status, { 'content-type': String(file.headers.get('content-type')) }).end(text);
  }

  function answer(request: IncomingMessage, response: ServerResponse): void {
    const { url = '', method, headers } = request;
    if (isNext && url.startsWith('/app/') && !url.endsWith('.png')) return void answerAsNext(url, response);
    const forwarded = forward(serverUrl + url, { method, headers }, (reply) =>
      reply.pipe(response.writeHead(Number(reply.statusCode), reply.headers)),
    );
    request.pipe(forwarded).on('error', () => response.destroy());
  }

  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    releaseNext: () => (isNext = true),
    stop: () => server.close().closeAllConnections(),
  };
}
