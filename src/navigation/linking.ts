import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { parsePaymentPath } from '../features/payment-codes';
import { DEEP_LINK_PREFIX } from '../utils/deepLinks';
import type { StackRoutes } from './routes';

type StackRoute = {
  [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];

const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const TRANSACTION_PATH = new RegExp(`^transactions/(${UUID_PATTERN})$`);
const SPLIT_PATH = new RegExp(`^splits/(${UUID_PATTERN})$`);

/** Anyone can write a link, so it opens nothing unless all its parameters are valid. */
export function parseLinkPath(path: string): StackRoute | null {
  const [, transactionId] = TRANSACTION_PATH.exec(path) ?? [];
  if (transactionId !== undefined) {
    return { name: 'TransactionDetail', params: { transactionId } };
  }
  const [, splitId] = SPLIT_PATH.exec(path) ?? [];
  if (splitId !== undefined) {
    return { name: 'SplitDetail', params: { splitId } };
  }
  const paymentRequest = parsePaymentPath(path);
  return paymentRequest && { name: 'SendByCode', params: paymentRequest };
}

let hasOpenedLaunchUrl = false;

/** The navigator mounts at every sign-in, and the link that launched the app opens only once. */
function consumeLaunchUrl(): Promise<string | null | undefined> | null {
  if (hasOpenedLaunchUrl) {
    return null;
  }
  hasOpenedLaunchUrl = true;
  return Linking.getInitialURL();
}

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [DEEP_LINK_PREFIX],
  // With this, a link opens above the current screen instead of resetting the stack.
  config: { initialRouteName: 'Tabs', screens: {} },
  getInitialURL: consumeLaunchUrl,
  getStateFromPath(path) {
    const route = parseLinkPath(path.replace(/^\//, ''));
    return route ? { routes: [{ name: 'Tabs' }, route] } : undefined;
  },
  // Links only lead into the app: route parameters are never written to a URL.
  getPathFromState: () => '/',
};
