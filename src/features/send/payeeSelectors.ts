import type { Schemas } from '../../api';
import { i18n } from '../../i18n';
import { formatBsb } from '../../utils/bankAccounts';
import { formatMobile } from '../../utils/mobileNumbers';

export type Payee = Schemas['Payee'];

/** A payee can be in both lists. */
export interface PayeeLists {
  saved: Payee[];
  recent: Payee[];
}

export function listUnsavedPayees({ recent }: PayeeLists): Payee[] {
  return recent.filter((payee) => !payee.isSaved);
}

export function describePayeeAccount(payee: Payee): string {
  const { bsb, accountNumber, mobile } = payee;
  if (payee.isClosed) {
    return i18n.t('payees:closed');
  }
  if (bsb !== null && accountNumber !== null) {
    return i18n.t('payees:bankDetails', { bsb: formatBsb(bsb), accountNumber });
  }
  // `mobile` is null once the account no longer has the number.
  return mobile === null ? i18n.t('payees:appUser') : formatMobile(mobile);
}
