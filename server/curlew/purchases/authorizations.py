"""Decides a request from the issuer. Nothing here writes to the database."""

from copy import copy
from dataclasses import dataclass
from decimal import Decimal

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, get_iso_minor_unit, get_minor_unit, get_wallet_currency
from curlew.purchases.allocation import find_paying_currency, get_allocation
from curlew.purchases.amounts import CardAmount
from curlew.purchases.controls import find_control_violation
from curlew.purchases.decline_reasons import DeclineReason
from curlew.purchases.events import list_effective_events
from curlew.purchases.funds import Funding, Funds, Price, find_smallest_amount, load_funds
from curlew.purchases.models import EventType, IssuerEvent
from curlew.purchases.records import PurchaseRecords
from curlew.purchases.replay import (
    MAX_LOCAL_AMOUNT,
    compute_totals,
    convert_event_amount,
)
from curlew.rates.rate_table import get_indicative_rates


@dataclass(frozen=True)
class Approval:
    # Less than the request's amount if it is approved in part.
    amount: CardAmount
    funding: Funding


@dataclass(frozen=True)
class Decline:
    reason: DeclineReason
    # For insufficient funds: the smallest load that would get the request approved.
    shortfall_aud: Decimal | None = None


def _compute_price(event: IssuerEvent, records: PurchaseRecords) -> Price:
    """Return what `event` needs beyond what its purchase already holds or has captured.

    A late request whose hold has since ended adds nothing to the totals, but still needs funds.
    """
    if not event.amount:
        return Price(HOME_CURRENCY, ZERO, ZERO)
    events = list_effective_events([*records.events, event])
    totals = compute_totals(events)
    requested = convert_event_amount(event, events, totals.local_currency)

    currency = find_paying_currency(records.purchase, totals)
    if records.purchase is None or currency is None:
        currency = get_wallet_currency(totals.local_currency)
        required = max(totals.charged, requested)
        amount, amount_aud = required.get_wallet_amount(currency), required.aud
    else:
        requested_amount = requested.get_wallet_amount(currency)
        total = max(totals.get_charged_amount(currency), requested_amount)
        # Nothing that is already held or captured covers a `purchase`.
        min_amount = requested_amount if event.type == EventType.PURCHASE else ZERO
        amount = max(total - get_allocation(records.purchase).total_amount, min_amount)
        amount_aud = amount if currency == HOME_CURRENCY else requested.convert_at_rate(amount).aud

    if currency == event.local_currency:
        return Price(currency, amount, amount_aud)
    return Price(HOME_CURRENCY, amount_aud, amount_aud)


def _decide_whole_amount(
    event: IssuerEvent, records: PurchaseRecords, funds: Funds
) -> Approval | Decline:
    price = _compute_price(event, records)
    if reason := find_control_violation(event, records.purchase, price.amount_aud):
        return Decline(reason)
    funding = funds.plan_funding(price)
    return Approval(event.amount, funding) if funding else Decline(DeclineReason.INSUFFICIENT_FUNDS)


def _find_partial_approval(
    event: IssuerEvent, records: PurchaseRecords, funds: Funds
) -> Approval | None:
    """Return the approval of the largest part of `event` that passes, or None."""

    def decide_part(local_amount: Decimal) -> Approval | Decline:
        amount = event.amount.prorate_amount(local_amount)
        part = copy(event)
        part.local_amount, part.billing_amount = amount.local, amount.aud
        return _decide_whole_amount(part, records, funds)

    unit = get_iso_minor_unit(event.local_currency)
    smallest_declined_amount = find_smallest_amount(
        lambda local_amount: isinstance(decide_part(local_amount), Decline),
        unit=unit,
        max_amount=event.local_amount,
    )
    decision = decide_part(smallest_declined_amount - unit)
    return decision if isinstance(decision, Approval) and decision.amount.aud else None


def decide_request(event: IssuerEvent, records: PurchaseRecords) -> Approval | Decline:
    price = _compute_price(event, records)
    funds = load_funds(
        records.wallets.values(),
        price_currency=price.currency,
        allows_swaps=event.card.uses_other_wallets,
    )
    decision = _decide_whole_amount(event, records, funds)
    if isinstance(decision, Decline) and event.allows_partial_approval:
        decision = _find_partial_approval(event, records, funds) or decision
    if decision == Decline(DeclineReason.INSUFFICIENT_FUNDS):
        return Decline(DeclineReason.INSUFFICIENT_FUNDS, funds.compute_shortfall_aud(price))
    return decision


def compute_available_amount(event: IssuerEvent, records: PurchaseRecords) -> Decimal:
    """Return the largest payment in `event.wallet_currency` that the funds cover.

    An inquiry carries no network rate, so the AUD wallet counts at the reference rate.
    """
    currency = event.wallet_currency
    funds = load_funds(
        records.wallets.values(),
        price_currency=currency,
        allows_swaps=event.card.uses_other_wallets,
    )
    rates = get_indicative_rates([currency])

    def is_unfunded(amount: Decimal) -> bool:
        amount_aud = rates.compute_sell_amount(amount, HOME_CURRENCY, currency)
        return funds.plan_funding(Price(currency, amount, amount_aud)) is None

    unit = get_minor_unit(currency)
    return find_smallest_amount(is_unfunded, unit=unit, max_amount=MAX_LOCAL_AMOUNT) - unit
