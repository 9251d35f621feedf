/** The store module behind every record. `set` and `delete` throw on failure. */
export type KeyValueStore = {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  listKeys(): string[];
  /** Deletes every key, and overwrites what deleted values left in the backing file. */
  eraseAll(): void;
};
