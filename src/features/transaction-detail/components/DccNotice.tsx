import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useCards } from '../../cards';

interface DccNoticeProps {
  cardId: string | null;
}

/** Explains dynamic currency conversion (DCC), and offers the control that blocks it. */
export function DccNotice({ cardId }: DccNoticeProps) {
  const { t } = useTranslation('transactionDetail');
  const navigation = useNavigation();
  const unprotectedCard = useCards().data?.find(
    ({ id, controls }) => id === cardId && !controls.isDccBlocked
  );

  return (
    <Notice
      color="warning"
      title={t('dcc.title')}
      message={t('dcc.message')}
      action={
        unprotectedCard && {
          label: t('dcc.action'),
          onPress: () =>
            navigation.navigate('CardControls', { cardId: unprotectedCard.id }),
        }
      }
    />
  );
}
