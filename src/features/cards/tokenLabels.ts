import type { Schemas } from '../../api';
import { i18n } from '../../i18n';

export function getDeviceName(token: Schemas['CardToken']): string {
  return (
    token.deviceName ||
    i18n.t(`phoneWallets:devices.unnamed.${token.deviceType}`)
  );
}

export function getWalletName(wallet: Schemas['CardToken']['wallet']): string {
  return i18n.t(`phoneWallets:names.${wallet}`);
}
