import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { getParticipantLabel } from '../shareLabels';
import type { Share, Split } from '../types';

interface RepayButtonProps {
  split: Split;
  share: Share;
}

export function RepayButton({ split, share }: RepayButtonProps) {
  const { t } = useTranslation('splits');
  const navigation = useNavigation();
  return (
    <Button
      label={t('repay.button', {
        name: getParticipantLabel(share),
        amount: formatMoney(share.repaymentDue, split.currency),
      })}
      requiresConnection
      onPress={() => navigation.navigate('RepayShare', { split, share })}
    />
  );
}
