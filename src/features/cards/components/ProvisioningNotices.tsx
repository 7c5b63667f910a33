import { useTranslation } from 'react-i18next';
import { ResetRestrictionNotice, SuspensionNotice } from '../../account';
import type { Card } from '../hooks/useCards';
import { FreezeToggleNotice } from './FreezeToggleNotice';

interface ProvisioningNoticesProps {
  card: Card;
}

/** Says why `card` cannot be added to a wallet now. Renders nothing if it can. */
export function ProvisioningNotices({ card }: ProvisioningNoticesProps) {
  const { t } = useTranslation('phoneWallets', { keyPrefix: 'add' });
  return (
    <>
      <SuspensionNotice />
      <ResetRestrictionNotice restrictedAction="phoneWallet" />
      <FreezeToggleNotice
        cardId={card.id}
        action="unfreeze"
        actionLabel={t('unfreeze')}
        title={t('frozenTitle')}
        message={t('frozenMessage')}
      />
    </>
  );
}
