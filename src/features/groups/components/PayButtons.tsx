import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { canPayFromWallet, formatAbsoluteAUD } from '../balances';
import { getShortLabel } from '../memberLabels';
import type { Group, SuggestedPayment } from '../types';

interface PayButtonsProps {
  group: Group;
  /** A payment from the user. */
  suggestion: SuggestedPayment;
}

export function PayButtons({ group, suggestion }: PayButtonsProps) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const isPayable = canPayFromWallet(group, suggestion);
  return (
    <>
      {isPayable && (
        <Button
          label={t('settleUp.pay', {
            name: getShortLabel(group, suggestion.toMemberId),
            amount: formatAbsoluteAUD(suggestion.amountAUD),
          })}
          requiresConnection
          onPress={() =>
            navigation.navigate('PayMember', { group, suggestion })
          }
        />
      )}
      <Button
        label={t('settleUp.paidAnotherWay')}
        variant={isPayable ? 'secondary' : 'primary'}
        requiresConnection
        onPress={() =>
          navigation.navigate('RecordPayment', { group, suggestion })
        }
      />
    </>
  );
}
