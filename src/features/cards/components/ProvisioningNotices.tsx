import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { Notice } from '../../../components';
import { ResetRestrictionNotice, SuspensionNotice } from '../../account';
import type { Card } from '../hooks/useCards';
import { useSetCardFrozen } from '../hooks/useSetCardFrozen';

interface ProvisioningNoticesProps {
  card: Card;
}

/** Says why `card` cannot be added to a wallet now. Renders nothing if it can. */
export function ProvisioningNotices({ card }: ProvisioningNoticesProps) {
  const { t } = useTranslation('phoneWallets', { keyPrefix: 'add' });
  const isOffline = useIsOffline();
  const { mutate, isPending } = useSetCardFrozen();
  return (
    <>
      <SuspensionNotice />
      <ResetRestrictionNotice restrictedAction="phoneWallet" />
      {card.state === 'frozen' && (
        <Notice
          title={t('frozenTitle')}
          message={t('frozenMessage')}
          action={{
            label: t('unfreeze'),
            isDisabled: isOffline || isPending,
            onPress: () => mutate({ cardId: card.id, isFrozen: false }),
          }}
        />
      )}
    </>
  );
}
