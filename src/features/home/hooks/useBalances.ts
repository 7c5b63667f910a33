import { useQueryClient } from '@tanstack/react-query';
import type { Schemas } from '../../../api';
import { useTotalBalance, useWallets } from '../../wallets';
import type { Wallet } from '../../wallets';

export interface BalancesQuery {
  data: (Schemas['TotalBalance'] & { wallets: Wallet[] }) | undefined;
  error: unknown;
  dataUpdatedAt: number;
  isFetching: boolean;
  isRefetchError: boolean;
  refetch: () => void;
}

/** Joins the total and the wallets, so that Home has one skeleton, one error and one Retry. */
export function useBalances(): BalancesQuery {
  const queryClient = useQueryClient();
  const totalQuery = useTotalBalance();
  const walletsQuery = useWallets();
  const total = totalQuery.data;
  const wallets = walletsQuery.data;

  return {
    data: total && wallets && { ...total, wallets },
    error: totalQuery.error ?? walletsQuery.error,
    dataUpdatedAt: Math.min(
      totalQuery.dataUpdatedAt,
      walletsQuery.dataUpdatedAt
    ),
    isFetching: totalQuery.isFetching || walletsQuery.isFetching,
    isRefetchError: totalQuery.isRefetchError || walletsQuery.isRefetchError,
    // Refetches every query, because Home's other queries usually fail for the same reason.
    refetch: () => queryClient.invalidateQueries(),
  };
}
