import { useTranslation } from 'react-i18next';
import { readData, useSession } from '../../../api';
import type { Schemas } from '../../../api';
import { isRefusal, useMoneyAction } from '../../money-actions';
import { useOutcomeTokenStore } from './useOutcomeToken';

interface ClosureVariables {
  outcomeToken: string;
  bankDetails?: Schemas['BankDetailsRequest'];
}

/**
 * The session can end before the reply arrives, so the outcome token is stored before each
 * request, and ClosureOutcomeGate shows the result once the app is signed out.
 */
export function useCloseAccountAction() {
  const { t } = useTranslation('accountClosure');
  const session = useSession();
  const { saveToken, deleteToken } = useOutcomeTokenStore();

  return useMoneyAction({
    async sendRequest(
      { outcomeToken, bankDetails }: ClosureVariables,
      { header, stepUpProof }
    ) {
      await saveToken(outcomeToken);
      try {
        return await readData(
          session.api.POST('/account-closure', {
            params: { header },
            body: { bankDetails, stepUpProof },
          })
        );
      } catch (error) {
        if (isRefusal(error)) {
          await deleteToken();
        }
        throw error;
      }
    },
    describeAction: () => t('review.description'),
    onSuccess: session.end,
  });
}
