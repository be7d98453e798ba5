import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Runs Expo CLI offline in `projectDirectory`. Throws if it exits with an error. */
export function runExpo(projectDirectory: string, cliArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Calls `callback` with a new empty directory, and deletes the directory afterwards. */
export async function withTemporaryDirectory<Result>(
  callback: (directory: string) => Result | Promise<Result>,
): Promise<Result> {
  const directory = mkdtempSync(path.join(tmpdir(), 'trundle-'));
  try {
    return await callback(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
