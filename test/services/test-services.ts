import { deviceAccessibility } from '@/services/accessibility';
import { createScriptedCamera } from '../../dev/camera/scripted-camera';
import { createStorageServices } from './storage-services';
import { createTestAppState } from './test-app-state';
import { createTestImageProcessor } from './test-image-processor';
import { createTestFilePicker, createTestImagePicker } from './test-pickers';
import { createTestReminderScheduler } from './test-reminder-scheduler';

export function createTestServices(overrides = {}) {
  return {
    ...createStorageServices(),
    camera: createScriptedCamera(),
    imagePicker: createTestImagePicker(),
    imageProcessor: createTestImageProcessor(),
    filePicker: createTestFilePicker(),
    sharing: { isAvailable: jest.fn(async () => true), shareFile: jest.fn(async () => {}) },
    printer: { printHtml: jest.fn(async () => {}) },
    deviceAuthentication: {
      hasPasscode: jest.fn(async () => true),
      authenticateUser: jest.fn(async () => 'authenticated'),
    },
    screenProtection: { setEnabled: jest.fn(async () => {}) },
    reminderScheduler: createTestReminderScheduler(),
    TimePicker: jest.fn(() => null),
    // React Native's Jest preset mocks the `AccessibilityInfo` that this calls.
    accessibility: deviceAccessibility,
    appearance: { setColorScheme: jest.fn() },
    appState: createTestAppState(),
    ...overrides,
  };
}
