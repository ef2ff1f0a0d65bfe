import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { isLoopbackHost } from '../../../backend/src/config/settingParsers';

const POSTGRES_PORT = 5432;

function startForwarding({ client, upstream }) {
  client.pipe(upstream).pipe(client);
}

function stopForwarding({ client, upstream }) {
  client.unpipe(upstream);
  upstream.unpipe(client);
}

function destroySockets({ client, upstream }) {
  client.destroy();
  upstream.destroy();
}

/** Forwards TCP to the loopback address in `targetUrl`. Its `url` is the same URL through the proxy. */
export async function startTcpProxy(targetUrl) {
  const url = new URL(targetUrl);
  if (!isLoopbackHost(url.hostname))
    throw new Error(
      `targetUrl must name a loopback host, not "${url.hostname}".`,
    );
  const target = {
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: url.port || POSTGRES_PORT,
    noDelay: true,
  };
  const connections = new Set();
  const silencedConnections = [];
  let state = 'forwarding';

  const server = createServer({ noDelay: true }, client => {
    if (state === 'refusing') {
      client.destroy();
      return;
    }
    const connection = { client, upstream: connect(target) };
    const closeConnection = () => {
      if (connections.delete(connection)) destroySockets(connection);
    };
    connections.add(connection);
    client.on('error', closeConnection).on('close', closeConnection);
    connection.upstream.on('error', closeConnection);
    if (state === 'forwarding') startForwarding(connection);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  const cutConnections = () => connections.forEach(destroySockets);

  return {
    url: url.href,
    cutConnections,

    refuseConnections() {
      state = 'refusing';
      cutConnections();
    },

    /** Holds all bytes until `restore()`. */
    pauseTraffic() {
      state = 'paused';
      connections.forEach(stopForwarding);
    },

    /** The open connections carry nothing more, not even a close. New ones work. */
    silenceConnections() {
      connections.forEach(stopForwarding);
      silencedConnections.push(...connections);
      connections.clear();
    },

    restore() {
      if (state === 'paused') connections.forEach(startForwarding);
      state = 'forwarding';
      silencedConnections.splice(0).forEach(destroySockets);
    },

    close() {
      server.close();
      [...connections, ...silencedConnections].forEach(destroySockets);
    },
  };
}
