import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { IconBadge, ListRow, MoneyText } from '../../../components';
import { formatShortDate } from '../../../utils/dates';
import { CATEGORY_BADGES } from '../categories';

interface HoldRowProps {
  hold: Schemas['Hold'];
}

export function HoldRow({ hold }: HoldRowProps) {
  const { t } = useTranslation('transactions');
  const navigation = useNavigation();
  const { transactionId } = hold;

  return (
    <ListRow
      title={hold.merchantName}
      maxTitleLines={2}
      subtitle={t('holdReleaseDate', { date: formatShortDate(hold.releaseAt) })}
      leading={<IconBadge {...CATEGORY_BADGES[hold.merchantCategory]} />}
      trailing={<MoneyText amount={hold.amount} currency={hold.currency} />}
      onPress={() =>
        navigation.navigate('TransactionDetail', { transactionId })
      }
    />
  );
}
