import type { Directory, File } from 'expo-file-system';

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function listEntries(directory: Directory): (File | Directory)[] {
  return directory.exists ? directory.list() : [];
}

export function ensureDirectory(directory: Directory): void {
  directory.create({ intermediates: true, idempotent: true });
}
