import { spawn } from 'node:child_process';
import { once } from 'node:events';

const SCRIPT_ENVIRONMENT = {
  // Babel and React allocate many short-lived objects, so a larger young generation saves time.
  NODE_OPTIONS: '--max-semi-space-size=64',
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

const failedScripts: string[] = [];

/** Runs an npm script to its end, and records it in `failedScripts` unless its exit code is 0. */
async function runScript(script: string): Promise<void> {
  const child = spawn(`npm run ${script}`, { shell: true, env: SCRIPT_ENVIRONMENT });
  // With a pipe in place of the terminal, concurrent scripts print lines and redraw nothing.
  child.stdout.pipe(process.stdout);
  child.stderr.pipe(process.stderr);

  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) failedScripts.push(script);
}

/**
 * Each Metro export occupies one core for minutes, so the exports run beside Jest. Each Jest
 * project stays in one process, because workers that share a project all repeat its Babel work on a
 * cold cache. Playwright's tests run in real time, so they start after Jest has released the cores.
 */
async function runAllTests(): Promise<void> {
  const releaseRun = runScript('test:release');
  await Promise.all([
    runScript('build:preview'),
    runScript('test:jest -- --runInBand --selectProjects ios'),
    runScript('test:jest -- --runInBand --selectProjects logic android'),
  ]);
  if (failedScripts.length === 0) await runScript('test:playwright');
  await releaseRun;

  for (const script of failedScripts) console.error(`Failed: npm run ${script}`);
  process.exitCode = failedScripts.length === 0 ? 0 : 1;
}

void runAllTests();
