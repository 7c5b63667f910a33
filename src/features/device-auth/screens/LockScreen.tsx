import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import {
  BrandHeader,
  Button,
  Screen,
  StatusMessage,
} from '../../../components';
import { useSignOut } from '../../account';
import { useBiometry } from '../hooks/useBiometry';

interface LockScreenProps {
  onUnlock: () => void;
}

export function LockScreen({ onUnlock }: LockScreenProps) {
  const { t } = useTranslation('appLock');
  const { isUnavailable, name, icon } = useBiometry();
  const signOut = useSignOut();

  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <>
          <Button
            label={t('unlock', { name })}
            icon={icon}
            isDisabled={signOut.isPending}
            onPress={onUnlock}
          />
          <Button
            label={t('usePassword')}
            variant="secondary"
            isLoading={signOut.isPending}
            requiresConnection
            onPress={signOut.mutate}
          />
        </>
      }
    >
      <StatusMessage
        icon={LockKeyhole}
        title={t('title')}
        message={t(isUnavailable ? 'unavailableMessage' : 'message')}
      />
    </Screen>
  );
}
