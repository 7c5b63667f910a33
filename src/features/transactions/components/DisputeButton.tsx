import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { Button, ConfirmSheet } from '../../../components';
import { useDisclosure } from '../../../hooks';

interface DisputeButtonProps {
  transaction: Schemas['TransactionDetail'];
}

/** Opens the dispute form, or Help. For a held or disputed purchase it first says why. */
export function DisputeButton({ transaction }: DisputeButtonProps) {
  const { t } = useTranslation('disputes');
  const navigation = useNavigation();
  const explanationSheet = useDisclosure();
  const { purchase } = transaction;
  const cause = purchase?.dispute ? 'reported' : 'pending';

  function handlePress(): void {
    if (purchase?.canDispute) {
      navigation.navigate('CreateDispute', { transaction });
    } else if (purchase?.dispute || purchase?.holdReleaseAt) {
      explanationSheet.open();
    } else {
      navigation.navigate('Help');
    }
  }

  return (
    <>
      <Button variant="secondary" label={t('title')} onPress={handlePress} />
      <ConfirmSheet
        isVisible={explanationSheet.isOpen}
        title={t(`unavailable.${cause}.title`)}
        message={t(`unavailable.${cause}.message`)}
        confirmLabel={t('unavailable.action')}
        requiresConnection={false}
        onConfirm={() => navigation.navigate('Help')}
        onClose={explanationSheet.close}
      />
    </>
  );
}
