import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';

/** Starts a program that is killed when the current test ends. `getOutput` joins stdout and stderr. */
export function startProcess(
  command: string,
  commandArguments: string[],
  environment: NodeJS.ProcessEnv = {},
) {
  const child = spawn(command, commandArguments, { env: { ...process.env, ...environment } });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });

  return {
    child,
    exitCode,
    getOutput: () => output,
    async waitForOutput(pattern: RegExp): Promise<RegExpExecArray> {
      await expect.poll(() => output, { timeout: 50_000 }).toMatch(pattern);
      return pattern.exec(output)!;
    },
  };
}

export function startScript(
  scriptPath: string,
  environment: NodeJS.ProcessEnv,
  scriptArguments: string[] = [],
) {
  return startProcess(process.execPath, ['--import', 'tsx', scriptPath, ...scriptArguments], environment);
}
