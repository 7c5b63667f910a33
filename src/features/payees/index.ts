export { PayeeAvatar } from './components/PayeeAvatar';
export { PayeeRow } from './components/PayeeRow';
export { useAddPayee } from './hooks/useAddPayee';
export { usePayees } from './hooks/usePayees';
export { listUnsavedPayees } from './payeeSelectors';
export type { Payee } from './payeeSelectors';
export { AddPayeeScreen } from './screens/AddPayeeScreen';
export { PayeesScreen } from './screens/PayeesScreen';
