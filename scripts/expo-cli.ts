import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Runs Expo's CLI as a release build does, without Jest's variables. Returns its output. */
export function runExpoCli(parameters: string[], variables: Record<string, string> = {}): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...parameters], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      JEST_WORKER_ID: undefined,
      APP_VARIANT: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...variables,
    },
  });
}

/** Returns the app config, with the native files that its plugins produce in `modResults`. */
export function introspectConfig(variables: Record<string, string> = {}) {
  const config = JSON.parse(runExpoCli(['config', '--type', 'introspect', '--json'], variables));
  return { ...config, modResults: config._internal.modResults };
}
