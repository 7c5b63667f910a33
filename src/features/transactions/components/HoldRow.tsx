import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, IconBadge, ListRow, MoneyText } from '../../../components';
import { formatShortDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { CATEGORY_BADGES } from '../categories';
import type { PurchaseHold } from '../holds';

export function HoldRow({ hold, otherWalletHold }: PurchaseHold) {
  const { t } = useTranslation('transactions');
  const navigation = useNavigation();
  const { transactionId } = hold;

  return (
    <ListRow
      title={hold.merchantDisplayName}
      maxTitleLines={2}
      subtitle={t('holdReleaseDate', { date: formatShortDate(hold.releaseAt) })}
      leading={<IconBadge {...CATEGORY_BADGES[hold.merchantCategory]} />}
      trailing={
        <>
          <MoneyText amount={hold.amount} currency={hold.currency} />
          {otherWalletHold && (
            <AppText variant="caption" color="text-muted">
              {t('otherWalletHold', {
                amount: formatMoney(
                  otherWalletHold.amount,
                  otherWalletHold.currency
                ),
              })}
            </AppText>
          )}
        </>
      }
      onPress={() =>
        navigation.navigate('TransactionDetail', { transactionId })
      }
    />
  );
}
