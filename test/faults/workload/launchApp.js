import { createRuntime } from '../../../frontend/mobile/src/createRuntime';

/** Starts the app's runtime on `device`. After `kill()`, none of its calls to the device runs or returns. */
export async function launchApp(device) {
  const lifetime = new AbortController();
  const guardCall =
    call =>
    (...callArguments) =>
      lifetime.signal.aborted ? new Promise(() => {}) : call(...callArguments);
  const guardMethods = methods =>
    Object.fromEntries(
      Object.entries(methods).map(([name, call]) => [name, guardCall(call)]),
    );

  const runtime = createRuntime({
    // The device's HTTP adapter chooses the server.
    settings: { serverUrl: '' },
    device: {
      ...device,
      httpAdapter: guardCall(device.httpAdapter),
      storage: guardMethods(device.storage),
      keystore: guardMethods(device.keystore),
      photoFiles: guardMethods(device.photoFiles),
    },
  });
  await runtime.start();
  return { ...runtime, signal: lifetime.signal, kill: () => lifetime.abort() };
}
