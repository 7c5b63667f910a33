import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useCurrentUser } from '../hooks/useCurrentUser';

/** Renders nothing unless an operator has suspended the account. */
export function SuspensionNotice() {
  const { t } = useTranslation('suspension');
  const navigation = useNavigation();
  const { isSuspended } = useCurrentUser();
  if (!isSuspended) {
    return null;
  }
  return (
    <Notice
      color="warning"
      title={t('title')}
      message={t('message')}
      action={{
        label: t('action'),
        onPress: () => navigation.navigate('NewMessage', { topic: 'account' }),
      }}
    />
  );
}
