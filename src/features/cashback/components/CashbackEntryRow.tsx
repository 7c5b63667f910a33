import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { IconBadge, ListRow, MoneyText } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatShortDate } from '../../../utils/dates';
import { CATEGORY_BADGES } from '../../transactions';

const AMOUNT_COLORS = {
  pending: 'text',
  paid: 'success',
  reversed: 'text-muted',
} as const;

interface CashbackEntryRowProps {
  entry: Schemas['CashbackEntry'];
}

export function CashbackEntryRow({ entry }: CashbackEntryRowProps) {
  const { t } = useTranslation('cashback');
  const navigation = useNavigation();
  const { state, txnId: transactionId } = entry;

  return (
    <ListRow
      title={entry.merchantDisplayName}
      maxTitleLines={2}
      subtitle={t(`states.${state}`, {
        date: formatShortDate(entry.paidAt ?? entry.payableOn),
      })}
      leading={<IconBadge {...CATEGORY_BADGES[entry.merchantCategory]} />}
      trailing={
        <MoneyText
          amount={entry.amountAUD}
          currency={HOME_CURRENCY}
          color={AMOUNT_COLORS[state]}
          isSigned
        />
      }
      onPress={() =>
        navigation.navigate('TransactionDetail', { transactionId })
      }
    />
  );
}
