import { useTranslation } from 'react-i18next';
import { isRejection, unwrapResponse, useSession } from '../../../api';
import type { Schemas } from '../../../api';
import { useCurrentUser } from '../../account';
import { useDeleteDeviceSecrets } from '../../auth';
import { useMoneyAction } from '../../money-actions';
import { useClosureAttemptStore } from './useClosureAttempt';

interface ClosureVariables {
  outcomeToken: string;
  bankDetails?: Schemas['BankDetailsRequest'];
}

/**
 * The session can end before the response arrives, so the attempt is stored before each
 * request, and ClosureOutcomeGate shows the result once the app is signed out.
 */
export function useCloseAccountAction() {
  const { t } = useTranslation('accountClosure');
  const session = useSession();
  const { id: userId } = useCurrentUser();
  const deleteDeviceSecrets = useDeleteDeviceSecrets();
  const { saveAttempt, deleteAttempt } = useClosureAttemptStore();

  return useMoneyAction({
    async sendRequest(
      { outcomeToken, bankDetails }: ClosureVariables,
      { header, stepUpProof }
    ) {
      const idempotencyKey = header['Idempotency-Key'];
      await saveAttempt({ userId, outcomeToken, idempotencyKey });
      try {
        return await unwrapResponse(
          session.api.POST('/account-closure', {
            params: { header },
            body: { bankDetails, stepUpProof },
          })
        );
      } catch (error) {
        if (isRejection(error)) {
          await deleteAttempt();
        }
        throw error;
      }
    },
    describeAction: () => t('review.description'),
    onSuccess: () => deleteDeviceSecrets(userId).finally(session.end),
  });
}
