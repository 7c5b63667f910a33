import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../api';
import { PaymentCard, Touchable } from '../../../components';
import { useTheme } from '../../../theme';
import { groupCardDigits } from '../../../utils/text';
import { useCurrentUser } from '../../account';
import { useCardReveal } from '../hooks/useCardReveal';
import type { Card } from '../hooks/useCards';
import { CardholderNameRow } from './CardholderNameRow';
import { RevealStatus } from './RevealStatus';
import { SecretField } from './SecretField';

interface RevealableCardProps {
  card: Card;
}

/** The card image, which shows its number, expiry and CVV after a tap and step-up. */
export function RevealableCard({ card }: RevealableCardProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'reveal' });
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const reveal = useCardReveal(card.id);
  const { secrets } = reveal;
  const { legalName } = useCurrentUser();
  const imageProps = {
    type: card.type,
    last4: card.last4,
    cardholderName: legalName,
    isFrozen: card.state === 'frozen',
  };

  return (
    <View>
      {secrets ? (
        <PaymentCard {...imageProps}>
          <View style={tw`-mx-2 -mb-2 gap-1.5`}>
            <View style={tw`flex-row`}>
              <SecretField
                label={t('number')}
                value={secrets.number}
                displayText={groupCardDigits(secrets.number)}
              />
            </View>
            <View style={tw`flex-row gap-1.5`}>
              <SecretField label={t('expiry')} value={secrets.expiry} />
              <SecretField label={t('cvv')} value={secrets.cvv} />
            </View>
          </View>
        </PaymentCard>
      ) : (
        <Touchable
          aria-label={t('show', { last4: card.last4 ?? '' })}
          aria-busy={reveal.isPending}
          isDisabled={isOffline || reveal.isPending}
          onPress={reveal.showSecrets}
          style={(isOffline || reveal.isPending) && tw`opacity-100`}
        >
          <PaymentCard {...imageProps} />
        </Touchable>
      )}
      <RevealStatus reveal={reveal} />
      {secrets && <CardholderNameRow name={secrets.cardholderName} />}
    </View>
  );
}
