import { type ComponentType, createContext, use } from 'react';
import type { AccessibilityService } from './accessibility';
import type { AppStateService } from './app-state';
import type { AppearanceService } from './appearance';
import type { CameraService } from './camera/camera';
import type { Clock } from './clock';
import type { DeviceAuthentication } from './device-authentication';
import type { FilePicker } from './file-picker';
import type { FileStore } from './file-store';
import type { ImagePicker } from './image-picker';
import type { ImageProcessor } from './images/image-processor';
import type { KeyValueStore } from './key-value-store';
import type { Printer } from './printer';
import type { ReminderScheduler } from './reminder-scheduler';
import type { ScreenProtection } from './screen-protection';
import type { Sharing } from './sharing';
import type { TimePickerProps } from './time-picker';

/** Everything that differs between a phone, the browser preview and a test. */
export type Services = {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  camera: CameraService;
  imagePicker: ImagePicker;
  imageProcessor: ImageProcessor;
  filePicker: FilePicker;
  sharing: Sharing;
  printer: Printer;
  deviceAuthentication: DeviceAuthentication;
  screenProtection: ScreenProtection;
  reminderScheduler: ReminderScheduler;
  TimePicker: ComponentType<TimePickerProps>;
  accessibility: AccessibilityService;
  appearance: AppearanceService;
  appState: AppStateService;
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
};

/** The services that give a record its id and timestamps. */
export type RecordServices = Pick<Services, 'clock' | 'createId'>;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
