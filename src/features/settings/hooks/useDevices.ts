import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  PERSISTED,
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
  useSession,
} from '../../../api';
import type { Schemas } from '../../../api';
import { useToast } from '../../../hooks';
import { useCurrentUser } from '../../account';
import { useDeleteDeviceSecrets } from '../../auth';

export function useDevices() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.devices,
    queryFn: () => unwrapResponse(api.GET('/devices')),
    meta: PERSISTED,
  });
}

/** The hook shows the toasts, because a live update can unmount the device's row before the response. */
export function useRemoveDevice({ id, isCurrent }: Schemas['Device']) {
  const { t } = useTranslation('security');
  const session = useSession();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const deleteDeviceSecrets = useDeleteDeviceSecrets();
  const { showToast, showErrorToast } = useToast();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(
        session.api.DELETE('/devices/{id}', { params: { path: { id } } })
      ),
    onSuccess() {
      if (isCurrent) {
        return deleteDeviceSecrets(user.id).finally(() =>
          session.end('deviceRemoved')
        );
      }
      showToast(t('devices.removed'));
      return invalidateResources(queryClient, ['cards', 'security']);
    },
    onError: showErrorToast,
  });
}
