import Big from 'big.js';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Screen, Section } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY, getCurrencyName } from '../../../utils/currencies';
import { AutoTopUpRow } from '../../load';
import { RateChartPanel } from '../../rates';
import { TransactionList, useTransactions } from '../../transactions';
import { NegativeBalanceNotice, useWallets } from '../../wallets';
import type { Wallet } from '../../wallets';
import { useHolds } from '../hooks/useHolds';
import { joinQueryStates } from '../joinQueryStates';
import { WalletBalancePanel } from './WalletBalancePanel';
import { WalletHolds } from './WalletHolds';

interface WalletOverviewProps {
  wallet: Wallet;
}

export function WalletOverview({ wallet }: WalletOverviewProps) {
  const { t } = useTranslation('walletDetail');
  const { tw } = useTheme();
  const transactionsQuery = useTransactions({ walletId: wallet.id });
  const walletsQuery = useWallets();
  const holdsQuery = useHolds();
  const hasHolds = Big(wallet.heldAmount).gt(0);
  const shownQueries = [
    walletsQuery,
    transactionsQuery,
    ...(hasHolds ? [holdsQuery] : []),
  ];

  return (
    <Screen
      title={getCurrencyName(wallet.currency)}
      query={joinQueryStates(...shownQueries)}
      isScrollable={false}
    >
      <TransactionList
        query={transactionsQuery}
        prefersWalletAmount
        header={
          <View style={tw`gap-3`}>
            <WalletBalancePanel wallet={wallet} />
            <NegativeBalanceNotice wallet={wallet} />
            {wallet.currency === HOME_CURRENCY && <AutoTopUpRow />}
            {hasHolds && <WalletHolds wallet={wallet} />}
            {wallet.currency !== HOME_CURRENCY && (
              <Section title={t('exchangeRate')}>
                <RateChartPanel
                  fromCurrency={HOME_CURRENCY}
                  toCurrency={wallet.currency}
                />
              </Section>
            )}
            <Section title={t('transactions')} />
          </View>
        }
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title={t('empty.title', { currency: wallet.currency })}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}
