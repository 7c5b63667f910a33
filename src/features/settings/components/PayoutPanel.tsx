import type { PropsWithChildren } from 'react';
import { AppText, LargeAmount, Surface } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';

interface PayoutPanelProps extends PropsWithChildren {
  label: string;
  amount: string;
}

export function PayoutPanel({ label, amount, children }: PayoutPanelProps) {
  const { tw } = useTheme();

  return (
    <Surface>
      <AppText variant="paragraph" color="text-muted" style={tw`text-center`}>
        {label}
      </AppText>
      <LargeAmount
        amount={amount}
        currency={HOME_CURRENCY}
        suffix={HOME_CURRENCY}
      />
      {children}
    </Surface>
  );
}
