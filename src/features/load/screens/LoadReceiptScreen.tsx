import { useNavigationState } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { DetailRow, MoneyRow, ReceiptScreen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { PushPermissionPrompt } from '../../notifications';
import { describeFundingCard } from '../cardLabels';
import { AutoTopUpRow } from '../components/AutoTopUpRow';

// Any other screen opened Load as a step of its own task, to which the receipt must return.
const OVERVIEW_ROUTE_NAMES = ['Tabs', 'WalletDetail', 'Inbox'];

export function LoadReceiptScreen({
  navigation,
  route,
}: StackScreenProps<'LoadReceipt'>) {
  const { t } = useTranslation(['load', 'common']);
  const { load } = route.params;
  const isStepOfTask = useNavigationState(({ routes }) => {
    const previousRoute =
      routes[routes.findIndex(({ key }) => key === route.key) - 1];
    return (
      previousRoute !== undefined &&
      !OVERVIEW_ROUTE_NAMES.includes(previousRoute.name)
    );
  });
  const repaysDebt = Big(load.newBalance).lt(load.amount);
  const swapAction = {
    label: t('receipt.swap'),
    requiresConnection: true,
    onPress: () => navigation.replace('Swap', { fromCurrency: HOME_CURRENCY }),
  };

  return (
    <ReceiptScreen
      headline={t('receipt.headline')}
      amount={load.amount}
      currency={HOME_CURRENCY}
      receipt={load}
      hasConfetti={load.isFirstLoad && !repaysDebt}
      // Push permission is requested here because purchase notifications start after a load.
      suggestion={
        <>
          <PushPermissionPrompt />
          {!isStepOfTask && <AutoTopUpRow />}
        </>
      }
      doneLabel={isStepOfTask ? t('common:actions.continue') : undefined}
      secondaryAction={isStepOfTask ? undefined : swapAction}
    >
      <DetailRow
        label={t('receipt.from')}
        value={describeFundingCard(load.fundingCard)}
      />
      <MoneyRow label={t('receipt.newBalance')} amount={load.newBalance} />
    </ReceiptScreen>
  );
}
