import { useNavigation } from '@react-navigation/native';
import { findCardByType } from '../cardSelectors';
import { useCards } from '../hooks/useCards';
import { CardRow } from './CardRow';

/** Opens the Card tab. It draws its own panel, and nothing until the cards have loaded. */
export function VirtualCardRow() {
  const navigation = useNavigation();
  const card = findCardByType(useCards().data, 'virtual');
  if (card === undefined) {
    return null;
  }
  return (
    <CardRow
      card={card}
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'Card',
          params: { cardId: card.id },
        })
      }
    />
  );
}
