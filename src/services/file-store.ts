export type FileReader = {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
  close(): void;
};

/** Writes to a temporary file. The target path changes only on `commit`. */
export type FileWriter = {
  appendBytes(bytes: Uint8Array): void;
  commit(): void;
  abort(): void;
};

/**
 * The app's private files. Paths are relative to the documents directory, and parent directories
 * are created as needed. Every method throws on failure.
 */
export type FileStore = {
  hasFile(path: string): boolean;
  readText(path: string): string;
  readBytes(path: string): Uint8Array;
  /** Never leaves a partly written file at `path`. */
  writeFile(path: string, content: string | Uint8Array): void;
  openReader(path: string): FileReader;
  openWriter(path: string): FileWriter;
  /** Replaces any file at `targetPath`. */
  moveFile(sourcePath: string, targetPath: string): void;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): void;
  /** Deletes recursively. Does nothing when the directory does not exist. */
  deleteDirectory(path: string): void;
  /** Returns the names of a directory's files and subdirectories, or none when it does not exist. */
  listDirectory(path: string): string[];
  /** Returns an absolute URI for display or sharing. It changes between launches: never store it. */
  getUri(path: string): string;
  getFreeByteCount(): number;
  /** Empties the operating system's cache directory for this app. */
  clearCache(): void;
};

/** Rejects a path outside the documents directory, and that directory itself, which holds MMKV. */
export function assertRelativePath(path: string): void {
  if (path.split('/').some((segment) => ['', '.', '..'].includes(segment))) {
    throw new RangeError(`path must have no empty, "." or ".." segment, received "${path}"`);
  }
}
