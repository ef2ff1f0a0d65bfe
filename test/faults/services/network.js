import axios, { AxiosHeaders } from 'axios';

const FAULT_PROBABILITY = 0.3;
const sendOverHttp = axios.getAdapter('http');

/**
 * Carries each request to a random running server, as an axios adapter. Its `mode`
 * is 'healthy', 'dropRequest', 'dropReply' or 'repeatRequest'.
 */
export function createNetwork({ servers, random, journal }) {
  async function sendToServer(config) {
    const server = random.pickItem(servers.filter(({ url }) => url));
    if (!server) throw new Error('no server is running');
    const response = await sendOverHttp({
      ...config,
      baseURL: server.url,
      // The adapter writes a multipart boundary into the headers of each copy.
      headers: new AxiosHeaders(config.headers),
      proxy: false,
      maxRedirects: 0,
    });
    journal.incrementCount('responses', response.status);
    if (response.status >= 500 && response.status !== 503)
      journal.recordViolation(
        `${config.method} ${config.url} gave ${response.status}`,
      );
    return response;
  }

  const network = {
    mode: 'healthy',

    async httpAdapter(config) {
      const mode = random.drawBoolean(FAULT_PROBABILITY)
        ? network.mode
        : 'healthy';
      if (mode === 'dropRequest') throw new Error('request dropped');
      if (mode === 'repeatRequest')
        return random.pickItem(
          await Promise.all([sendToServer(config), sendToServer(config)]),
        );
      const response = await sendToServer(config);
      if (mode === 'dropReply') throw new Error('reply dropped');
      return response;
    },
  };
  return network;
}
