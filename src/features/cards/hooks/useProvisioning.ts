import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import { useToast } from '../../../hooks';
import { useServices } from '../../../services';
import { useStepUp } from '../../device-auth';
import { getWalletName } from '../tokenLabels';
import type { Card } from './useCards';

/** The status of `card` in this phone's wallet. It is undefined until the wallet has responded. */
export function useWalletCardStatus({ id, last4 }: Card) {
  const { walletProvisioner } = useServices();
  const { data: status, isError } = useQuery({
    queryKey: queryKeys.walletCardStatus(id),
    queryFn: () => walletProvisioner.getCardStatus(last4 ?? ''),
    // The user can add or remove the card in the wallet's own app.
    staleTime: 0,
  });
  return isError ? 'unsupported' : status;
}

/** Takes step-up proof, and then adds the card through the wallet's sheet. */
export function useAddToWallet(cardId: string) {
  const { t } = useTranslation('phoneWallets');
  const api = useApi();
  const queryClient = useQueryClient();
  const sendWithStepUp = useStepUp();
  const { showToast } = useToast();
  const { walletProvisioner } = useServices();
  const wallet = getWalletName(walletProvisioner.wallet);

  return useMutation({
    // The payloads go straight to the wallet, so the mutation cache never stores them.
    async mutationFn() {
      const session = await sendWithStepUp(
        (stepUpProof) =>
          unwrapResponse(
            api.POST('/cards/{id}/provisioning-sessions', {
              params: { path: { id: cardId } },
              body: { stepUpProof },
            })
          ),
        t('add.label', { wallet })
      );
      const params = { path: { id: session.id } };
      return walletProvisioner.addCard(session, {
        fetchApplePayload: (body) =>
          unwrapResponse(
            api.POST('/provisioning-sessions/{id}/apple-payload', {
              params,
              body,
            })
          ),
        fetchGooglePayload: (body) =>
          unwrapResponse(
            api.POST('/provisioning-sessions/{id}/google-payload', {
              params,
              body,
            })
          ),
      });
    },
    onSuccess(outcome) {
      if (outcome === 'cancelled') {
        return;
      }
      queryClient.setQueryData(queryKeys.walletCardStatus(cardId), outcome);
      invalidateResources(queryClient, ['cards']);
      if (outcome === 'added') {
        showToast(t('add.added', { wallet }));
      }
    },
  });
}
