import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that closes the stacked screens and selects `cardId`, or the first card. */
export function useReturnToCardTab(): (cardId?: string) => void {
  const navigation = useNavigation();
  return (cardId) =>
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Card', params: { cardId } })
    );
}
