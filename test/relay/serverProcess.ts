import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a TypeScript server, which prints its URL when it listens, in a process of its own. */
export function spawnServer(entryPath: string, environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: { NODE_ENV: 'production', HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const closeEvent = once(child, 'close');
  const firstOutputEvent = once(child.stdout, 'data');

  async function waitForExitCode(): Promise<number | null> {
    await closeEvent;
    return child.exitCode;
  }

  return {
    getOutput: () => output,
    waitForExitCode,
    async waitForUrl(): Promise<string> {
      await Promise.race([firstOutputEvent, closeEvent]);
      const url = /http:\/\/\S+/.exec(output)?.[0];
      if (!url) {
        throw new Error(`${entryPath} printed no URL: ${output}`);
      }
      return url;
    },
    stopServer(signal: NodeJS.Signals): Promise<number | null> {
      child.kill(signal);
      return waitForExitCode();
    },
  };
}

export type ServerProcess = ReturnType<typeof spawnServer>;
