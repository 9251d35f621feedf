import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { packages } from '../../package-lock.json';
import { PROJECT_ROOT } from '../../scripts/expo-cli';

const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;

function listLibraryPermissions() {
  return Object.keys(packages)
    .map((directory) => path.join(PROJECT_ROOT, directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN)])
    .map(([, name]) => name);
}

function listManifestEntries(config) {
  return config.modResults.android.manifest.manifest['uses-permission'].map(
    ({ $: attributes }) => ({
      name: attributes['android:name'],
      isBlocked: attributes['tools:node'] === 'remove',
    }),
  );
}

export function listBlockedPermissions(config) {
  return listManifestEntries(config)
    .filter(({ isBlocked }) => isBlocked)
    .map(({ name }) => name);
}

/**
 * Merges the app's manifest with those of the npm packages, as Gradle does. The manifests of Maven
 * dependencies are not available without a Gradle build.
 */
export function listMergedPermissions(config) {
  const blockedNames = listBlockedPermissions(config);
  const appNames = listManifestEntries(config).map(({ name }) => name);
  const names = new Set([...appNames, ...listLibraryPermissions()]);
  return [...names].filter((name) => !blockedNames.includes(name)).sort();
}
