import type { Card } from './hooks/useCards';

interface DeliveryStep {
  name: 'ordered' | 'shipped' | 'delivered';
  occurredAt: string;
}

export function isCardActivated({ state }: Card): boolean {
  return state === 'active' || state === 'frozen';
}

export function findCardByType(
  cards: Card[] | undefined,
  type: Card['type']
): Card | undefined {
  return cards?.find((card) => card.type === type);
}

export function getLatestDeliveryStep(card: Card): DeliveryStep {
  if (card.deliveredAt !== null) {
    return { name: 'delivered', occurredAt: card.deliveredAt };
  }
  if (card.shippedAt !== null) {
    return { name: 'shipped', occurredAt: card.shippedAt };
  }
  return { name: 'ordered', occurredAt: card.createdAt };
}

/** Returns null with no daily limit, and for a cached `card` whose day has ended. */
export function getDailyLimitRemainder(card: Card): string | null {
  const hasReset = Date.now() >= card.dailyLimitResetDeadlineMs;
  return hasReset ? null : card.dailyLimitRemainingAUD;
}
