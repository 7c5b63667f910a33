import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { HOME_CURRENCY } from '../../utils/currencies';
import { DEBT_COLORS, getDebtStatus } from '../../utils/debts';
import { AppText } from '../AppText';
import { MoneyText } from './MoneyText';

interface DebtAmountProps {
  balanceAUD: string;
}

/** The `trailing` of a ListRow that says what the user owes or is owed. */
export function DebtAmount({ balanceAUD }: DebtAmountProps) {
  const { t } = useTranslation();
  const status = getDebtStatus(balanceAUD);
  return (
    <>
      {status !== 'settled' && (
        <MoneyText
          amount={Big(balanceAUD).abs()}
          currency={HOME_CURRENCY}
          color={DEBT_COLORS[status]}
        />
      )}
      <AppText variant="caption" color="text-muted">
        {t(`debtStatuses.${status}`)}
      </AppText>
    </>
  );
}
