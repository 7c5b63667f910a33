export { ConfirmMobilePrompt } from './components/ConfirmMobilePrompt';
export { ChangeAddressScreen } from './screens/ChangeAddressScreen';
export { ChangeEmailScreen } from './screens/ChangeEmailScreen';
export { ChangeMobileScreen } from './screens/ChangeMobileScreen';
export { ConfirmMobileScreen } from './screens/ConfirmMobileScreen';
export { ContactCodeScreen } from './screens/ContactCodeScreen';
export { PersonalDetailsScreen } from './screens/PersonalDetailsScreen';
