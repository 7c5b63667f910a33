import { useTranslation } from 'react-i18next';
import { DetailRow, MoneyRow, ReceiptScreen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { PushPermissionPrompt } from '../../notifications';
import { describeFundingCard } from '../cardLabels';

export function LoadReceiptScreen({
  navigation,
  route,
}: StackScreenProps<'LoadReceipt'>) {
  const { t } = useTranslation('load');
  const { load } = route.params;
  return (
    <ReceiptScreen
      headline={t('receipt.headline')}
      amount={load.amount}
      currency={HOME_CURRENCY}
      receipt={load}
      // Push permission is requested here because purchase notifications start after a load.
      suggestion={<PushPermissionPrompt />}
      secondaryAction={{
        label: t('receipt.swap'),
        requiresConnection: true,
        onPress: () =>
          navigation.replace('Swap', { fromCurrency: HOME_CURRENCY }),
      }}
    >
      <DetailRow
        label={t('receipt.from')}
        value={describeFundingCard(load.fundingCard)}
      />
      <MoneyRow label={t('receipt.newBalance')} amount={load.newBalance} />
    </ReceiptScreen>
  );
}
