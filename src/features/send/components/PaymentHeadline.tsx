import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, LargeAmount } from '../../../components';
import { useTheme } from '../../../theme';

interface PaymentHeadlineProps {
  avatar: ReactNode;
  headline: string;
  amount: string;
  currency: string;
}

/** The recipient and amount of a payment under review. */
export function PaymentHeadline({
  avatar,
  headline,
  amount,
  currency,
}: PaymentHeadlineProps) {
  const { tw } = useTheme();

  return (
    <View style={tw`items-center pb-2`}>
      {avatar}
      <AppText role="heading" style={tw`mt-3 text-center`}>
        {headline}
      </AppText>
      <LargeAmount amount={amount} currency={currency} />
    </View>
  );
}
