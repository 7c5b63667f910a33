import { useEffect } from 'react';
import type { Schemas } from '../../../api';
import { useServices } from '../../../services';
import { updateDeviceCredentialEmail } from '../deviceCredentials';

/** Copies `user.email` to the device credential, so that the next sign-in finds it. */
export function useDeviceCredentialSync(
  user: Schemas['User'] | undefined
): void {
  const services = useServices();
  useEffect(() => {
    if (user !== undefined) {
      updateDeviceCredentialEmail(services, user.id, user.email);
    }
  }, [services, user]);
}
