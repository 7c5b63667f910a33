export { StatementsScreen } from './screens/StatementsScreen';
