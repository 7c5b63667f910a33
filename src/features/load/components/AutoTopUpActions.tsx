import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../../components';
import { useDisclosure } from '../../../hooks';
import { useDeleteLowBalanceRule } from '../hooks/useLowBalanceRule';
import type { LowBalanceRule } from '../hooks/useLowBalanceRule';

interface AutoTopUpActionsProps {
  rule: LowBalanceRule;
}

export function AutoTopUpActions({ rule }: AutoTopUpActionsProps) {
  const { t } = useTranslation('autoTopUp');
  const navigation = useNavigation();
  const confirmation = useDisclosure();
  const deletion = useDeleteLowBalanceRule();
  const { topUp } = rule;

  function getEditLabel(): string {
    if (topUp === null) {
      return t('setUp');
    }
    return t(topUp.pauseMessage === null ? 'change' : 'resume');
  }

  return (
    <>
      <Button
        label={getEditLabel()}
        requiresConnection
        onPress={() => navigation.navigate('EditAutoTopUp', { rule })}
      />
      {topUp !== null && (
        <Button
          label={t('turnOff.button')}
          variant="secondary"
          isLoading={deletion.isPending}
          requiresConnection
          onPress={confirmation.open}
        />
      )}
      <ConfirmSheet
        isVisible={confirmation.isOpen}
        title={t('turnOff.title')}
        message={t(
          topUp?.isPending ? 'turnOff.pendingMessage' : 'turnOff.message'
        )}
        confirmLabel={t('turnOff.confirm')}
        isDestructive
        onConfirm={() => deletion.mutate()}
        onClose={confirmation.close}
      />
    </>
  );
}
