export { MessageRows } from './components/MessageRows';
export { SupportContactRows } from './components/SupportContactRows';
export {
  useMessageLimits,
  usePrefetchSupportContact,
} from './hooks/useSupportContact';
export { HelpScreen } from './screens/HelpScreen';
export { NewMessageScreen } from './screens/NewMessageScreen';
export { PricingScreen } from './screens/PricingScreen';
export { SupportCaseScreen } from './screens/SupportCaseScreen';
export { SupportCasesScreen } from './screens/SupportCasesScreen';
export { SupportPhotoScreen } from './screens/SupportPhotoScreen';
