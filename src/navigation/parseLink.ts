import { parsePaymentPath } from '../features/send';
import { getLinkPath } from '../utils/deepLinks';
import type { StackRoute } from './routes';

const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const TRANSACTION_PATH = new RegExp(`^transactions/(${UUID_PATTERN})$`);
const SPLIT_PATH = new RegExp(`^splits/(${UUID_PATTERN})$`);
const GROUP_PATH = new RegExp(`^groups/(${UUID_PATTERN})$`);

/** Returns null unless every parameter of `url` is valid, because links are untrusted input. */
export function parseLink(url: string, apiUrl: string): StackRoute | null {
  const path = getLinkPath(url, apiUrl);
  if (path === null) {
    return null;
  }
  const [, transactionId] = TRANSACTION_PATH.exec(path) ?? [];
  if (transactionId !== undefined) {
    return { name: 'TransactionDetail', params: { transactionId } };
  }
  const [, splitId] = SPLIT_PATH.exec(path) ?? [];
  if (splitId !== undefined) {
    return { name: 'SplitDetail', params: { splitId } };
  }
  const [, groupId] = GROUP_PATH.exec(path) ?? [];
  if (groupId !== undefined) {
    return { name: 'Group', params: { groupId } };
  }
  const paymentRequest = parsePaymentPath(path);
  return paymentRequest && { name: 'SendByCode', params: paymentRequest };
}
