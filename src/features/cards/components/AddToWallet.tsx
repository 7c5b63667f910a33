import { useNavigation } from '@react-navigation/native';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRequestError, useIsOffline } from '../../../api';
import { Button, ErrorNotice, Notice, Touchable } from '../../../components';
import { useAnnouncement } from '../../../hooks';
import { useServices } from '../../../services';
import type { Card } from '../hooks/useCards';
import { useAddToWallet, useWalletCardStatus } from '../hooks/useProvisioning';
import { getWalletName } from '../tokenLabels';

const NO_TOUCH_STYLE = { pointerEvents: 'none' } as const;

interface AddToWalletProps {
  card: Card;
  /** Hides the button in a build that cannot read the wallet. */
  isProbablyAdded?: boolean;
}

/** "Add to Apple Wallet" or "Add to Google Wallet", for an active card that is not yet there. */
export function AddToWallet({ card, isProbablyAdded }: AddToWalletProps) {
  const { t } = useTranslation('phoneWallets', { keyPrefix: 'add' });
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { views, walletProvisioner } = useServices();
  const status = useWalletCardStatus(card);
  const { data: outcome, error, isPending, mutate } = useAddToWallet(card.id);
  const wallet = getWalletName(walletProvisioner.wallet);
  const label = t('label', { wallet });
  const openGuide = () =>
    navigation.navigate('WalletGuide', { cardId: card.id });

  const isWalletError = error !== null && !isRequestError(error);
  const walletMessage =
    isWalletError || outcome === 'absent'
      ? t(isWalletError ? 'failed' : 'absent', { wallet })
      : undefined;
  useAnnouncement(walletMessage);

  if (card.state !== 'active' || status === undefined || status === 'added') {
    return null;
  }
  if (status === 'pending') {
    return (
      <Notice
        title={t('pendingTitle')}
        message={t('pendingMessage', { wallet })}
      />
    );
  }
  if (status === 'unsupported') {
    return isProbablyAdded ? null : (
      <Button
        label={label}
        variant="secondary"
        icon={WalletCards}
        onPress={openGuide}
      />
    );
  }
  return (
    <>
      {isPending ? (
        <Button
          label={t('inProgress')}
          variant="secondary"
          isLoading
          onPress={mutate}
        />
      ) : (
        <Touchable
          aria-label={label}
          isDisabled={isOffline}
          onPress={() => mutate()}
        >
          <View aria-hidden style={NO_TOUCH_STYLE}>
            <views.WalletBadge />
          </View>
        </Touchable>
      )}
      {walletMessage === undefined ? (
        <ErrorNotice error={error} />
      ) : (
        <Notice
          color="warning"
          message={walletMessage}
          action={{ label: t('typeInstead'), onPress: openGuide }}
        />
      )}
    </>
  );
}
