/** Returns whether `writeChanges` succeeded. For writes that are retried, or that have a fallback. */
export function tryWrite(writeChanges: () => void): boolean {
  try {
    writeChanges();
    return true;
  } catch {
    return false;
  }
}
