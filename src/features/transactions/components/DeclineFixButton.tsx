import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import type { ButtonProps } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { useAllowDccOnce, useSetCardFrozen } from '../../cards';
import type { DeclineFix } from '../declineFixes';

interface DeclineFixButtonProps {
  fix: DeclineFix;
  cardId: string;
  shortfallAUD: string;
}

export function DeclineFixButton({
  fix,
  cardId,
  shortfallAUD,
}: DeclineFixButtonProps) {
  const { t } = useTranslation('transactionDetail');
  const navigation = useNavigation();
  const setCardFrozen = useSetCardFrozen();
  const allowDccOnce = useAllowDccOnce();

  const propsByFix: Record<DeclineFix, Omit<ButtonProps, 'label'>> = {
    load: {
      requiresConnection: true,
      onPress: () => navigation.navigate('Load', { amount: shortfallAUD }),
    },
    unfreeze: {
      requiresConnection: true,
      isLoading: setCardFrozen.isPending,
      onPress: () => setCardFrozen.mutate({ cardId, isFrozen: false }),
    },
    allowDccOnce: {
      // Paying again in the local currency is the better fix.
      variant: 'secondary',
      requiresConnection: true,
      isLoading: allowDccOnce.isPending,
      onPress: () => allowDccOnce.mutate(cardId),
    },
    changeLimit: {
      onPress: () => navigation.navigate('DailyLimit', { cardId }),
    },
    changePin: { onPress: () => navigation.navigate('ChangePin', { cardId }) },
    contactSupport: {
      onPress: () => navigation.navigate('NewMessage', { topic: 'payment' }),
    },
    openControls: {
      onPress: () => navigation.navigate('CardControls', { cardId }),
    },
    openCards: {
      onPress: () =>
        navigation.navigate(
          'Tabs',
          { screen: 'Card', params: { cardId } },
          { pop: true }
        ),
    },
  };

  return (
    <Button
      label={t(`declineFixes.${fix}`, {
        shortfall: formatMoney(shortfallAUD, HOME_CURRENCY),
      })}
      {...propsByFix[fix]}
    />
  );
}
