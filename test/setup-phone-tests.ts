// Unistyles must be configured before a test imports a component.
import '@/styles/unistyles';

// The library's mock has a default export, but does not mark itself as an ES module.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// React's development build captures a stack trace per element, and Jest's limit is 100 frames.
// The limit stays high during imports, when jest-expo locates native mocks by stack trace.
beforeAll(() => {
  Error.stackTraceLimit = 6;
});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T21:40:00.000Z') });
});
