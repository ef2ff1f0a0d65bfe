import { once } from 'node:events';
import { createServer } from 'node:net';

/** Listens on a free loopback port and resets every connection, like a service that is down. */
async function occupyPort() {
  const server = createServer(socket => socket.resetAndDestroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: server.address().port,
    release: () => once(server.close(), 'close'),
  };
}

export async function findFreePort() {
  const { port, release } = await occupyPort();
  await release();
  return port;
}

/** Gives a test file one occupied port. The returned object is filled in before the first test. */
export function setUpOccupiedPort() {
  const occupied = {};
  beforeAll(async () => Object.assign(occupied, await occupyPort()));
  afterAll(() => occupied.release());
  return occupied;
}
