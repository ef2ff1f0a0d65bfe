import { createServer } from 'vite';
import { viteConfig } from './viteConfig';

/** `GET /workbench-state` reads the fakes' state; `POST` with `?mode=` sets the battery backend's. */
function createWorkbenchPlugin({ batteryBackend, mailbox }) {
  function handleRequest(request, response) {
    if (request.method === 'POST')
      batteryBackend.mode = new URL(
        request.url,
        'http://localhost',
      ).searchParams.get('mode');
    response.setHeader('content-type', 'application/json');
    response.end(
      JSON.stringify({ mode: batteryBackend.mode, messages: mailbox.messages }),
    );
  }
  return {
    name: 'workbench-state',
    configureServer(vite) {
      vite.middlewares.use('/workbench-state', handleRequest);
    },
  };
}

/** Serves the preview, with `/api` forwarded to the server, and resolves to its URL. */
export async function startPreview(server, port) {
  const vite = await createServer({
    ...viteConfig,
    plugins: [...viteConfig.plugins, createWorkbenchPlugin(server)],
    server: {
      host: '127.0.0.1',
      port,
      proxy: {
        '/api/': {
          target: server.url,
          rewrite: path => path.slice('/api'.length),
        },
      },
    },
  });
  await vite.listen();
  return vite.resolvedUrls.local[0];
}
