import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useSignOut } from '../hooks/useSignOut';

/** For signed-in screens from which Profile cannot be reached. */
export function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Button
      label={t('actions.signOut')}
      variant="secondary"
      isLoading={signOut.isPending}
      onPress={signOut.mutate}
    />
  );
}
