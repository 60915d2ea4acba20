import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export interface DevServer {
  url: string;
  stop(): void;
}

const POLL_INTERVAL_MS = 500;
const MAX_POLL_COUNT = 600;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Waits until `url` serves its page and has built the page's bundle. */
async function waitUntilBundled(url: string): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const html = await fetch(url).then(
      (response) => response.text(),
      () => '',
    );
    const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
    if (bundlePath) {
      await (await fetch(new URL(bundlePath, url))).arrayBuffer();
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} served no page within ${MAX_POLL_COUNT * POLL_INTERVAL_MS} ms`);
}

/** Runs `npm run dev` on a free port, with `extraArguments` for `expo start`. */
export async function startDevServer(extraArguments: readonly string[] = []): Promise<DevServer> {
  const port = await findFreePort();
  const child = spawn('npm', ['run', '-s', 'dev', '--', '--port', String(port), ...extraArguments], {
    detached: true,
    stdio: 'ignore',
    env: { ...process.env, BROWSER: 'none', NODE_ENV: 'development' },
  });
  // A negative pid signals the whole process group, which includes Metro.
  const stop = (): void => void (child.pid && process.kill(-child.pid));
  const url = `http://localhost:${port}`;
  try {
    await waitUntilBundled(url);
  } catch (error) {
    stop();
    throw error;
  }
  return { url, stop };
}
