export { CreateRateTargetScreen } from './screens/CreateRateTargetScreen';
export { RateTargetsScreen } from './screens/RateTargetsScreen';
