import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorNotice } from '../../../components';
import { useIsLargeText } from '../../../hooks';
import { tw } from '../../../theme';
import type { DecisionMutation } from '../hooks/usePaymentApproval';

const DECISIONS = [
  { decision: 'reject', variant: 'danger' },
  { decision: 'approve', variant: 'primary' },
] as const;

interface DecisionButtonsProps {
  mutation: DecisionMutation;
}

export function DecisionButtons({ mutation }: DecisionButtonsProps) {
  const { t } = useTranslation('paymentApprovals');
  const isSideBySide = !useIsLargeText();
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <View style={tw.style('gap-2.5', isSideBySide && 'flex-row')}>
        {DECISIONS.map(({ decision, variant }) => (
          <View key={decision} style={isSideBySide && tw`flex-1`}>
            <Button
              label={t(decision)}
              variant={variant}
              isDisabled={mutation.isPending}
              isLoading={mutation.isPending && mutation.variables === decision}
              requiresConnection
              onPress={() => mutation.mutate(decision)}
            />
          </View>
        ))}
      </View>
    </>
  );
}
