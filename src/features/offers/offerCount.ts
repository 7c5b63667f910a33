import { i18n } from '../../i18n';
import { groupThousands } from '../../utils/money';

/** Names no number while `count` is unknown or zero. */
export function describeOfferCount(count: number | undefined): string {
  return count
    ? i18n.t('offers:count.exact', {
        count,
        countText: groupThousands(String(count)),
      })
    : i18n.t('offers:count.unknown');
}
