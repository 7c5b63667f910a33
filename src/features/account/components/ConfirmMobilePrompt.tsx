import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup } from '../../../components';
import { useCurrentUser } from '../hooks/useCurrentUser';

/** Renders nothing once the user's number is confirmed. */
export function ConfirmMobilePrompt() {
  const { t } = useTranslation('personalDetails');
  const navigation = useNavigation();
  const { isMobileConfirmed } = useCurrentUser();
  if (isMobileConfirmed) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        title={t('mobileConfirmation.title')}
        subtitle={t('mobileConfirmation.prompt')}
        leading={<IconBadge icon={MessageSquareText} color="warning" />}
        onPress={() => navigation.navigate('ConfirmMobile')}
      />
    </RowGroup>
  );
}
