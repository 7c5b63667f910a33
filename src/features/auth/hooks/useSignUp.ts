import { useMutation } from '@tanstack/react-query';
import { readData, useApi } from '../../../api';
import type { Schemas } from '../../../api';

export function useSignUp() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['SignUpRequest']) =>
      readData(api.POST('/auth/signup', { body })),
  });
}
