import { useNavigation } from '@react-navigation/native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { IconBadge, ListRow } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatShortDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import type { Purchase } from '../types';

interface CashbackRowProps {
  cashback: Schemas['TransactionCashback'];
}

interface NoCashbackRowProps {
  reason: NonNullable<Purchase['noCashbackReason']>;
}

export function CashbackRow({ cashback }: CashbackRowProps) {
  const { t } = useTranslation('transactionDetail');
  const navigation = useNavigation();
  const isReversed = cashback.state === 'reversed';

  return (
    <ListRow
      title={t(isReversed ? 'cashback.reversedTitle' : 'cashback.title', {
        amount: formatMoney(cashback.amountAUD, HOME_CURRENCY),
      })}
      subtitle={t(`cashback.${cashback.state}`, {
        date: formatShortDate(cashback.payableOn),
      })}
      leading={
        <IconBadge
          icon={BadgePercent}
          color={isReversed ? 'text-muted' : 'success'}
        />
      }
      onPress={() => navigation.navigate('Cashback')}
    />
  );
}

export function NoCashbackRow({ reason }: NoCashbackRowProps) {
  const { t } = useTranslation('transactionDetail');
  const navigation = useNavigation();
  return (
    <ListRow
      title={t(
        reason === 'pending' ? 'noCashback.pendingTitle' : 'noCashback.title'
      )}
      subtitle={t(`noCashback.reasons.${reason}`, {
        defaultValue: t('noCashback.unknownReason'),
      })}
      leading={<IconBadge icon={BadgePercent} color="text-muted" />}
      onPress={() => navigation.navigate('Cashback')}
    />
  );
}
