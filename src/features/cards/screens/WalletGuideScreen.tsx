import Eye from 'lucide-react-native/icons/eye';
import MessageSquareLock from 'lucide-react-native/icons/message-square-lock';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useTranslation } from 'react-i18next';
import {
  Button,
  RowGroup,
  Screen,
  StatusMessage,
  TimelineRow,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services';
import { CardContent } from '../components/CardContent';
import { ProvisioningNotices } from '../components/ProvisioningNotices';
import { RevealableCard } from '../components/RevealableCard';
import { useHasNewToken } from '../hooks/useCardTokens';
import { getWalletName } from '../tokenLabels';

/** Guides the user to type the card into the wallet, and reports when the issuer has added it. */
export function WalletGuideScreen({
  navigation,
  route,
}: StackScreenProps<'WalletGuide'>) {
  const { t } = useTranslation('phoneWallets');
  const { cardId } = route.params;
  const { wallet } = useServices().walletProvisioner;
  const isAdded = useHasNewToken(cardId, wallet);
  const textValues = { wallet: getWalletName(wallet) };
  const title = t('add.label', textValues);

  if (isAdded) {
    return (
      <Screen
        title={title}
        footer={<Button label={t('guide.done')} onPress={navigation.goBack} />}
      >
        <StatusMessage
          icon={SmartphoneNfc}
          color="success"
          title={t('guide.addedTitle')}
          message={t('guide.addedMessage', textValues)}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <CardContent cardId={cardId}>
        {(card) => (
          <>
            <ProvisioningNotices card={card} />
            <RevealableCard card={card} />
            <RowGroup>
              <TimelineRow
                isFirst
                icon={Eye}
                color="accent"
                title={t('guide.detailsTitle')}
                subtitle={t('guide.detailsSubtitle')}
              />
              <TimelineRow
                icon={WalletCards}
                color="accent"
                title={t('guide.openTitle', textValues)}
                subtitle={t(`guide.openSubtitles.${wallet}`)}
              />
              <TimelineRow
                isLast
                icon={MessageSquareLock}
                color="accent"
                title={t('guide.codeTitle')}
                subtitle={t('guide.codeSubtitle')}
              />
            </RowGroup>
          </>
        )}
      </CardContent>
    </Screen>
  );
}
