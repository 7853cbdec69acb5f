import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const MAIN_PATH = fileURLToPath(new URL('../src/main.ts', import.meta.url));
const LISTENING_LINE = /^Listening on (\S+)$/;

export interface ServerProcess {
  url: string;
  pid: number;
  stop(): Promise<void>;
}

/** Starts the real server on a free loopback port, with one worker and a rate limit that scripts do not reach. */
export async function startServerProcess(): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
    env: { WORKER_COUNT: '1', ...process.env, HOST: '127.0.0.1', PORT: '0', RATE_LIMIT_PER_MINUTE: '100000' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill('SIGTERM');
    const [exitCode, signal] = await exit;
    if (exitCode !== 0) {
      throw new Error(`The server ended with ${exitCode ?? signal} on SIGTERM, expected exit code 0`);
    }
  }

  for await (const line of createInterface({ input: child.stdout })) {
    const url = LISTENING_LINE.exec(line)?.[1];
    if (url && child.pid) {
      return { url, pid: child.pid, stop };
    }
  }
  throw new Error('The server exited before it was listening');
}
