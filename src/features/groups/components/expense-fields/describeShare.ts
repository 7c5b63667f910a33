import { i18n } from '../../../../i18n';
import { formatMoney } from '../../../../utils/money';
import { estimateShareAmount, parseShare } from '../../expenseDraft';
import type { DraftShare, ExpenseDraft } from '../../expenseDraft';

/** Returns the amount that the weight of `share` comes to, or "Not in". */
export function describeShare(share: DraftShare, draft: ExpenseDraft): string {
  const weight = parseShare(share.text, draft);
  return weight?.gt(0)
    ? formatMoney(estimateShareAmount(weight, draft), draft.currency.code)
    : i18n.t('expenses:shares.excluded');
}
