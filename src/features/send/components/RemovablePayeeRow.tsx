import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../api';
import { ConfirmSheet, IconButton } from '../../../components';
import { useDisclosure } from '../../../hooks';
import { useTheme } from '../../../theme';
import { useRemovePayee } from '../hooks/usePayees';
import type { Payee } from '../payeeSelectors';
import { PayeeRow } from './PayeeRow';

interface RemovablePayeeRowProps {
  payee: Payee;
}

export function RemovablePayeeRow({ payee }: RemovablePayeeRowProps) {
  const { t } = useTranslation(['payees', 'common']);
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const confirmation = useDisclosure();
  const removePayee = useRemovePayee();

  return (
    <>
      <PayeeRow
        payee={payee}
        trailing={
          <View style={tw`-mr-3`}>
            <IconButton
              variant="plain"
              icon={Trash}
              label={t('remove.button', { name: payee.name })}
              isDisabled={isOffline || removePayee.isPending}
              onPress={confirmation.open}
            />
          </View>
        }
      />
      <ConfirmSheet
        isVisible={confirmation.isOpen}
        title={t('remove.title', { name: payee.name })}
        message={t('remove.message')}
        confirmLabel={t('common:actions.remove')}
        isDestructive
        onConfirm={() => removePayee.mutate(payee.id)}
        onClose={confirmation.close}
      />
    </>
  );
}
