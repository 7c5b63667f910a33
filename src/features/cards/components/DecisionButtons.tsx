import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorNotice } from '../../../components';
import { useHasPassed, useIsLargeText } from '../../../hooks';
import { useTheme } from '../../../theme';
import type {
  DecisionMutation,
  TimedApproval,
} from '../hooks/usePaymentApproval';

const DECISIONS = [
  { decision: 'reject', variant: 'danger' },
  { decision: 'approve', variant: 'primary' },
] as const;

// A request can appear under a finger, such as between the taps of a double tap on Done.
const INPUT_DELAY_MS = 1_500;

interface DecisionButtonsProps {
  approval: TimedApproval;
  mutation: DecisionMutation;
}

export function DecisionButtons({ approval, mutation }: DecisionButtonsProps) {
  const { t } = useTranslation('paymentApprovals');
  const { tw } = useTheme();
  const isSideBySide = !useIsLargeText();
  const [enableTimeMs] = useState(() => Date.now() + INPUT_DELAY_MS);
  const isEnabled = useHasPassed(enableTimeMs) && !mutation.isPending;
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <View style={tw.style('gap-2.5', isSideBySide && 'flex-row')}>
        {DECISIONS.map(({ decision, variant }) => (
          <View key={decision} style={isSideBySide && tw`flex-1`}>
            <Button
              label={t(decision)}
              variant={variant}
              isDisabled={!isEnabled}
              isLoading={
                mutation.isPending && mutation.variables.decision === decision
              }
              requiresConnection
              onPress={() => mutation.mutate({ approval, decision })}
            />
          </View>
        ))}
      </View>
    </>
  );
}
