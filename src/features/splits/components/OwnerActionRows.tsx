import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import Ban from 'lucide-react-native/icons/ban';
import CreditCard from 'lucide-react-native/icons/credit-card';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import {
  ConfirmSheet,
  IconBadge,
  ListRow,
  RowGroup,
} from '../../../components';
import { useDisclosure } from '../../../hooks';
import { useCancelSplit } from '../hooks/useSplitMutations';
import type { Split } from '../types';

interface OwnerActionRowsProps {
  split: Split;
}

export function OwnerActionRows({ split }: OwnerActionRowsProps) {
  const { t } = useTranslation('splits');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const confirmation = useDisclosure();
  const cancelSplit = useCancelSplit();
  const transactionId = split.sourceTransactionId;
  const isOpen = split.state === 'open';

  return (
    <RowGroup>
      {Big(split.total).gt(0) && (
        <ListRow
          title={t('add.title')}
          leading={<IconBadge icon={UserPlus} />}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('AddParticipant', { split })}
        />
      )}
      {transactionId !== null && (
        <ListRow
          title={t('detail.viewPurchase')}
          leading={<IconBadge icon={CreditCard} />}
          onPress={() =>
            navigation.navigate('TransactionDetail', { transactionId })
          }
        />
      )}
      {isOpen && (
        <ListRow
          title={t('cancelSplit.button')}
          titleColor="danger"
          leading={<IconBadge icon={Ban} color="danger" />}
          trailing={null}
          isDisabled={isOffline || cancelSplit.isPending}
          onPress={confirmation.open}
        />
      )}
      <ConfirmSheet
        isVisible={confirmation.isOpen}
        title={t('cancelSplit.title')}
        message={t('cancelSplit.message')}
        confirmLabel={t('cancelSplit.confirm')}
        cancelLabel={t('cancelSplit.keep')}
        isDestructive
        onConfirm={() => cancelSplit.mutate(split.id)}
        onClose={confirmation.close}
      />
    </RowGroup>
  );
}
