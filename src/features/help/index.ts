export { SupportContactRows } from './components/SupportContactRows';
export { usePricing } from './hooks/usePricing';
export { HelpScreen } from './screens/HelpScreen';
export { PricingScreen } from './screens/PricingScreen';
