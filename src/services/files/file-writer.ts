import { File, FileMode } from 'expo-file-system';
import type { FileWriter } from '../file-store';
import { deleteIfExists } from './directories';

/** `moveToTarget` is called once `temporaryFile` is complete. Any failure deletes that file. */
export function openFileWriter(temporaryFile: File, moveToTarget: () => void): FileWriter {
  // Moving a File changes its `uri`.
  const temporaryUri = temporaryFile.uri;
  temporaryFile.create({ intermediates: true });
  // Unlike `File.write` on Android, a handle continues after a short write.
  const handle = temporaryFile.open(FileMode.WriteOnly);
  let isOpen = true;
  let expectedByteCount = 0;

  function closeHandle(): void {
    if (!isOpen) return;
    isOpen = false;
    handle.close();
  }

  function discardTemporaryFile(): void {
    closeHandle();
    deleteIfExists(new File(temporaryUri));
  }

  return {
    appendBytes(bytes) {
      try {
        handle.writeBytes(bytes);
        expectedByteCount += bytes.length;
      } catch (error) {
        discardTemporaryFile();
        throw error;
      }
    },
    commit() {
      if (!isOpen) throw new Error('commit was called on a closed writer');
      try {
        closeHandle();
        if (temporaryFile.size !== expectedByteCount) {
          throw new Error(`expected ${expectedByteCount} bytes, wrote ${temporaryFile.size}`);
        }
        moveToTarget();
      } finally {
        discardTemporaryFile();
      }
    },
    abort: discardTemporaryFile,
  };
}
