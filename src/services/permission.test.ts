import { getPermissionStatus } from './permission';

it.each([
  { status: 'granted', canAskAgain: true, expected: 'granted' },
  { status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
  { status: 'denied', canAskAgain: true, expected: 'denied' },
  { status: 'denied', canAskAgain: false, expected: 'blocked' },
])(
  'maps $status with canAskAgain $canAskAgain to $expected',
  ({ status, canAskAgain, expected }) => {
    const response = { status, canAskAgain, granted: status === 'granted', expires: 'never' };

    expect(getPermissionStatus(response)).toBe(expected);
  },
);
