import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement, useHaptic, useIsLargeText } from '../../hooks';
import { useTheme } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { formatSpokenMoney } from '../../utils/money';
import { AppText } from '../AppText';
import { Button } from '../buttons/Button';
import type { ButtonProps } from '../buttons/Button';
import { Confetti } from '../graphics/Confetti';
import { IconBadge } from '../graphics/IconBadge';
import { Screen } from '../layout/Screen';
import { DetailRow } from '../lists/DetailRow';
import { RowGroup } from '../lists/RowGroup';
import { LargeAmount } from './LargeAmount';
import { MoneyRow } from './MoneyRow';

interface ReceiptScreenProps extends PropsWithChildren {
  headline: string;
  amount: string;
  currency: string;
  receipt: { receiptNumber: string; createdAt: string };
  /** True if the wallet is debited and the recipient is not yet credited. */
  isPending?: boolean;
  hasConfetti?: boolean;
  /** Shown below the details. */
  suggestion?: ReactNode;
  /** Replaces "Done" on the button that closes the receipt. */
  doneLabel?: string;
  secondaryAction?: ButtonProps;
}

/** The result of a money action. `children` are DetailRows shown above the standard ones. */
export function ReceiptScreen({
  headline,
  amount,
  currency,
  receipt,
  isPending = false,
  hasConfetti = false,
  suggestion,
  doneLabel,
  secondaryAction,
  children,
}: ReceiptScreenProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  useHaptic('success');
  useAnnouncement(`${headline}: ${formatSpokenMoney(amount, currency)}`);

  return (
    <>
      <Screen
        header={<View style={tw`h-3`} />}
        footer={
          <>
            <Button
              label={doneLabel ?? t('actions.done')}
              onPress={navigation.goBack}
            />
            {secondaryAction && (
              <Button variant="secondary" {...secondaryAction} />
            )}
          </>
        }
      >
        <View
          style={tw.style(
            'grow items-center justify-center py-4',
            !isLargeText && 'max-h-80'
          )}
        >
          <IconBadge
            icon={isPending ? Clock : Check}
            color={isPending ? 'accent' : 'success'}
            size={88}
          />
          <AppText
            role="heading"
            variant="paragraph"
            color="text-muted"
            style={tw`mt-5 text-center`}
          >
            {headline}
          </AppText>
          <LargeAmount amount={amount} currency={currency} />
        </View>
        <RowGroup>
          {children}
          <MoneyRow label={t('receipt.fee')} amount="0" />
          <DetailRow
            label={t('receipt.date')}
            value={formatDateTime(receipt.createdAt)}
          />
          <DetailRow
            label={t('receipt.number')}
            value={receipt.receiptNumber}
          />
        </RowGroup>
        {suggestion}
      </Screen>
      {hasConfetti && <Confetti />}
    </>
  );
}
