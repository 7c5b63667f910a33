import { useServices } from '../../../services';
import { useEnrolmentStore } from '../../device-auth';
import { deleteDeviceCredential } from '../deviceCredentials';

/** Returns a function that deletes the device credential and biometric key, which sign-out keeps. */
export function useDeleteDeviceSecrets(): (userId: string) => Promise<void> {
  const services = useServices();
  const { deleteEnrolment } = useEnrolmentStore();
  return async (userId) => {
    await deleteDeviceCredential(services, userId);
    await deleteEnrolment();
  };
}
