export { FundingCardsScreen } from './screens/FundingCardsScreen';
export { LoadReceiptScreen } from './screens/LoadReceiptScreen';
export { LoadScreen } from './screens/LoadScreen';
