import { version } from '../../package.json';
import type {
  AppServices,
  KeyValueStore,
  LinkReceiver,
  NetworkMonitor,
} from '../../src/services';
import { createStandInServices } from '../stand-ins/createStandInServices';
import { createScriptedPush } from '../stand-ins/scriptedPushService';
import { BrowserWebPage } from './BrowserWebPage';
import { browserBiometricSigner } from './browserBiometricSigner';
import { browserFileExporter, browserFilePicker } from './browserFiles';
import { createBrowserWalletProvisioner } from './browserWallet';

function createLocalStorageStore(prefix: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

/** Opening the preview at /splits/ID stands in for that https link. */
const browserLinkReceiver: LinkReceiver = {
  subscribe(listener) {
    listener(window.location.href);
    window.history.replaceState(null, '', '/');
    return () => {};
  },
};

function getBrowserDeviceId(): string {
  const deviceId = localStorage.getItem('deviceId') ?? crypto.randomUUID();
  localStorage.setItem('deviceId', deviceId);
  return deviceId;
}

/** Set `localStorage.deniedPermissions` to names such as "camera,contacts" to deny them. */
function isPermissionGranted(name: string): boolean {
  return !localStorage.getItem('deniedPermissions')?.includes(name);
}

export function createBrowserServices(): AppServices {
  const push = createScriptedPush({
    initialPermission: isPermissionGranted('notifications')
      ? 'undetermined'
      : 'denied',
  });
  // For the browser's console: `emitPushMessage('sharePaid')`.
  Object.assign(window, { emitPushMessage: push.emitMessage });

  const standIns = createStandInServices({
    id: getBrowserDeviceId(),
    name: 'Browser preview',
  });

  return {
    ...standIns,
    views: { ...standIns.views, WebPage: BrowserWebPage },
    server: {
      apiUrl: `${window.location.origin}/api/v1`,
      appVersion: version,
      fetch: (request, init) => window.fetch(request, init),
      openWebSocket: (url) => new WebSocket(url),
    },
    tokenStore: createLocalStorageStore('keychain:'),
    cacheStore: createLocalStorageStore('cache:'),
    networkMonitor: browserNetworkMonitor,
    linkReceiver: browserLinkReceiver,
    permissionRequester: {
      requestPermission: async (name) => isPermissionGranted(name),
      openSettings: async () => localStorage.removeItem('deniedPermissions'),
    },
    contactReader: {
      // Set `localStorage.contacts` to a JSON array to replace the sample contacts.
      listContacts: async () =>
        JSON.parse(localStorage.getItem('contacts') ?? 'null') ??
        standIns.contactReader.listContacts(),
    },
    createPushService: push.createPushService,
    unregisterPush: push.unregisterPush,
    biometricSigner: browserBiometricSigner,
    filePicker: browserFilePicker,
    fileExporter: browserFileExporter,
    textSharer: { shareText: (text) => navigator.clipboard.writeText(text) },
    clipboardWriter: {
      copyText: (text) => navigator.clipboard.writeText(text),
      copySecret: (text) => navigator.clipboard.writeText(text),
    },
    walletProvisioner: createBrowserWalletProvisioner(),
    errorReporter: {
      ...standIns.errorReporter,
      sendReport: (report) => console.warn('Error report:', report),
    },
  };
}
