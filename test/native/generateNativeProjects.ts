import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.join(__dirname, '..', '..');
const CONFIG_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src'];

export interface NativeProjects {
  readText(relativePath: string): string;
  deleteProjects(): void;
}

/** Runs `expo prebuild` on a temporary copy. It writes text and images only, and needs no SDK or network. */
export function generateNativeProjects(): NativeProjects {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'native-projects-'));
  for (const input of CONFIG_INPUTS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, input), path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );

  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_BRIDGE_URL: '' },
  });
  return {
    readText: (relativePath) => readFileSync(path.join(projectDirectory, relativePath), 'utf8'),
    deleteProjects: () => rmSync(projectDirectory, { recursive: true }),
  };
}
