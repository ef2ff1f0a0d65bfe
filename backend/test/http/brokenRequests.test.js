import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import fc from 'fast-check';
import { buildPhotoForm, createJpegImage } from '../../../test/support/photos';
import { setUpTestServer } from '../../../test/support/testServer';
import { sendRawRequest } from './rawRoutes';

const server = setUpTestServer();

let agent;
let jpeg;

beforeAll(async () => {
  ({ agent } = await server.createStaffedZone());
  jpeg = await createJpegImage({ width: 8, height: 8 }).toBuffer();
});

async function encodeUpload() {
  const id = randomUUID();
  const encoded = new Response(buildPhotoForm(jpeg, id));
  const bytes = Buffer.from(await encoded.arrayBuffer());
  const fileEnd = bytes.indexOf(jpeg) + jpeg.length;
  return {
    id,
    bytes,
    contentType: encoded.headers.get('content-type'),
    truncations: [0, ...fc.sample(fc.nat(fileEnd), 60), fileEnd].map(
      byteCount => bytes.subarray(0, byteCount),
    ),
  };
}

function sendUpload({ contentType }, body) {
  return sendRawRequest(`${server.url}/photos`, {
    method: 'POST',
    token: agent.token,
    headers: { 'content-type': contentType },
    body,
  });
}

/** Writes `chunks`, closes the sending side, and resolves to the response's JSON body. */
async function sendOverSocket(...chunks) {
  const { hostname, port } = new URL(server.url);
  const socket = connect(port, hostname);
  const responseText = readText(socket);
  chunks.forEach(chunk => socket.write(chunk));
  // Another request's round trip lets the handler start reading before the close.
  await agent.get('/issues/counts');
  socket.end();
  const [, body] = (await responseText).split('\r\n\r\n');
  return JSON.parse(body);
}

function sendInterruptedUpload({ contentType, bytes }, sentBytes) {
  const headLines = [
    'POST /photos HTTP/1.1',
    'host: localhost',
    `authorization: Bearer ${agent.token}`,
    `content-type: ${contentType}`,
    `content-length: ${bytes.length}`,
  ];
  return sendOverSocket(`${headLines.join('\r\n')}\r\n\r\n`, sentBytes);
}

test('a multipart body that ends before the end of its file gets 400', async () => {
  const upload = await encodeUpload();
  for (const body of upload.truncations)
    expect(await sendUpload(upload, body)).toMatchObject({
      status: 400,
      code: expect.any(String),
    });
});

test('an upload whose connection closes early gets 400', async () => {
  const upload = await encodeUpload();
  for (const sentBytes of upload.truncations)
    expect(await sendInterruptedUpload(upload, sentBytes)).toMatchObject({
      status: 400,
      code: 'request_malformed',
    });
});

test('an interrupted upload can be repeated under the same id', async () => {
  const upload = await encodeUpload();
  await sendInterruptedUpload(upload, upload.truncations.at(-1));
  await sendUpload(upload, upload.bytes);
  expect((await agent.get(`/photos/${upload.id}`)).body).toEqual(jpeg);
});

test.each([
  ['a NUL character in its id', form => form.set('id', '\0'), 'field_not_uuid'],
  [
    'an over-long id',
    form => form.set('id', 'f'.repeat(5000)),
    'field_not_uuid',
  ],
  [
    'text in place of its file',
    form => form.set('file', 'text'),
    'field_required',
  ],
  [
    'a second file',
    form => form.append('file', new Blob([jpeg])),
    'request_malformed',
  ],
  [
    'a prototype key',
    form => form.append('__proto__', 'text'),
    'request_malformed',
  ],
])(
  'an upload with %s is refused',
  async (_description, changeForm, expectedCode) => {
    const form = buildPhotoForm(jpeg);
    changeForm(form);
    expect((await agent.post('/photos', form)).body.code).toBe(expectedCode);
  },
);

test.each([
  'NOT HTTP\r\n\r\n',
  'GET /health HTTP/1.1\r\nhost: localhost\r\ncontent-length: -1\r\n\r\n',
])('the unparsable request %j gets a problem', async requestText => {
  expect(await sendOverSocket(requestText)).toMatchObject({
    status: 400,
    code: 'request_malformed',
  });
});
