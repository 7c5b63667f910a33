import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useCard } from '../../cards';

interface DccNoticeProps {
  cardId: string;
}

/** Explains dynamic currency conversion (DCC), and offers the control that blocks it. */
export function DccNotice({ cardId }: DccNoticeProps) {
  const { t } = useTranslation('transactionDetail');
  const navigation = useNavigation();
  const card = useCard(cardId);
  const blockAction = {
    label: t('dcc.action'),
    onPress: () => navigation.navigate('CardControls', { cardId }),
  };

  return (
    <Notice
      color="warning"
      title={t('dcc.title')}
      message={t('dcc.message')}
      action={card && !card.controls.isDccBlocked ? blockAction : undefined}
    />
  );
}
