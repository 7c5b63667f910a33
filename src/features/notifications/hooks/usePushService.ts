import { useMemo } from 'react';
import { unwrapResponse, useApi } from '../../../api';
import { useServices } from '../../../services';
import type { PushService } from '../../../services';
import { createRequiredContext } from '../../../utils/createRequiredContext';

export const [PushServiceContext, usePushService] =
  createRequiredContext<PushService>('PushServiceContext');

/** Creates the session's PushService. The server ties each token to that login. */
export function useCreatePushService(): PushService {
  const api = useApi();
  const services = useServices();
  return useMemo(
    () =>
      services.createPushService({
        async registerPushToken(token) {
          await unwrapResponse(api.PUT('/push-token', { body: { token } }));
        },
        issuePollToken: () => unwrapResponse(api.POST('/poll-token')),
      }),
    [api, services]
  );
}
