import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

const MOBILE_DIRECTORY = resolve(__dirname, '../../../apps/mobile');

/** Runs an Expo command-line tool in apps/mobile and returns its standard output. */
export function runExpo(commandArguments: string[], appVariant = 'release'): string {
  return execFileSync('npx', commandArguments, {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
  });
}
