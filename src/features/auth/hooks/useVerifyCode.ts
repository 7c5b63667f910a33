import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { useServices } from '../../../services';
import { useCompleteSignIn } from './useCompleteSignIn';

/** Signs in with the code of a sign-up, or of a sign-in on a new device. */
export function useVerifyCode() {
  const api = useApi();
  const { deviceInfoReader } = useServices();
  const completeSignIn = useCompleteSignIn();
  return useMutation({
    async mutationFn(submission: Schemas['SubmitCodeRequest']) {
      const { id, name } = await deviceInfoReader.getIdentity();
      const body = { ...submission, hardwareId: id, deviceName: name };
      await completeSignIn(
        await unwrapResponse(api.POST('/auth/otp/verify', { body }))
      );
    },
  });
}
