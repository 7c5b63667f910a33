import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import type { TransactionDetail } from '../types';

interface DisputeButtonProps {
  transaction: TransactionDetail;
}

/** Opens the dispute form, else the case of the purchase's dispute, else Help. */
export function DisputeButton({ transaction }: DisputeButtonProps) {
  const { t } = useTranslation('disputes');
  const navigation = useNavigation();
  const { purchase } = transaction;
  const caseId = purchase?.canDispute ? undefined : purchase?.dispute?.caseId;

  function handlePress(): void {
    if (purchase?.canDispute) {
      navigation.navigate('CreateDispute', {
        transaction,
        maxAmount: purchase.reportableAmount,
      });
    } else if (caseId) {
      navigation.navigate('SupportCase', { caseId });
    } else {
      navigation.navigate('Help');
    }
  }

  return (
    <Button
      variant="secondary"
      label={t(caseId ? 'openMessages' : 'title')}
      onPress={handlePress}
    />
  );
}
