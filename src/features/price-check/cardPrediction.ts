// Repeats the server's checks of an in-store payment (purchases/controls.py), for offline use.
import type Big from 'big.js';
import { getDailyLimitRemainder, isCardActivated } from '../cards';
import type { Card } from '../cards';
import { predictPayment } from './paymentPrediction';
import type { Funds, PaymentPrediction, Price } from './paymentPrediction';

export interface CardCheck {
  card: Card;
  blocker: 'card_frozen' | 'in_store_disabled' | 'daily_limit_exceeded' | null;
}

interface CardPrediction {
  /** One item for each activated card. */
  cardChecks: CardCheck[];
  /** Null if the wallets cover the price and no card may pay it. */
  payment: PaymentPrediction | null;
  /** A card that would pay if "Use my other wallets" were on. */
  optedOutCard: Card | undefined;
}

function findBlocker(card: Card, priceAUD: Big): CardCheck['blocker'] {
  if (card.state === 'frozen') {
    return 'card_frozen';
  }
  if (!card.controls.isInStoreEnabled) {
    return 'in_store_disabled';
  }
  const maxAUD = getDailyLimitRemainder(card) ?? card.controls.dailyLimitAUD;
  return maxAUD !== null && priceAUD.gt(maxAUD) ? 'daily_limit_exceeded' : null;
}

/** Predicts an in-store payment of `price`. Each of `cards` has its own controls. */
export function predictCardPayment(
  price: Price,
  cards: readonly Card[],
  funds: Omit<Funds, 'usesOtherWallets'>
): CardPrediction {
  const cardChecks = cards
    .filter(isCardActivated)
    .map((card) => ({ card, blocker: findBlocker(card, price.amountAUD) }));
  const usableCards = cardChecks
    .filter(({ blocker }) => blocker === null)
    .map(({ card }) => card);
  const hasUsableCard = usableCards.length > 0;

  const usesOtherWallets = (hasUsableCard ? usableCards : cards).some(
    ({ controls }) => controls.usesOtherWallets
  );
  const payment = predictPayment(price, { ...funds, usesOtherWallets });
  const needsOtherWallets =
    predictPayment(price, { ...funds, usesOtherWallets: true }).kind ===
    'fundingSwaps';

  return {
    cardChecks,
    payment: hasUsableCard || payment.kind === 'declined' ? payment : null,
    optedOutCard: needsOtherWallets
      ? usableCards.find(({ controls }) => !controls.usesOtherWallets)
      : undefined,
  };
}
