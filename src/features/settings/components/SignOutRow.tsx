import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ConfirmSheet, IconBadge, ListRow } from '../../../components';
import { useDisclosure } from '../../../hooks';
import { useTheme } from '../../../theme';
import { useSignOut } from '../../account';
import { useExpenseQueue } from '../../groups';

export function SignOutRow() {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  const signOut = useSignOut();
  const { queuedExpenses, queuedReceipts, discardAllExpenses } =
    useExpenseQueue();
  const confirmation = useDisclosure();
  const warnings = [
    queuedExpenses.length > 0 &&
      t('signOut.unsentExpenses', { count: queuedExpenses.length }),
    queuedReceipts.length > 0 &&
      t('signOut.unsentReceipts', { count: queuedReceipts.length }),
  ].filter(Boolean);

  async function handleConfirm(): Promise<void> {
    // A failed write is logged by its mutation, and must not prevent the sign-out.
    await discardAllExpenses().catch(() => {});
    signOut.mutate();
  }

  return (
    <>
      <ListRow
        title={t('signOut.title')}
        titleColor="danger"
        leading={<IconBadge icon={LogOut} color="danger" />}
        trailing={
          signOut.isPending && <ActivityIndicator color={colors.danger} />
        }
        isDisabled={signOut.isPending}
        onPress={confirmation.open}
      />
      <ConfirmSheet
        isVisible={confirmation.isOpen}
        title={t('signOut.confirmTitle')}
        message={warnings.join(' ') || t('signOut.confirmMessage')}
        confirmLabel={t('signOut.title')}
        isDestructive
        requiresConnection={false}
        onConfirm={handleConfirm}
        onClose={confirmation.close}
      />
    </>
  );
}
