export { SupportContactRows } from './components/SupportContactRows';
export { HelpScreen } from './screens/HelpScreen';
export { PricingScreen } from './screens/PricingScreen';
