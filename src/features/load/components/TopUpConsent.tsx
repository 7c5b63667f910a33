import Big from 'big.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Footnote, Notice } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatDollars, formatMoney } from '../../../utils/money';
import { findWallet, useWallets } from '../../wallets';
import { describeFundingCard } from '../cardLabels';
import type { FundingCard } from '../hooks/useFundingCards';
import { topUpSchema } from '../topUpInput';

interface TopUpConsentProps {
  card: FundingCard;
}

/** States what the user agrees to by submitting the enclosing form. */
export function TopUpConsent({ card }: TopUpConsentProps) {
  const { t } = useTranslation('autoTopUp');
  const terms = topUpSchema.safeParse(useWatch()).data;
  const balance = findWallet(useWallets().data, HOME_CURRENCY)?.balance;
  if (terms === undefined) {
    return null;
  }
  const amount = formatDollars(terms.amount);

  return (
    <>
      {balance !== undefined && Big(balance).lt(terms.threshold) && (
        <Notice
          message={t('form.alreadyLow', {
            balance: formatMoney(balance, HOME_CURRENCY),
            amount,
          })}
        />
      )}
      <Footnote
        text={t('form.consent', {
          amount,
          card: describeFundingCard(card),
          threshold: formatDollars(terms.threshold),
          dailyMax: formatDollars(terms.dailyMax),
        })}
      />
    </>
  );
}
