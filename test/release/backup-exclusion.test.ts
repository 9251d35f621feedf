import { cpSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, runExpoCli } from '../../scripts/expo-cli';

/** Inside the project, so that packages resolve, but apart from a developer's own ios/. */
const PREBUILD_DIRECTORY = path.join(PROJECT_ROOT, 'output/prebuild');
const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'plugins', 'src'];

afterAll(() => rmSync(PREBUILD_DIRECTORY, { recursive: true, force: true }));

function generateAppDelegate() {
  mkdirSync(PREBUILD_DIRECTORY, { recursive: true });
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(PREBUILD_DIRECTORY, name), { recursive: true });
  }
  runExpoCli(['prebuild', PREBUILD_DIRECTORY, '--platform', 'ios', '--no-install']);
  return readFileSync(path.join(PREBUILD_DIRECTORY, 'ios/Onionskin/AppDelegate.swift'), 'utf8');
}

// Expo does not generate iOS projects on Windows.
const itExceptOnWindows = process.platform === 'win32' ? it.skip : it;

itExceptOnWindows('excludes Documents from iOS backups before React Native starts', () => {
  expect(generateAppDelegate()).toMatch(
    /didFinishLaunchingWithOptions.+\.documentDirectory.+isExcludedFromBackup = true.+return super\.application/s,
  );
});
