// Unistyles must be configured before a test imports a component.
import '@/styles/unistyles';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T21:40:00.000Z') });
});
