import type { Card } from './hooks/useCards';

export function isCardActivated({ state }: Card): boolean {
  return state === 'active' || state === 'frozen';
}

/** A physical card can also be lost before its activation. */
export function isCardReportable(card: Card): boolean {
  return card.type === 'physical' || isCardActivated(card);
}

export function findCardByType(
  cards: Card[] | undefined,
  type: Card['type']
): Card | undefined {
  return cards?.find((card) => card.type === type);
}

/** Returns null with no daily limit, and for a cached `card` whose day has ended. */
export function getDailyLimitRemainder(card: Card): string | null {
  const hasReset = Date.now() >= card.dailyLimitResetDeadlineMs;
  return hasReset ? null : card.dailyLimitRemainingAUD;
}
