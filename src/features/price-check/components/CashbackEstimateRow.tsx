import type Big from 'big.js';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney, roundDownToMinorUnit } from '../../../utils/money';
import { formatList } from '../../../utils/text';
import { useCashbackSummary } from '../../cashback';
import { getCategoryName } from '../../transactions';

interface CashbackEstimateRowProps {
  priceAUD: Big;
}

export function CashbackEstimateRow({ priceAUD }: CashbackEstimateRowProps) {
  const { t } = useTranslation('priceCheck');
  const summary = useCashbackSummary().data;
  if (summary === undefined) {
    return null;
  }
  const cashback = roundDownToMinorUnit(
    priceAUD.times(summary.rate),
    HOME_CURRENCY
  );
  const categories = formatList(
    summary.eligibleCategories.map(getCategoryName)
  ).toLowerCase();
  return (
    <ListRow
      title={t('cashback.title', {
        amount: formatMoney(cashback, HOME_CURRENCY),
      })}
      subtitle={t('cashback.message', { categories })}
      leading={<IconBadge icon={BadgePercent} color="success" />}
    />
  );
}
