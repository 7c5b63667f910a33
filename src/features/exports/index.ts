export { ExpenseExportScreen } from './screens/ExpenseExportScreen';
export { StatementsScreen } from './screens/StatementsScreen';
