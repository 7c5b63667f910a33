import AsyncStorage from '@react-native-async-storage/async-storage';
import { Share } from 'react-native';
import Config from 'react-native-config';
import { getModel, getUniqueId, getVersion } from 'react-native-device-info';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { AppServices, ServerConnection } from '../types';
import { appearanceController } from './appearanceController';
import { biometricSigner } from './biometricSigner';
import { createCaptureBlocker } from './captureBlocker';
import { clipboardWriter } from './clipboardWriter';
import { CodeScanner } from './CodeScanner';
import { contactReader } from './contactReader';
import { CountryPicker } from './CountryPicker';
import { DatePicker } from './DatePicker';
import { createErrorReporter } from './errorReporter';
import { createFileCleaner } from './fileCleaner';
import { createFileExporter } from './fileExporter';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { createGeolocator } from './geolocator';
import { Gradient } from './Gradient';
import { hapticPlayer } from './hapticPlayer';
import { linkReceiver } from './linkReceiver';
import { createNetworkMonitor } from './networkMonitor';
import { permissionRequester } from './permissionRequester';
import { createPushAdapter } from './pushService';
import { tokenStore } from './tokenStore';
import { WalletBadge } from './WalletBadge';
import { createWalletProvisioner } from './walletProvisioner';
import { WebPage } from './WebPage';

export function createNativeServices(): AppServices {
  const apiUrl = Config.API_URL;
  if (!apiUrl) {
    throw new Error(
      'API_URL is missing from the env file of this build. See .env.example.'
    );
  }

  const server: ServerConnection = {
    apiUrl,
    appVersion: getVersion(),
    fetch,
    openWebSocket: (url) => new WebSocket(url),
  };
  const errorReporter = createErrorReporter(server);

  return {
    server,
    tokenStore,
    // The default store is the one that the library excludes from iCloud backups.
    cacheStore: AsyncStorage,
    networkMonitor: createNetworkMonitor(),
    linkReceiver,
    deviceInfoReader: {
      getIdentity: async () => ({ id: await getUniqueId(), name: getModel() }),
    },
    biometricSigner,
    ...createPushAdapter({ errorReporter, server }),
    permissionRequester,
    contactReader,
    geolocator: createGeolocator(),
    filePicker,
    fileStore,
    fileExporter: createFileExporter(errorReporter),
    fileCleaner: createFileCleaner(errorReporter),
    textSharer: { shareText: (message) => Share.share({ message }) },
    clipboardWriter,
    captureBlocker: createCaptureBlocker(errorReporter),
    hapticPlayer,
    appearanceController,
    walletProvisioner: createWalletProvisioner(
      Config.HAS_APPLE_PAY_ENTITLEMENT === 'true'
    ),
    errorReporter,
    views: {
      CodeScanner,
      CountryPicker,
      DatePicker,
      Gradient,
      WalletBadge,
      WebPage,
    },
    initialSafeAreaMetrics: initialWindowMetrics,
  };
}
