import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup } from '../../../components';
import { usePushTransactionDetail } from '../hooks/usePushTransactionDetail';
import type { TransactionDetail } from '../types';

interface LinkRowProps {
  name: 'expense' | 'purchase' | 'split';
  icon: LucideIcon;
  onPress: () => void;
}

interface RelatedLinkProps {
  transaction: TransactionDetail;
}

function LinkRow({ name, icon, onPress }: LinkRowProps) {
  const { t } = useTranslation('transactionDetail');
  return (
    <RowGroup>
      <ListRow
        title={t(`links.${name}`)}
        subtitle={t(`links.${name}Hint`)}
        leading={<IconBadge icon={icon} />}
        onPress={onPress}
      />
    </RowGroup>
  );
}

/** Opens the transaction's expense, split or original purchase. */
export function RelatedLink({ transaction }: RelatedLinkProps) {
  const navigation = useNavigation();
  const pushTransactionDetail = usePushTransactionDetail();
  const { expenseId, purchaseTransactionId, splitId } = transaction;

  if (expenseId !== null) {
    return (
      <LinkRow
        name="expense"
        icon={Users}
        onPress={() => navigation.navigate('ExpenseDetail', { expenseId })}
      />
    );
  }
  if (splitId !== null) {
    return (
      <LinkRow
        name="split"
        icon={Users}
        onPress={() => navigation.navigate('SplitDetail', { splitId })}
      />
    );
  }
  if (purchaseTransactionId !== null) {
    return (
      <LinkRow
        name="purchase"
        icon={CreditCard}
        onPress={() => pushTransactionDetail(purchaseTransactionId)}
      />
    );
  }
  return null;
}
