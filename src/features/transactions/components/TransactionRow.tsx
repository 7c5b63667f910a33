import { useNavigation } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components';
import { useTheme } from '../../../theme';
import { getRowTitle } from '../transactionLabels';
import type { Transaction } from '../types';
import { TransactionBadge } from './TransactionBadge';
import { TransactionRowAmounts } from './TransactionRowAmounts';
import { TransactionRowSubtitle } from './TransactionRowSubtitle';

interface TransactionRowProps {
  transaction: Transaction;
  /** False below a heading that names the day. */
  showsDay?: boolean;
  /** Shows what the wallet paid above the merchant's price, for one wallet's history. */
  prefersWalletAmount?: boolean;
}

export function TransactionRow({
  transaction,
  showsDay = true,
  prefersWalletAmount,
}: TransactionRowProps) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { t } = useTranslation('transactions');
  const { id: transactionId, receiptCount } = transaction;

  return (
    <ListRow
      title={getRowTitle(transaction)}
      titleAccessory={
        receiptCount > 0 && (
          <View accessible role="img" aria-label={t('hasReceipt')}>
            <Paperclip size={14} color={colors['text-muted']} />
          </View>
        )
      }
      maxTitleLines={2}
      subtitle={
        <TransactionRowSubtitle transaction={transaction} showsDay={showsDay} />
      }
      leading={<TransactionBadge transaction={transaction} />}
      trailing={
        <TransactionRowAmounts
          transaction={transaction}
          prefersWalletAmount={prefersWalletAmount}
        />
      }
      onPress={() =>
        navigation.navigate('TransactionDetail', { transactionId })
      }
    />
  );
}
