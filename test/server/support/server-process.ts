import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const SOURCE_ARGUMENTS = ['--import', 'tsx', 'server/main.ts'];

export type ServerProcess = ReturnType<typeof startServerProcess>;

/** Starts the production entry point in its own process, with the heap capped at 256 MB. */
export function startServerProcess(settings: Record<string, string>, nodeArguments = SOURCE_ARGUMENTS) {
  const child = spawn(process.execPath, ['--max-old-space-size=256', ...nodeArguments], {
    env: { ...process.env, ...settings, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = once(child, 'close');
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  const describeExit = () => `code ${child.exitCode}, signal ${child.signalCode}: ${errorOutput}`;
  const logLines = createInterface(child.stdout);
  let url: string | undefined;
  const listening = new Promise<void>((resolve) => {
    logLines.on('line', (line) => {
      if (!line.includes('"Server listening"')) return;
      url = `http://127.0.0.1:${JSON.parse(line).port}`;
      resolve();
    });
  });
  child.on('exit', () => (url = undefined));

  return {
    child,
    logLines,
    describeExit,
    /** Set while the process accepts requests. */
    get url() {
      return url;
    },
    async waitUntilListening(): Promise<void> {
      await Promise.race([listening, exit]);
      if (!url) throw new Error(`The server exited before listening, with ${describeExit()}`);
    },
    async kill(): Promise<void> {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
