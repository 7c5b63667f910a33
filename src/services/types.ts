import type { Metrics } from 'react-native-safe-area-context';
import type { Schemas } from '../api/types';
import type { NativeViews } from './viewTypes';
import type { WalletProvisioner } from './walletTypes';

export type Unsubscribe = () => void;

export interface ServerConnection {
  /** The API's base address, ending in `/api/v1`. */
  apiUrl: string;
  /** Sent with each request, so that the server can require an update. */
  appVersion: string;
  fetch(request: Request, init?: RequestInit): Promise<Response>;
  openWebSocket(url: string): WebSocket;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** The keychain. On iOS its items outlive an uninstall. */
export type TokenStore = KeyValueStore;

/** Unencrypted app storage, for data that is not secret. */
export type CacheStore = KeyValueStore;

export interface NetworkMonitor {
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface LinkReceiver {
  /** Reports the link that launched the app, and each link opened later. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface DeviceIdentity {
  id: string;
  name: string;
}

export interface DeviceInfoReader {
  getIdentity(): Promise<DeviceIdentity>;
}

export type BiometryType = 'faceId' | 'touchId' | 'biometrics';

export type SignatureResult =
  | { status: 'signed'; signature: string }
  /** The prompt failed or was cancelled. */
  | { status: 'notVerified' }
  /** The key is permanently unusable, as after a face or fingerprint was enrolled. */
  | { status: 'keyInvalidated' };

export interface BiometricSigner {
  /** Increases when `createKey` gains a protection that earlier keys lack. */
  keyVersion: number;
  /** Resolves to null if the phone has no enrolled biometrics. */
  getBiometryType(): Promise<BiometryType | null>;
  /** Replaces the RSA key pair, and resolves to its base64 public key. */
  createKey(): Promise<string>;
  deleteKey(): Promise<void>;
  /** Shows the biometric prompt. A signature is in base64. */
  signPayload(payload: string, promptMessage: string): Promise<SignatureResult>;
}

export interface NotificationMessage {
  notification: Schemas['Notification'];
  /** Whether this login requested the change that `notification` reports. */
  isOwnChange?: boolean;
}

export interface PushMessage extends NotificationMessage {
  /** Whether the user tapped the message, as opposed to it arriving in the foreground. */
  isOpened: boolean;
}

export type PushPermission = 'undetermined' | 'granted' | 'denied';

/** The requests of the session that a PushService belongs to. */
export interface PushRequests {
  registerPushToken(token: string): Promise<void>;
  issuePollToken(): Promise<Schemas['PollToken']>;
}

/** iOS receives messages from APNs. Android polls the inbox and displays local notifications. */
export interface PushService {
  /** Never prompts. */
  getPermission(): Promise<PushPermission>;
  /** Prompts if the user has not yet decided, and resolves to whether alerts are allowed. */
  requestPermission(): Promise<boolean>;
  /** Resolves to the APNs device token or the poll token. Needs the permission. */
  getToken(): Promise<string>;
  /** Starts delivery of the signed-in user's messages through `token`. */
  register(token: string): Promise<void>;
  /** The first handler also receives the tapped message that launched the app. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  /** Records that the app has shown these notifications, so that no later poll displays them. */
  markSeen(notificationIds: string[]): Promise<void>;
}

export interface PushAdapter {
  /** Called once per session. */
  createPushService(requests: PushRequests): PushService;
  /** Removes delivered notifications, and stops delivery until the next `getToken`, even offline. */
  unregisterPush(): void;
}

export type PermissionName = 'camera' | 'contacts' | 'location';

export interface PermissionRequester {
  /** Prompts if the user has not yet decided, and resolves to whether access is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface Contact {
  id: string;
  name: string;
  phoneNumbers: string[];
}

export interface ContactReader {
  /** Needs the `contacts` permission. */
  listContacts(): Promise<Contact[]>;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Geolocator {
  /** Needs the `location` permission. Rejects if the phone has no position. */
  getCoarsePosition(): Promise<Coordinates>;
}

export interface PickedFile {
  uri: string;
  name: string;
  byteCount: number | null;
  /** The value that uploads this file when appended to a FormData. */
  formDataPart: Blob;
}

export type FilePickResult =
  { status: 'picked'; file: PickedFile } | { status: 'cancelled' };

export interface FilePicker {
  /** Needs the `camera` permission. */
  takePhoto(): Promise<FilePickResult>;
  pickPhoto(): Promise<FilePickResult>;
  pickDocument(): Promise<FilePickResult>;
}

/** Private files that survive a restart. A key is a valid file name. */
export interface FileStore {
  storeFile(key: string, file: PickedFile): Promise<void>;
  findFile(key: string): Promise<PickedFile | null>;
  deleteFile(key: string): Promise<void>;
}

export interface FileExporter {
  /** Opens the system's sheet for saving or sharing the file. */
  exportFile(file: {
    fileName: string;
    mimeType: string;
    content: Blob;
  }): Promise<void>;
}

/** Deletes in the background, and reports its own errors. */
export interface FileCleaner {
  /** Deletes the app's copies of `files`. Call it once they are uploaded. */
  deletePickedFiles(files: readonly PickedFile[]): void;
  /** Deletes every picked or exported file. */
  deleteAllFiles(): void;
}

export interface TextSharer {
  /** Opens the system's share sheet. It also resolves if the user cancels. */
  shareText(text: string): Promise<unknown>;
}

export interface ClipboardWriter {
  copyText(text: string): void;
  /** Marks `text` as sensitive and local to this phone, and clears it after `expirySeconds`. */
  copySecret(text: string, expirySeconds: number): void;
}

export interface CaptureBlocker {
  /** Blocks screenshots and recordings until every returned function has been called. */
  blockCapture(): Unsubscribe;
}

export type Haptic = 'keyPress' | 'success' | 'decline';

export interface HapticPlayer {
  playHaptic(haptic: Haptic): void;
}

/** `system` follows the phone's setting. */
export type Appearance = 'dark' | 'light' | 'system';

export interface AppearanceController {
  /** Sets the colour scheme of the system's own views, such as dialogs and pickers. */
  applyAppearance(appearance: Appearance): void;
}

export interface ErrorReport extends Omit<
  Schemas['ErrorReportRequest'],
  'appVersion' | 'platform'
> {
  operation:
    | 'blockCapture'
    | 'checkBiometricKey'
    | 'deleteFiles'
    | 'markSeen'
    | 'mutation'
    | 'persistQueries'
    | 'pickFile'
    | 'pollInbox'
    | 'query'
    | 'readDeviceCredentials'
    | 'refreshTokens'
    | 'registerPushToken'
    | 'render'
    | 'resolveAction'
    | 'restoreAppearance'
    | 'restoreDraft'
    | 'restoreSession'
    | 'sendQueuedSignOuts'
    | 'storeAction'
    | 'storeSignUpAttempt'
    | 'storeDraft'
    | 'submitForm'
    | 'uncaughtError'
    | 'unhandledRejection';
}

export interface ErrorReporter {
  /** Sends in the background, and drops a report that fails. Only `logError` calls this. */
  sendReport(report: ErrorReport): void;
  /** Resolves once no report is in flight. */
  flushReports(): Promise<unknown>;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface AppServices extends PushAdapter {
  server: ServerConnection;
  tokenStore: TokenStore;
  cacheStore: CacheStore;
  networkMonitor: NetworkMonitor;
  linkReceiver: LinkReceiver;
  deviceInfoReader: DeviceInfoReader;
  biometricSigner: BiometricSigner;
  permissionRequester: PermissionRequester;
  contactReader: ContactReader;
  geolocator: Geolocator;
  filePicker: FilePicker;
  fileStore: FileStore;
  fileExporter: FileExporter;
  fileCleaner: FileCleaner;
  textSharer: TextSharer;
  clipboardWriter: ClipboardWriter;
  captureBlocker: CaptureBlocker;
  hapticPlayer: HapticPlayer;
  appearanceController: AppearanceController;
  walletProvisioner: WalletProvisioner;
  errorReporter: ErrorReporter;
  views: NativeViews;
  initialSafeAreaMetrics: Metrics | null;
}
