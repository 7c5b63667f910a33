import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';

export function useRequestMobileCode() {
  const api = useApi();
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/me/mobile/code')),
  });
}
