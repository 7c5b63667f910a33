import { useEffect } from 'react';
import type { Schemas } from '../../../api';
import { useServices } from '../../../services';
import { updateDeviceCredentialEmail } from '../deviceCredentials';

/** Keeps this phone a known device when the email of `user` changes. */
export function useDeviceCredentialSync(
  user: Schemas['User'] | undefined
): void {
  const { tokenStore } = useServices();
  useEffect(() => {
    if (user !== undefined) {
      updateDeviceCredentialEmail(tokenStore, user.id, user.email);
    }
  }, [tokenStore, user]);
}
