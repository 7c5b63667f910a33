export { SupportContactRows } from './components/SupportContactRows';
export { usePrefetchSupportContact } from './hooks/useSupportContact';
export { HelpScreen } from './screens/HelpScreen';
export { PricingScreen } from './screens/PricingScreen';
