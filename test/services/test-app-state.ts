export function createTestAppState() {
  const listeners = new Set();
  let currentStatus = 'active';

  return {
    getStatus: () => currentStatus,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openSystemSettings: jest.fn(async () => {}),
    setStatus(status) {
      currentStatus = status;
      for (const listener of [...listeners]) listener(status);
    },
  };
}
