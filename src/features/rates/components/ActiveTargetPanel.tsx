import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../api';
import {
  ConfirmSheet,
  CurrencyFlag,
  DetailRow,
  ListRow,
  Notice,
  RowGroup,
  TextButton,
} from '../../../components';
import { useDisclosure } from '../../../hooks';
import { useTheme } from '../../../theme';
import { formatMoney, formatRate, formatRateValue } from '../../../utils/money';
import { findWallet, useWallets } from '../../wallets';
import { useCancelRateTarget } from '../hooks/useRateTargets';
import { useRateHistory } from '../hooks/useRateHistory';
import type { RateTarget } from '../hooks/useRateTargets';
import { formatPercentToTarget } from '../targetRates';
import { PairRateAgeCaption } from './PairRateAgeCaption';

interface ActiveTargetPanelProps {
  target: RateTarget;
}

export function ActiveTargetPanel({ target }: ActiveTargetPanelProps) {
  const { t } = useTranslation(['rateTargets', 'common']);
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const confirmation = useDisclosure();
  const cancellation = useCancelRateTarget(target.id);
  const { fromCurrency, toCurrency, targetRate, sellAmount } = target;
  const currentRate = useRateHistory(target).data?.currentRate;
  const wallet = findWallet(useWallets().data, fromCurrency);

  const rateText = formatRate(targetRate, fromCurrency, toCurrency);
  const isAboveBalance =
    sellAmount !== null &&
    wallet !== undefined &&
    Big(sellAmount).gt(wallet.balance);

  function describeProgress(rate: string): string {
    const percent = formatPercentToTarget(rate, targetRate);
    return percent === null
      ? t('currentRate', { rate: formatRateValue(rate) })
      : t('progress', { rate: formatRateValue(rate), percent });
  }

  return (
    <RowGroup>
      <ListRow
        title={t('pair', { fromCurrency, toCurrency })}
        subtitle={currentRate && describeProgress(currentRate)}
        leading={<CurrencyFlag currency={toCurrency} />}
        trailing={
          <TextButton
            label={t('common:actions.cancel')}
            spokenLabel={t('cancel.spokenLabel', { rate: rateText })}
            isDisabled={isOffline || cancellation.isPending}
            onPress={confirmation.open}
          />
        }
      />
      <PairRateAgeCaption pair={target} style={tw`pb-1`} />
      <DetailRow label={t('target')} value={rateText} valueColor="success" />
      <DetailRow
        label={t('whenReached')}
        value={
          sellAmount === null
            ? t('notifies')
            : t('swaps', { amount: formatMoney(sellAmount, fromCurrency) })
        }
      />
      {isAboveBalance && (
        <View style={tw`pb-2.5 pt-1`}>
          <Notice
            color="warning"
            message={t('aboveBalance', { fromCurrency })}
          />
        </View>
      )}
      <ConfirmSheet
        isVisible={confirmation.isOpen}
        title={t('cancel.title')}
        message={t('cancel.message', { rate: rateText })}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        isDestructive
        onConfirm={() => cancellation.mutate()}
        onClose={confirmation.close}
      />
    </RowGroup>
  );
}
