export { describeFundingCard } from './cardLabels';
export { FundingCardPicker } from './components/FundingCardPicker';
export { PaymentSheet } from './components/PaymentSheet';
export { useFundingCards } from './hooks/useFundingCards';
export { FundingCardsScreen } from './screens/FundingCardsScreen';
