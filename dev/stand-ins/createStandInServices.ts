import type { AppServices, DeviceIdentity } from '../../src/services';
import { CountryPickerStandIn } from './CountryPickerStandIn';
import { CodeScannerStandIn } from './CodeScannerStandIn';
import { DatePickerStandIn } from './DatePickerStandIn';
import { GradientStandIn } from './GradientStandIn';
import { createMemoryFileStore } from './memoryFileStore';
import { createMemoryStore } from './memoryStore';
import { createScriptedPush } from './scriptedPushService';
import { createScriptedWalletProvisioner } from './scriptedWalletProvisioner';
import { WalletBadgeStandIn } from './WalletBadgeStandIn';
import { WebPageStandIn } from './WebPageStandIn';

// Fictional people, with numbers from the range reserved for fiction.
const SAMPLE_CONTACTS = [
  { id: '1', name: 'Jack O’Brien', phoneNumbers: ['0491 570 156'] },
  {
    id: '2',
    name: 'Priya Sharma',
    phoneNumbers: ['+61 491 570 157', '(04) 9157-0157'],
  },
  { id: '3', name: 'Nguyễn Thị Mai', phoneNumbers: ['0491570158'] },
];
// The city with the most offers in the dev seed.
const SYDNEY = { latitude: -33.8688, longitude: 151.2093 };

/** Device capabilities that need neither a phone nor a browser. */
export function createStandInServices(
  device: DeviceIdentity
): Omit<AppServices, 'server'> {
  return {
    tokenStore: createMemoryStore(),
    cacheStore: createMemoryStore(),
    networkMonitor: { subscribe: () => () => {} },
    linkReceiver: { subscribe: () => () => {} },
    deviceInfoReader: {
      getIdentity: async () => device,
    },
    biometricSigner: {
      keyVersion: 1,
      getBiometryType: async () => null,
      createKey: () =>
        Promise.reject(new Error('The stand-in has no biometric sensor.')),
      deleteKey: async () => {},
      signPayload: async () => ({ status: 'notVerified' }),
    },
    createPushService: createScriptedPush().createPushService,
    unregisterPush: () => {},
    permissionRequester: {
      requestPermission: async () => true,
      openSettings: async () => {},
    },
    contactReader: { listContacts: async () => SAMPLE_CONTACTS },
    geolocator: { getCoarsePosition: async () => SYDNEY },
    filePicker: {
      takePhoto: async () => ({ status: 'cancelled' }),
      pickPhoto: async () => ({ status: 'cancelled' }),
      pickDocument: async () => ({ status: 'cancelled' }),
    },
    fileStore: createMemoryFileStore(),
    fileExporter: { exportFile: async () => {} },
    fileCleaner: { deletePickedFiles: () => {}, deleteAllFiles: () => {} },
    textSharer: { shareText: async () => {} },
    clipboardWriter: { copyText: () => {}, copySecret: () => {} },
    captureBlocker: { blockCapture: () => () => {} },
    hapticPlayer: { playHaptic: () => {} },
    appearanceController: { applyAppearance: () => {} },
    walletProvisioner: createScriptedWalletProvisioner(),
    errorReporter: { sendReport: () => {}, flushReports: async () => {} },
    views: {
      CodeScanner: CodeScannerStandIn,
      CountryPicker: CountryPickerStandIn,
      DatePicker: DatePickerStandIn,
      Gradient: GradientStandIn,
      WalletBadge: WalletBadgeStandIn,
      WebPage: WebPageStandIn,
    },
    initialSafeAreaMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 0, right: 0, bottom: 0, left: 0 },
    },
  };
}
