import { useQueryClient } from '@tanstack/react-query';
import { isHomeSection } from '../../../api';
import type { Schemas } from '../../../api';
import type { RefreshableQuery } from '../../../components';
import { useTotalBalance, useWallets } from '../../wallets';
import type { Wallet } from '../../wallets';
import { joinQueryStates } from '../joinQueryStates';

export interface BalancesQuery extends RefreshableQuery {
  data: (Schemas['TotalBalance'] & { wallets: Wallet[] }) | undefined;
  error: unknown;
}

/** Joins the total and the wallets, so that Home has one skeleton, one error and one Retry. */
export function useBalances(): BalancesQuery {
  const queryClient = useQueryClient();
  const totalQuery = useTotalBalance();
  const walletsQuery = useWallets();
  const total = totalQuery.data;
  const wallets = walletsQuery.data;

  return {
    ...joinQueryStates(totalQuery, walletsQuery),
    data: total && wallets && { ...total, wallets },
    error: totalQuery.error ?? walletsQuery.error,
    refetch: () => queryClient.invalidateQueries({ predicate: isHomeSection }),
  };
}
