"""A withdrawal: quoted swaps to AUD, then a send to the user's own bank account."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.transaction import atomic

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import InvalidFieldError, InvalidStateError
from curlew.ledger.journal import lock_wallets
from curlew.sends.errors import BalanceChangedError
from curlew.sends.models import BankPayout
from curlew.sends.selectors import get_payee
from curlew.sends.services import PaymentOrder, send_money
from curlew.swaps.pricing import SwapTerms
from curlew.swaps.services import Swap, post_capped_swap, redeem_quotes
from curlew.users.guards import lock_verified_user
from curlew.users.models import User

PAYOUT_REFERENCE = "Curlew withdrawal"
SWAP_REFERENCE = "Withdrawal"


@dataclass(frozen=True)
class Withdrawal:
    payout: BankPayout
    swaps: list[Swap]


def _require_one_swap_to_aud_per_wallet(swap_terms: list[SwapTerms]) -> None:
    currencies = {terms.from_currency for terms in swap_terms if terms.to_currency == HOME_CURRENCY}
    if len(currencies) != len(swap_terms):
        raise InvalidFieldError("quoteIds", "Those rates aren't for this withdrawal.")


def _require_balances(user: User, swap_terms: list[SwapTerms], amount: Decimal) -> None:
    """Lock the wallets, and raise unless they cover `swap_terms` and then a payout of `amount`."""
    debits = {terms.from_currency: terms.sell_amount for terms in swap_terms}
    debits[HOME_CURRENCY] = amount - sum(terms.buy_amount for terms in swap_terms)
    wallets = lock_wallets(user_ids=[user.id], currencies=list(debits))
    if any(wallet.balance < debits[wallet.currency] for wallet in wallets):
        raise BalanceChangedError


@atomic
def withdraw_money(
    *, user: User, payee_id: UUID, amount: Decimal, quote_ids: Sequence[UUID], is_stepped_up: bool
) -> Withdrawal:
    """Redeem `quote_ids` and pay exactly `amount` in AUD, or do nothing and raise.

    `send_money` applies every rule of a bank send.
    """
    user = lock_verified_user(user.id)
    payee = get_payee(user=user, payee_id=payee_id)
    if not payee.is_own_account:
        raise InvalidStateError("Your bank account has changed. Go back and check it.")
    swap_terms = redeem_quotes(user=user, quote_ids=quote_ids)
    _require_one_swap_to_aud_per_wallet(swap_terms)
    _require_balances(user, swap_terms, amount)

    swaps = [
        post_capped_swap(user_id=user.id, terms=terms, reference=SWAP_REFERENCE)
        for terms in swap_terms
    ]
    order = PaymentOrder(amount, HOME_CURRENCY, PAYOUT_REFERENCE, is_stepped_up)
    payment = send_money(payee=payee, order=order)
    return Withdrawal(payout=payment.debit.bank_payout, swaps=swaps)
