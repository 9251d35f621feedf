import { Skia } from '@shopify/react-native-skia';
import { randomUUID } from 'expo-crypto';
import { deviceAccessibility } from './accessibility';
import { deviceAppState } from './app-state';
import { deviceAppearance } from './appearance';
import { createDeviceCamera } from './camera/device-camera';
import { systemClock } from './clock';
import { deviceAuthentication } from './device-authentication';
import { createDeviceKeyValueStore } from './device-key-value-store';
import { deviceFilePicker } from './file-picker';
import { createDeviceFileStore } from './files/device-file-store';
import { deviceImagePicker } from './image-picker';
import { devicePhotoCropper } from './images/photo-cropper';
import { createSkiaRenderer } from './images/skia-renderer';
import { devicePrinter } from './printer';
import { createDeviceReminderScheduler } from './reminder-scheduler';
import { deviceScreenProtection } from './screen-protection';
import type { Services } from './services';
import { createDeviceSharing } from './sharing';
import { DeviceTimePicker } from './time-picker';

/** Opens no storage: that happens on first use, where a failure reaches an error boundary. */
export function createDeviceServices(): Services {
  const fileStore = createDeviceFileStore();

  return {
    keyValueStore: createDeviceKeyValueStore(),
    fileStore,
    camera: createDeviceCamera({ appState: deviceAppState, clock: systemClock }),
    imagePicker: deviceImagePicker,
    imageProcessor: { ...devicePhotoCropper, ...createSkiaRenderer(Skia) },
    filePicker: deviceFilePicker,
    sharing: createDeviceSharing(fileStore),
    printer: devicePrinter,
    deviceAuthentication,
    screenProtection: deviceScreenProtection,
    reminderScheduler: createDeviceReminderScheduler(),
    TimePicker: DeviceTimePicker,
    accessibility: deviceAccessibility,
    appearance: deviceAppearance,
    appState: deviceAppState,
    clock: systemClock,
    createId: randomUUID,
  };
}
