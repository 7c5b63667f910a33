import Big from 'big.js';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText, LargeAmount, Surface } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';

interface DebtPanelProps extends PropsWithChildren {
  label: string;
  balanceAUD: string;
  caption: string;
}

/** What the user owes or is owed, above a row of QuickActions. */
export function DebtPanel({
  label,
  balanceAUD,
  caption,
  children,
}: DebtPanelProps) {
  const { tw } = useTheme();

  return (
    <Surface style={tw`pt-5`}>
      <AppText variant="paragraph" color="text-muted" style={tw`text-center`}>
        {label}
      </AppText>
      <LargeAmount amount={Big(balanceAUD).abs()} currency={HOME_CURRENCY} />
      <AppText variant="caption" color="text-muted" style={tw`text-center`}>
        {caption}
      </AppText>
      <View style={tw`mt-4 flex-row justify-evenly`}>{children}</View>
    </Surface>
  );
}
