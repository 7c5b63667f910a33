import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useCards } from '../../cards';

/** Renders nothing unless a card is frozen. */
export function FrozenCardNotice() {
  const { t } = useTranslation('home', { keyPrefix: 'frozenCards' });
  const navigation = useNavigation();
  const frozenCards =
    useCards().data?.filter(({ state }) => state === 'frozen') ?? [];
  const [firstCard] = frozenCards;
  if (firstCard === undefined) {
    return null;
  }
  const count = frozenCards.length;
  return (
    <Notice
      title={t(`titles.${count > 1 ? 'all' : firstCard.type}`)}
      message={t('message', { count })}
      action={{
        label: t('action', { count }),
        onPress: () =>
          navigation.navigate('Tabs', {
            screen: 'Card',
            params: { cardId: firstCard.id },
          }),
      }}
    />
  );
}
