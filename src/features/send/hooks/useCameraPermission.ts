import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../api';
import { useServices } from '../../../services';

/** Requests the permission when its screen opens, and again only on `refetch`. */
export function useCameraPermission() {
  const { permissionRequester } = useServices();
  return useQuery({
    queryKey: queryKeys.cameraPermission,
    queryFn: () => permissionRequester.requestPermission('camera'),
    staleTime: 'static',
    gcTime: 0,
  });
}
