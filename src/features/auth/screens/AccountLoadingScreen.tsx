import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { describeError } from '../../../api';
import {
  BrandHeader,
  Button,
  Screen,
  StatusMessage,
} from '../../../components';
import { useTheme } from '../../../theme';
import { SignOutButton } from '../../account';

interface AccountLoadingScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Shown after sign-in until the current user has loaded. */
export function AccountLoadingScreen({
  error,
  onRetry,
}: AccountLoadingScreenProps) {
  const { t } = useTranslation(['signIn', 'common']);
  const { colors, tw } = useTheme();
  const errorMessage = describeError(error);

  if (errorMessage === undefined) {
    return (
      <Screen header={<BrandHeader />}>
        <ActivityIndicator
          aria-label={t('common:loading')}
          size="large"
          color={colors.accent}
          style={tw`grow`}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <>
          <Button label={t('common:actions.retry')} onPress={onRetry} />
          <SignOutButton />
        </>
      }
    >
      <StatusMessage
        icon={CloudOff}
        color="warning"
        title={t('accountLoadFailed')}
        message={errorMessage}
      />
    </Screen>
  );
}
