import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/** A TCP proxy whose traffic never waits for this thread's event loop. Its methods are asynchronous. */
export async function startThreadedTcpProxy(targetUrl) {
  const worker = new Worker(require.resolve('./tcpProxyWorker'), {
    workerData: targetUrl,
  });
  const [{ url, methodNames }] = await once(worker, 'message');

  const proxy = { url, close: () => worker.terminate() };
  for (const name of methodNames) {
    proxy[name] ??= async () => {
      worker.postMessage(name);
      await once(worker, 'message');
    };
  }
  return proxy;
}
