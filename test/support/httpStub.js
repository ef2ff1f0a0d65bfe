import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

/** Gives a test file an HTTP server that records `requests` and answers with `response`: `{ status, headers, body }`. */
export function setUpHttpStub() {
  const stub = {};
  const server = createServer(async (request, response) => {
    const requestText = await readText(request);
    stub.requests.push({
      method: request.method,
      url: request.url,
      authorization: request.headers.authorization,
      body: requestText ? JSON.parse(requestText) : undefined,
    });
    const { status, headers, body } = stub.response;
    response
      .writeHead(status, headers)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    stub.url = `http://127.0.0.1:${server.address().port}`;
  });
  beforeEach(() => {
    stub.requests = [];
    stub.response = { status: 204 };
  });
  afterAll(() => server.close().closeAllConnections());
  return stub;
}
