import { useHomeSection } from '../../../api';

export function useWallets() {
  return useHomeSection('wallets');
}

export function useTotalBalance() {
  return useHomeSection('totalBalance');
}
