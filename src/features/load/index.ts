export { ChallengedLoadNotices } from './components/ChallengedLoadNotices';
export { FundingCardsScreen } from './screens/FundingCardsScreen';
export { LoadReceiptScreen } from './screens/LoadReceiptScreen';
export { LoadScreen } from './screens/LoadScreen';
export { LoadStatusScreen } from './screens/LoadStatusScreen';
