import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../services';
import { coarsenPosition } from '../proximity';

export interface CoarseLocation {
  /** The `near` filter, once the position is known. */
  near: string | undefined;
  isLocating: boolean;
  isDenied: boolean;
  isUnavailable: boolean;
  requestPosition: () => void;
  clearPosition: () => void;
}

/** Reads the position only on request. A mutation's result is never persisted or refetched. */
export function useCoarseLocation(): CoarseLocation {
  const { geolocator, permissionRequester } = useServices();
  const mutation = useMutation({
    async mutationFn() {
      const isGranted = await permissionRequester.requestPermission('location');
      return isGranted
        ? coarsenPosition(await geolocator.getCoarsePosition())
        : null;
    },
  });

  return {
    near: mutation.data ?? undefined,
    isLocating: mutation.isPending,
    isDenied: mutation.data === null,
    isUnavailable: mutation.isError,
    requestPosition: mutation.mutate,
    clearPosition: mutation.reset,
  };
}
