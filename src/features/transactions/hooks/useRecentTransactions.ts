import { useHomeSection } from '../../../api';

/** The newest rows of all wallets, which Home keeps current. */
export function useRecentTransactions() {
  return useHomeSection('recentTransactions');
}
