import { useNavigation } from '@react-navigation/native';
import { findCardByType } from '../cardSelectors';
import { useCards } from '../hooks/useCards';
import { AddToWallet } from './AddToWallet';
import { CardRow } from './CardRow';

/** A panel that opens the Card tab, and the wallet's button. Empty until the cards have loaded. */
export function VirtualCardRow() {
  const navigation = useNavigation();
  const card = findCardByType(useCards().data, 'virtual');
  if (card === undefined) {
    return null;
  }
  return (
    <>
      <CardRow
        card={card}
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'Card',
            params: { cardId: card.id },
          })
        }
      />
      <AddToWallet card={card} />
    </>
  );
}
