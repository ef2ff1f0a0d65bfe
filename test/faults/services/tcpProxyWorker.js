import { parentPort, workerData } from 'node:worker_threads';
import { startTcpProxy } from './tcpProxy';

startTcpProxy(workerData).then(({ url, ...methods }) => {
  parentPort.on('message', name => parentPort.postMessage(methods[name]()));
  parentPort.postMessage({ url, methodNames: Object.keys(methods) });
});
