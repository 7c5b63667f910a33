import { useEffect } from 'react';
import type { Schemas } from '../../../api';
import { useServices } from '../../../services';
import { updateDeviceCredentialEmail } from '../deviceCredentials';

/** Keeps this phone a known device when the email of `user` changes. */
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
