"""How much of a refund each wallet gets automatically: at most what it paid.

Amounts are grouped by wallet currency. A foreign wallet's CardAmount has no `aud`.
"""

from decimal import Decimal

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO
from curlew.purchases.amounts import ZERO_AMOUNT, CardAmount, sum_amounts

WalletAmounts = dict[str, CardAmount]


def split_by_wallet(
    amount: CardAmount, wallet_currency: str, fallback: CardAmount = ZERO_AMOUNT
) -> WalletAmounts:
    """Divide `amount` between the wallet in `wallet_currency` and its AUD `fallback`."""
    if wallet_currency == HOME_CURRENCY:
        return {HOME_CURRENCY: amount}
    foreign_amount = amount.get_wallet_amount(wallet_currency) - fallback.local
    return {wallet_currency: CardAmount(foreign_amount, ZERO), HOME_CURRENCY: fallback}


def sum_local_amounts(amounts: WalletAmounts) -> Decimal:
    return sum_amounts(amounts.values()).local


def allocate_refund(
    refund: CardAmount,
    wallet_currency: str,
    limits: WalletAmounts,
    prior_credits: WalletAmounts | None = None,
) -> tuple[WalletAmounts, CardAmount]:
    """Return each wallet's part of `refund` within `limits`, and the excess.

    The refund first covers `prior_credits`, and then the rest of `limits`; AUD first in both.
    """
    if wallet_currency == HOME_CURRENCY:
        credit = refund.limit_amount(limits[HOME_CURRENCY])
        return {HOME_CURRENCY: credit}, refund - credit

    refund = CardAmount(refund.get_wallet_amount(wallet_currency), refund.aud)
    credit = refund.prorate_amount(sum_local_amounts(limits))
    prior_foreign_amount = ZERO
    if prior_credits:
        prior_foreign_amount = min(
            max(credit.local - prior_credits[HOME_CURRENCY].local, ZERO),
            prior_credits[wallet_currency].local,
            limits[wallet_currency].local,
        )
    # The AUD fallback is repaid at the rate at which it was taken.
    repayment = limits[HOME_CURRENCY].prorate_amount(credit.local - prior_foreign_amount)
    return split_by_wallet(credit, wallet_currency, repayment), refund - credit
