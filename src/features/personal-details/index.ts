export { ConfirmMobilePrompt } from './components/ConfirmMobilePrompt';
export { ChangeAddressScreen } from './screens/ChangeAddressScreen';
export { ChangeContactScreen } from './screens/ChangeContactScreen';
export { ConfirmMobileScreen } from './screens/ConfirmMobileScreen';
export { ContactCodeScreen } from './screens/ContactCodeScreen';
export { PersonalDetailsScreen } from './screens/PersonalDetailsScreen';
