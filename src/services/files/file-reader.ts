import { type File, FileMode } from 'expo-file-system';
import type { FileReader } from '../file-store';

export function openFileReader(file: File): FileReader {
  const byteCount = file.size;
  const handle = file.open(FileMode.ReadOnly);
  let isOpen = true;

  return {
    byteCount,
    readBytes(offset, length) {
      // On iOS, seeking in a closed handle raises an Objective-C exception, not a Swift error.
      if (!isOpen) throw new Error(`reader of ${file.name} is closed`);
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      if (!isOpen) return;
      isOpen = false;
      handle.close();
    },
  };
}
