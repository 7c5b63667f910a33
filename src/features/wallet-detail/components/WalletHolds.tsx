import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  IconBadge,
  ListRow,
  MoneyText,
  QueryContent,
  RowGroup,
  Section,
  SkeletonRows,
} from '../../../components';
import { formatShortDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { CATEGORY_BADGES } from '../../transactions';
import type { Wallet } from '../../wallets';
import { useHolds } from '../hooks/useHolds';

interface WalletHoldsProps {
  wallet: Wallet;
}

export function WalletHolds({ wallet }: WalletHoldsProps) {
  const { t } = useTranslation('walletDetail');
  const navigation = useNavigation();
  const holdsQuery = useHolds(wallet.id);

  return (
    <Section
      title={t('holds.title', {
        amount: formatMoney(wallet.heldAmount, wallet.currency),
      })}
    >
      <QueryContent query={holdsQuery} skeleton={<SkeletonRows rowCount={1} />}>
        {(holds) => (
          <RowGroup>
            {holds.map(({ transactionId, ...hold }) => (
              <ListRow
                key={transactionId}
                title={hold.merchantName}
                maxTitleLines={2}
                subtitle={t('holds.releaseDate', {
                  date: formatShortDate(hold.releaseAt),
                })}
                leading={
                  <IconBadge {...CATEGORY_BADGES[hold.merchantCategory]} />
                }
                trailing={
                  <MoneyText amount={hold.amount} currency={hold.currency} />
                }
                onPress={() =>
                  navigation.navigate('TransactionDetail', { transactionId })
                }
              />
            ))}
          </RowGroup>
        )}
      </QueryContent>
      <AppText variant="caption" color="text-muted">
        {t('holds.explanation')}
      </AppText>
    </Section>
  );
}
