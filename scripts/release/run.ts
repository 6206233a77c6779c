import { spawnSync } from 'node:child_process';

/** Returns what the program printed. If it fails, the error carries its complaints. */
export function run(program: string, args: string[]): string {
  const { status, stdout, stderr, error } = spawnSync(program, args, {
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw error ?? new Error(`${program} ${args.join(' ')} failed\n${stderr || stdout}`);
  }
  return stdout;
}

export const reactNative = (...args: string[]): string =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);
