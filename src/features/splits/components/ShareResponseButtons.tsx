import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../../components';
import { useDisclosure } from '../../../hooks';
import { formatMoney } from '../../../utils/money';
import { useShareMutation } from '../hooks/useSplitMutations';
import type { Share, Split } from '../types';

interface ShareResponseButtonsProps {
  split: Split;
  share: Share;
}

export function ShareResponseButtons({
  split,
  share,
}: ShareResponseButtonsProps) {
  const { t } = useTranslation('splits');
  const navigation = useNavigation();
  const confirmation = useDisclosure();
  const declineShare = useShareMutation('decline');

  return (
    <>
      <Button
        label={t('pay.button', {
          amount: formatMoney(share.amount, split.currency),
        })}
        isDisabled={declineShare.isPending}
        requiresConnection
        onPress={() => navigation.navigate('PayShare', { split, share })}
      />
      <Button
        label={t('decline.button')}
        variant="secondary"
        isLoading={declineShare.isPending}
        requiresConnection
        onPress={confirmation.open}
      />
      <ConfirmSheet
        isVisible={confirmation.isOpen}
        title={t('decline.title')}
        message={t('decline.message', { name: split.ownerName })}
        confirmLabel={t('decline.confirm')}
        cancelLabel={t('decline.keep')}
        isDestructive
        onConfirm={() => declineShare.mutate(share.id)}
        onClose={confirmation.close}
      />
    </>
  );
}
