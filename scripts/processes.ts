import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

export const QUIET_ENV = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
};

export function works(command: string, ...args: string[]): boolean {
  return spawnSync(command, args, { env: QUIET_ENV }).status === 0;
}

/** Runs an installed package's command, and rejects if it fails. */
export async function runTool(
  args: string[],
  { env, quiet }: { env?: object; quiet?: boolean } = {},
): Promise<void> {
  const [code] = await once(
    spawn('npx', ['--no', '--', ...args], {
      stdio: ['inherit', quiet ? 'ignore' : 'inherit', 'inherit'],
      env: { ...QUIET_ENV, ...env },
    }),
    'exit',
  );
  if (code !== 0) throw new Error(`Failed: ${args.join(' ')}`);
}

/** Runs a command's body. An error becomes one line and a failing exit code. */
export function main(body: (args: string[]) => unknown): void {
  Promise.resolve(process.argv.slice(2))
    .then(body)
    .catch((error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    });
}
