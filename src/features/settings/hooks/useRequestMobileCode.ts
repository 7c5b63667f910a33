import { useMutation } from '@tanstack/react-query';
import { readData, useApi } from '../../../api';

export function useRequestMobileCode() {
  const api = useApi();
  return useMutation({
    mutationFn: () => readData(api.POST('/me/mobile/code')),
  });
}
