from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import InvalidFieldError, ThrottledError
from curlew.core.rate_limits import RateLimit
from curlew.ledger.journal import build_system_posting, build_wallet_posting, post_entry
from curlew.ledger.models import Account, Transaction, TransactionKind
from curlew.ledger.selectors import get_wallet
from curlew.ledger.services import create_transaction
from curlew.loads.low_balance.triggers import flag_low_balance
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.rates.rate_table import get_tradable_rates
from curlew.swaps.errors import (
    QuoteExpiredError,
    QuotesThrottledError,
    QuoteSupersededError,
    QuoteUsedError,
)
from curlew.swaps.limits import compute_cap_amount, require_remaining_cap
from curlew.swaps.models import Quote, SwapCapEntry
from curlew.swaps.pricing import SwapTerms, price_buy_amount, price_sell_amount
from curlew.users.guards import lock_verified_user, require_verified_account
from curlew.users.models import User

QUOTE_LIFETIME = timedelta(seconds=30)
MAX_QUOTE_AMOUNT = Decimal(10) ** 12
# The app requests a quote 300 ms after the last keystroke, so at most 50 times in this window.
QUOTE_LIMIT = RateLimit("quotes", 60, timedelta(seconds=15))


@dataclass(frozen=True)
class Swap:
    terms: SwapTerms
    # The row in the wallet that paid; the row in the other wallet is its child.
    transaction: Transaction


def record_quote_request(user: User) -> None:
    """Count a request toward QUOTE_LIMIT, or raise if `user` may not be quoted."""
    require_verified_account(user)
    try:
        QUOTE_LIMIT.record_attempt(user.id)
    except ThrottledError as error:
        raise QuotesThrottledError from error


def store_quote(user: User, terms: SwapTerms) -> Quote:
    expires_at = timezone.now() + QUOTE_LIFETIME
    return Quote.objects.create(user=user, expires_at=expires_at, **asdict(terms))


def create_quote(
    *,
    user: User,
    from_currency: str,
    to_currency: str,
    sell_amount: Decimal | None = None,
    buy_amount: Decimal | None = None,
) -> Quote:
    """Fix a rate for QUOTE_LIFETIME. Pass either `sell_amount` or `buy_amount`."""
    record_quote_request(user)
    rates = get_tradable_rates([from_currency, to_currency])
    pair = {"from_currency": from_currency, "to_currency": to_currency}
    if sell_amount is not None:
        field_name, terms = "sellAmount", price_sell_amount(rates, **pair, sell_amount=sell_amount)
    elif buy_amount is not None:
        field_name, terms = "buyAmount", price_buy_amount(rates, **pair, buy_amount=buy_amount)
    else:
        raise ValueError("sell_amount and buy_amount are both None")

    if terms.buy_amount == 0:
        raise InvalidFieldError(field_name, f"That's too small to buy any {to_currency}.")
    if max(terms.sell_amount, terms.buy_amount) >= MAX_QUOTE_AMOUNT:
        raise InvalidFieldError(field_name, "That's too large to swap.")
    return store_quote(user, terms)


@atomic(savepoint=False)
def post_swap(*, user_id: UUID, terms: SwapTerms, reference: str = "") -> Swap:
    """Exchange money between two of the user's wallets on `terms`."""
    from_wallet = get_wallet(user_id=user_id, currency=terms.from_currency)
    to_wallet = get_wallet(user_id=user_id, currency=terms.to_currency)
    sell_transaction = create_transaction(
        wallet=from_wallet,
        kind=TransactionKind.SWAP,
        amount=-terms.sell_amount,
        local_amount=terms.buy_amount,
        local_currency=terms.to_currency,
        rate=terms.rate,
        reference=reference,
    )
    buy_transaction = create_transaction(
        wallet=to_wallet,
        kind=TransactionKind.SWAP,
        amount=terms.buy_amount,
        local_amount=terms.sell_amount,
        local_currency=terms.from_currency,
        rate=terms.rate,
        reference=reference,
        parent=sell_transaction,
    )
    post_entry(
        [
            build_wallet_posting(from_wallet, -terms.sell_amount, sell_transaction),
            build_system_posting(Account.EXCHANGE, terms.sell_amount, terms.from_currency),
            build_system_posting(Account.EXCHANGE, -terms.buy_amount, terms.to_currency),
            build_wallet_posting(to_wallet, terms.buy_amount, buy_transaction),
        ]
    )
    return Swap(terms=terms, transaction=sell_transaction)


@atomic
def post_capped_swap(*, user_id: UUID, terms: SwapTerms, reference: str = "") -> Swap:
    """Post a swap that the locked user requested, and count it toward their daily cap."""
    # Posting first reports `insufficient_funds` for a swap above both the balance and the cap.
    swap = post_swap(user_id=user_id, terms=terms, reference=reference)
    amount_aud = compute_cap_amount(terms)
    require_remaining_cap(user_id=user_id, amount_aud=amount_aud)
    SwapCapEntry.objects.create(
        user_id=user_id, transaction=swap.transaction, amount_aud=amount_aud
    )
    if terms.from_currency == HOME_CURRENCY:
        # `post_swap` read this wallet before it posted.
        flag_low_balance(user_id=user_id, previous_balance=swap.transaction.wallet.balance)
    return swap


def _mark_quote_used(user: User, quote_id: UUID) -> SwapTerms:
    quote = get_object_or_404(Quote.objects.select_for_update(), id=quote_id, user=user)
    if quote.used_at is not None:
        raise QuoteUsedError
    if quote.superseded_at is not None:
        raise QuoteSupersededError
    now = timezone.now()
    if quote.expires_at <= now:
        raise QuoteExpiredError
    quote.used_at = now
    quote.save(update_fields=["used_at"])
    return SwapTerms(
        quote.from_currency, quote.to_currency, quote.rate, quote.sell_amount, quote.buy_amount
    )


def redeem_quotes(*, user: User, quote_ids: Sequence[UUID]) -> list[SwapTerms]:
    """Mark the locked user's unexpired quotes as used, in the caller's transaction.

    Their other quotes then expire, so that one rate movement cannot be traded more than once.
    """
    swap_terms = [_mark_quote_used(user, quote_id) for quote_id in quote_ids]
    if swap_terms:
        now = timezone.now()
        unused_quotes = Quote.objects.filter(user=user, used_at=None, superseded_at=None)
        unused_quotes.filter(expires_at__gt=now).update(superseded_at=now)
    return swap_terms


def redeem_quote(*, user: User, quote_id: UUID) -> SwapTerms:
    return redeem_quotes(user=user, quote_ids=[quote_id])[0]


@atomic
def execute_quote(*, user: User, quote_id: UUID) -> Swap:
    lock_verified_user(user.id)
    swap = post_capped_swap(user_id=user.id, terms=redeem_quote(user=user, quote_id=quote_id))
    publish_account_change(user_id=user.id, resources=[Resource.LEDGER])
    return swap
