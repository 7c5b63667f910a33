import type { Schemas } from '../../api';

type Hold = Schemas['Hold'];

export interface PurchaseHold {
  hold: Hold;
  /** The same purchase's hold in a second wallet. */
  otherWalletHold?: Hold;
}

/** Returns one item for each purchase. With `walletId`, each `hold` is one of that wallet's. */
export function groupHoldsByPurchase(
  holds: readonly Hold[],
  walletId?: string
): PurchaseHold[] {
  const listPurchaseHolds = ({ transactionId }: Hold) =>
    holds.filter((hold) => hold.transactionId === transactionId);

  return holds
    .filter((hold) =>
      walletId === undefined
        ? hold === listPurchaseHolds(hold)[0]
        : hold.walletId === walletId
    )
    .map((hold) => ({
      hold,
      otherWalletHold: listPurchaseHolds(hold).find((other) => other !== hold),
    }));
}
