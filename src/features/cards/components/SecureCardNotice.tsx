import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useCard } from '../hooks/useCards';

interface SecureCardNoticeProps {
  cardId: string;
}

/** Links to the card's freeze and replace actions. Renders nothing for a cancelled card. */
export function SecureCardNotice({ cardId }: SecureCardNoticeProps) {
  const { t } = useTranslation('paymentApprovals', { keyPrefix: 'secureCard' });
  const navigation = useNavigation();
  const card = useCard(cardId);
  if (card === undefined) {
    return null;
  }
  return (
    <Notice
      color="warning"
      title={t('title')}
      message={t('message')}
      action={{
        label: t('action'),
        onPress: () =>
          navigation.dispatch(StackActions.replace('SecureCard', { cardId })),
      }}
    />
  );
}
