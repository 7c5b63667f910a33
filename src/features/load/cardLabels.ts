import { i18n } from '../../i18n';
import type { FundingCard } from './hooks/useFundingCards';

/** Returns a label such as "Visa debit". */
export function getBrandName({ brand }: FundingCard): string {
  return i18n.t(`brands.${brand}`, { ns: 'fundingCards' });
}

/** Returns a masked number such as "•••• 0193". */
function formatMaskedNumber({ last4 }: FundingCard): string {
  return i18n.t('card.maskedNumber', { last4 });
}

export function getCardSubtitle(card: FundingCard): string {
  const maskedNumber = formatMaskedNumber(card);
  return card.isDeclined
    ? i18n.t('declinedCard', { ns: 'fundingCards', maskedNumber })
    : maskedNumber;
}

export function describeFundingCard(card: FundingCard): string {
  return `${getBrandName(card)} ${formatMaskedNumber(card)}`;
}
