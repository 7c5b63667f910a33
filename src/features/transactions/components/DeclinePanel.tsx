import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api';
import { AppText, Surface } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { OtherWalletsControl, useCard } from '../../cards';
import { getDeclineFix, isMissingPin } from '../declineFixes';
import { useRetryPrediction } from '../hooks/useTransactionDetail';
import type { DeclineReason, TransactionDetail } from '../types';
import { DeclineFixButton } from './DeclineFixButton';
import { RetryNotice } from './RetryNotice';

interface DeclinePanelProps {
  transaction: TransactionDetail;
  reason: DeclineReason;
  card: Schemas['TransactionCard'];
}

/** Shows why the purchase was declined, what blocks a retry now, and the fix for that. */
export function DeclinePanel({ transaction, reason, card }: DeclinePanelProps) {
  const { t } = useTranslation('transactionDetail');
  const { tw } = useTheme();
  const cardWithControls = useCard(card.id);
  const prediction = useRetryPrediction(transaction.id);
  const retry = prediction.status === 'current' ? prediction : undefined;
  const fix = retry?.blocker && getDeclineFix(retry.blocker, card);
  const declineShortfallAUD = transaction.purchase?.declineShortfallAUD ?? '0';

  return (
    <>
      <Surface style={tw`gap-3`}>
        <View style={tw`gap-1`}>
          <AppText role="heading" variant="section">
            {t(`declines.${reason}.title`)}
          </AppText>
          <AppText variant="paragraph" color="text-muted">
            {isMissingPin(reason, card)
              ? t('noPin')
              : t(`declines.${reason}.message`, {
                  shortfall: formatMoney(declineShortfallAUD, HOME_CURRENCY),
                })}
          </AppText>
        </View>
        <RetryNotice prediction={prediction} />
        {fix && (
          <DeclineFixButton
            fix={fix}
            cardId={card.id}
            shortfallAUD={retry.shortfallAUD ?? '0'}
          />
        )}
      </Surface>
      {retry?.canUseOtherWallets && cardWithControls && (
        <OtherWalletsControl
          card={cardWithControls}
          explanation={t('retry.otherWallets')}
        />
      )}
    </>
  );
}
