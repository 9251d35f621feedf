import type { ZodType } from 'zod';
import type { RecordStore } from './record-store';

/** A repository for a small set of records that are read together, such as custom feelings. */
export function createCollectionRepository<Value extends { id: string }>(
  records: RecordStore,
  storedKeys: readonly string[],
  keyPrefix: string,
  schema: ZodType<Value>,
) {
  const keys = new Set(storedKeys.filter((key) => key.startsWith(keyPrefix)));

  function readAll(): Value[] {
    return Array.from(keys, (key) => records.readRecord(key, schema)).filter(
      (value) => value !== null,
    );
  }

  function writeRecord(value: Value): void {
    records.writeRecord(keyPrefix + value.id, schema, value);
    keys.add(keyPrefix + value.id);
  }

  function deleteRecord(id: string): void {
    records.deleteRecord(keyPrefix + id);
    keys.delete(keyPrefix + id);
  }

  return { readAll, writeRecord, deleteRecord };
}
