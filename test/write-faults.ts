/**
 * A 'failure' makes one write throw, and later writes succeed. An 'interruption' simulates the end
 * of the process: that write and every later one have no effect.
 */
export const FAULT_KINDS = ['failure', 'interruption'];

const KEY_VALUE_WRITE_METHODS = ['set', 'delete', 'eraseAll'];
const FILE_WRITE_METHODS = ['writeFile', 'moveFile', 'deleteFile', 'deleteDirectory', 'clearCache'];
const FILE_WRITER_METHODS = ['appendBytes', 'commit'];

function interceptMethods(service, methodNames, onCall) {
  const methods = methodNames.map((methodName) => [
    methodName,
    (...args) => {
      onCall(`${methodName} ${typeof args[0] === 'string' ? args[0] : ''}`);
      return service[methodName](...args);
    },
  ]);
  return { ...service, ...Object.fromEntries(methods) };
}

/** Returns services on the same storage that call `onWrite(description)` before each write. */
export function interceptWrites(services, onWrite) {
  const { keyValueStore, fileStore } = services;
  return {
    ...services,
    keyValueStore: interceptMethods(keyValueStore, KEY_VALUE_WRITE_METHODS, onWrite),
    fileStore: {
      ...interceptMethods(fileStore, FILE_WRITE_METHODS, onWrite),
      openWriter: (path) =>
        interceptMethods(fileStore.openWriter(path), FILE_WRITER_METHODS, onWrite),
    },
  };
}

/** Returns a description of write number `faultIndex`, or `null` if the operation has fewer. */
async function runWithFault(services, faultKind, faultIndex, runOperation) {
  const writes = [];
  const faultyServices = interceptWrites(services, (description) => {
    const writeIndex = writes.push(description) - 1;
    if (writeIndex === faultIndex || (faultKind === 'interruption' && writeIndex > faultIndex)) {
      throw new Error(`injected ${faultKind}: ${description}`);
    }
  });

  try {
    await runOperation(faultyServices);
  } catch (error) {
    if (writes.length <= faultIndex) throw error;
  }
  return writes[faultIndex] ?? null;
}

/**
 * Runs an operation once for each of its writes, with a fault at that write. Each callback may be
 * asynchronous.
 *
 * - `createServices()` returns new services that hold the initial state.
 * - `runOperation(faultyServices)` opens its own stores on `faultyServices`, and may throw.
 * - `verifyStorage(services)` gets the same storage without faults, as a relaunch does.
 */
export async function injectFaultAtEachWrite(
  faultKind,
  { createServices, runOperation, verifyStorage },
) {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const services = await createServices();
    const faultyWrite = await runWithFault(services, faultKind, faultIndex, runOperation);
    if (faultyWrite === null && faultIndex === 0) throw new Error('runOperation made no write');
    if (faultyWrite === null) return;

    try {
      await verifyStorage(services);
    } catch (error) {
      throw new Error(`${faultKind} at write ${faultIndex} (${faultyWrite})`, { cause: error });
    }
  }
}
