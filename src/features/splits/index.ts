export { OpenShareRequests } from './components/OpenShareRequests';
export { SplitDataLoader } from './components/SplitDataLoader';
export { CreateSplitScreen } from './screens/CreateSplitScreen';
export { PayShareScreen } from './screens/PayShareScreen';
export { ShareReceiptScreen } from './screens/ShareReceiptScreen';
export { SplitDetailScreen } from './screens/SplitDetailScreen';
export { SplitsScreen } from './screens/SplitsScreen';
