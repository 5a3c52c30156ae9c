import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { createInterface } from 'node:readline';
import type { GuestImage } from './guestImage';

/** Both values must match init.sh. */
export const GUEST_ADDRESS = '10.0.2.15';
const END_OF_OUTPUT = '<<END>>';

export interface Guest {
  /** The loopback port that is forwarded to the bridge. */
  port: number;
  runCommand(command: string): Promise<string>;
  stop(): void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function startGuest({ kernelPath, initramfsPath }: GuestImage): Promise<Guest> {
  const port = await findFreePort();
  const qemuArguments = [
    ['-nodefaults', '-no-reboot'],
    ['-accel', 'tcg'],
    // The guest is both the bridge and its USB host.
    ['-smp', '2'],
    ['-m', '768'],
    ['-display', 'none'],
    ['-serial', 'stdio'],
    ['-kernel', kernelPath],
    ['-initrd', initramfsPath],
    ['-append', 'console=ttyS0 loglevel=1 panic=-1 no_timer_check mitigations=off'],
    ['-nic', `user,model=e1000,restrict=on,hostfwd=tcp:127.0.0.1:${port}-${GUEST_ADDRESS}:80`],
  ].flat();
  const qemu = spawn('qemu-system-x86_64', qemuArguments, { stdio: ['pipe', 'pipe', 'inherit'] });
  process.on('exit', () => qemu.kill('SIGKILL'));
  const consoleLines = createInterface({ input: qemu.stdout, crlfDelay: Infinity })[Symbol.asyncIterator]();

  async function readOutput(): Promise<string> {
    const lines: string[] = [];
    for (
      let line = await consoleLines.next();
      line.value !== END_OF_OUTPUT;
      line = await consoleLines.next()
    ) {
      if (line.done) {
        throw new Error(`QEMU exited after printing:\n${lines.join('\n')}`);
      }
      lines.push(line.value);
    }
    return lines.join('\n');
  }

  await readOutput();
  return {
    port,
    runCommand(command) {
      qemu.stdin.write(`${command}\n`);
      return readOutput();
    },
    stop: () => qemu.kill('SIGKILL'),
  };
}
