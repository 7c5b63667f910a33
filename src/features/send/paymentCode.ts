// A payment code is a deep link, such as curlew://pay/61491570006?amount=12.50&currency=EUR.
// A pattern reads it, because React Native's URL misparses custom schemes.
import type { StackRoutes } from '../../navigation/routes';
import { isWalletCurrency } from '../../utils/currencies';
import {
  DEEP_LINK_PREFIX,
  buildPublicUrl,
  getLinkPath,
} from '../../utils/deepLinks';
import { normalizeMobile } from '../../utils/mobileNumbers';
import { parseAmount } from '../../utils/parseAmount';

export type PaymentRequest = StackRoutes['SendByCode'];

const PAYMENT_PATH = /^pay\/(\d+)(?:\?amount=([\d.]+)&currency=([A-Z]{3}))?$/;

function buildPaymentPath({
  mobile,
  amount,
  currency,
}: PaymentRequest): string {
  const query = amount ? `?amount=${amount}&currency=${currency}` : '';
  return `pay/${mobile.replace('+', '')}${query}`;
}

/** The QR code's text. It is not an https link, which version 0.1.0 of the app cannot scan. */
export function buildPaymentCode(request: PaymentRequest): string {
  return DEEP_LINK_PREFIX + buildPaymentPath(request);
}

/** The link to share. Without the app, it opens a page that explains how to pay. */
export function buildPaymentLink(
  request: PaymentRequest,
  apiUrl: string
): string {
  return buildPublicUrl(apiUrl, buildPaymentPath(request));
}

/** Returns null unless every part of `path` is valid. */
export function parsePaymentPath(path: string): PaymentRequest | null {
  const [, digits = '', amount, currency] = PAYMENT_PATH.exec(path) ?? [];
  const mobile = normalizeMobile(`+${digits}`);
  if (mobile === null) {
    return null;
  }
  if (amount === undefined || currency === undefined) {
    return { mobile };
  }
  // Only the canonical notation is valid: "1.250" yen must not be read as 1,250.
  return isWalletCurrency(currency) &&
    parseAmount(amount, currency).amount === amount
    ? { mobile, amount, currency }
    : null;
}

/** Returns null if `text` is not a valid payment code or link. */
export function parsePaymentCode(
  text: string,
  apiUrl: string
): PaymentRequest | null {
  const path = getLinkPath(text, apiUrl);
  return path === null ? null : parsePaymentPath(path);
}
