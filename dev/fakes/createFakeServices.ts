import type { Clock } from '@dog-walker/domain/time/Clock.ts';
import type { CoreServices } from '@dog-walker/mobile/services/CoreServices.ts';
import type { SubscriptionServiceFactory } from '@dog-walker/mobile/services/SubscriptionService.ts';
import type { DeviceControls } from './deviceControls.ts';
import { FakeBackgroundScheduler } from './FakeBackgroundScheduler.ts';
import { FakeContactPicker } from './FakeContactPicker.ts';
import { FakeDeviceUnlock } from './FakeDeviceUnlock.ts';
import { FakeDocumentPicker } from './FakeDocumentPicker.ts';
import { FakeFileStore } from './FakeFileStore.ts';
import { FakeHaptics } from './FakeHaptics.ts';
import { FakeLinking } from './FakeLinking.ts';
import { FakeLocationService } from './FakeLocationService.ts';
import { FakeMailComposer } from './FakeMailComposer.ts';
import { FakeNetwork } from './FakeNetwork.ts';
import { FakeNotifications } from './FakeNotifications.ts';
import { FakePhotoPicker } from './FakePhotoPicker.ts';
import { FakePrinter } from './FakePrinter.ts';
import { FakeSecureStore, type StringStore } from './FakeSecureStore.ts';
import { FakeSharing } from './FakeSharing.ts';
import { FakeSubscriptionService } from './FakeSubscriptionService.ts';
import { FakeSystemUi } from './FakeSystemUi.ts';

export interface FakeServiceOptions extends Pick<CoreServices, 'apiUrl' | 'openSqliteConnection'> {
  clock: Clock;
  controls: DeviceControls;
  createStringStore: (name: string) => StringStore;
}

/** Every service except the views, which are in `fakeViews` because Node cannot load React Native. */
export interface FakeServices extends CoreServices {
  secureStore: FakeSecureStore;
  fileStore: FakeFileStore;
  backgroundScheduler: FakeBackgroundScheduler;
  contactPicker: FakeContactPicker;
  deviceUnlock: FakeDeviceUnlock;
  haptics: FakeHaptics;
  linking: FakeLinking;
  photoPicker: FakePhotoPicker;
  systemUi: FakeSystemUi;
  notifications: FakeNotifications;
  sharing: FakeSharing;
  location: FakeLocationService;
  printer: FakePrinter;
  mailComposer: FakeMailComposer;
  documentPicker: FakeDocumentPicker;
  createSubscriptionService: SubscriptionServiceFactory;
}

export function createFakeServices({ controls, createStringStore, ...options }: FakeServiceOptions): FakeServices {
  const storeAccount = createStringStore('appStore');
  const network = new FakeNetwork(controls);
  return {
    ...options,
    deviceName: 'Preview phone',
    network,
    fetch: (url, requestOptions) => network.fetch(url, requestOptions),
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    reportError: (error) => console.error(error),
    secureStore: new FakeSecureStore(createStringStore('secureStore')),
    fileStore: new FakeFileStore(createStringStore('fileStore')),
    backgroundScheduler: new FakeBackgroundScheduler(),
    contactPicker: new FakeContactPicker(controls),
    deviceUnlock: new FakeDeviceUnlock(controls),
    haptics: new FakeHaptics(),
    linking: new FakeLinking(),
    photoPicker: new FakePhotoPicker(controls),
    systemUi: new FakeSystemUi(),
    notifications: new FakeNotifications(controls),
    sharing: new FakeSharing(),
    location: new FakeLocationService(controls, options.clock),
    printer: new FakePrinter(),
    mailComposer: new FakeMailComposer(controls),
    documentPicker: new FakeDocumentPicker(),
    createSubscriptionService: (apiClient) => new FakeSubscriptionService(apiClient, controls, storeAccount),
  };
}
