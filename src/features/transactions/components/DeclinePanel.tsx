import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Notice, Surface } from '../../../components';
import { tw } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { useDeclineFix } from '../hooks/useDeclineFix';
import type { DeclineReason, TransactionDetail } from '../types';
import { DeclineFixButton } from './DeclineFixButton';

interface DeclinePanelProps {
  transaction: TransactionDetail;
  reason: DeclineReason;
  cardId: string;
}

export function DeclinePanel({
  transaction,
  reason,
  cardId,
}: DeclinePanelProps) {
  const { t } = useTranslation('transactionDetail');
  const fix = useDeclineFix(transaction, reason);
  const shortfallAUD = transaction.purchase?.declineShortfallAUD ?? '0';

  return (
    <Surface style={tw`gap-4`}>
      <View style={tw`gap-1`}>
        <AppText role="heading" variant="section">
          {t(`declines.${reason}.title`)}
        </AppText>
        <AppText variant="paragraph" color="text-muted">
          {t(`declines.${reason}.message`, {
            shortfall: formatMoney(shortfallAUD, HOME_CURRENCY),
          })}
        </AppText>
      </View>
      {fix === 'resolved' && (
        <Notice color="success" message={t('declineFixes.resolved')} />
      )}
      {fix && fix !== 'resolved' && (
        <DeclineFixButton
          fix={fix}
          cardId={cardId}
          shortfallAUD={shortfallAUD}
        />
      )}
    </Surface>
  );
}
