import { pick } from 'es-toolkit';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

import { EMULATOR_ENV, startEmulators } from './emulators';
import { buildWeb, WEB_FOLDER } from './webBuild';

const PORT = Number(process.env.PORT ?? 8081);
export const APP_URL = `http://127.0.0.1:${PORT}`;

/** Builds and serves the app, on the emulators unless the environment names a project. Returns the way to stop. */
export async function launch({ keepData }: { keepData: boolean }): Promise<() => Promise<void>> {
  const emulators = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID && keepData ? null : startEmulators(keepData);
  const server = createServer(sirv(WEB_FOLDER, { single: true, dev: true, etag: true }));

  async function stop(): Promise<void> {
    server.close().closeAllConnections();
    await emulators?.stop();
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void stop().then(() => process.exit()));
  try {
    await Promise.all([
      buildWeb(emulators ? EMULATOR_ENV : pick(process.env, Object.keys(EMULATOR_ENV))),
      emulators?.ready,
    ]);
    await once(server.listen(PORT, '127.0.0.1'), 'listening');
  } catch (error) {
    await stop();
    throw error;
  }
  return stop;
}
