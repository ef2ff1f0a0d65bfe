import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, request as sendRequest } from 'node:http';
import { extname, join } from 'node:path';

export const PREVIEW_DIRECTORY = join(__dirname, '../../.cache/preview');

const CONTENT_TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.ttf': 'font/ttf',
};

function forwardRequest(url, request, response) {
  const upstream = sendRequest(
    url,
    { method: request.method, headers: request.headers },
    upstreamResponse => {
      upstreamResponse.pipe(
        response.writeHead(
          upstreamResponse.statusCode,
          upstreamResponse.headers,
        ),
      );
    },
  );
  request.pipe(upstream).on('error', () => response.destroy());
}

function sendFile(path, response) {
  readFile(path).then(
    content =>
      response
        .writeHead(200, { 'content-type': CONTENT_TYPES[extname(path)] })
        .end(content),
    () => response.writeHead(404).end(),
  );
}

/** Serves the built preview, with `/api` forwarded to `serverUrl`. */
export async function startPreviewServer(serverUrl) {
  const server = createServer((request, response) => {
    if (request.url.startsWith('/api/'))
      forwardRequest(
        serverUrl + request.url.slice('/api'.length),
        request,
        response,
      );
    else sendFile(join(PREVIEW_DIRECTORY, request.url), response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/phone.html`,
    close: () => server.close().closeAllConnections(),
  };
}
