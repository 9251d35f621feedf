export const PERMISSION_RESPONSES = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: true },
  blocked: { status: 'denied', granted: false, canAskAgain: false },
};

export function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}
