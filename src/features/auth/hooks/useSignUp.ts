import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';

export function useSignUp() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['SignUpRequest']) =>
      unwrapResponse(api.POST('/auth/signup', { body })),
  });
}
