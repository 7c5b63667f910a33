"""What must be true of a purchase after every step. `snapshot` has only that merchant's records."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal

from tests.state_machine.amounts import (
    Amounts,
    Rates,
    add_amounts,
    convert_to_aud,
    select_positive,
    subtract_amounts,
)
from tests.state_machine.issuer import (
    CAPTURE_TYPES,
    CREDIT_TYPES,
    DEBIT_TYPES,
    HOLD_TYPES,
    CardEvent,
    PurchaseLog,
    sum_billing_amounts,
)
from tests.state_machine.snapshots import CREDIT_ROW_KINDS, Snapshot

MAX_CASHBACK_RATE = Decimal("0.02")
MAX_HOLD_LIFETIME = timedelta(days=31)


def compute_uncovered_credits(log: PurchaseLog, snapshot: Snapshot) -> Amounts:
    """Return, by wallet, the automatic credits above what is held or captured."""
    net_credits = snapshot.sum_rows("card_purchase", *CREDIT_ROW_KINDS)
    return select_positive(subtract_amounts(net_credits, log.excess_credits))


def _compute_paid_aud(snapshot: Snapshot, rates: Rates) -> Decimal:
    """Return what the user has paid for good: debits without holds, minus every credit."""
    net_credits = add_amounts(
        snapshot.sum_rows("card_purchase", *CREDIT_ROW_KINDS), snapshot.sum_holds()
    )
    return -convert_to_aud(net_credits, rates)


def _can_hold(log: PurchaseLog, request: CardEvent) -> bool:
    is_ended = any(
        event.type == "expiry" or (event.type == "capture" and event.is_final)
        for event in log.list_linked_events(request.reference)
        if event.occurred_at > request.occurred_at
    )
    return request.type in HOLD_TYPES and not is_ended


def _has_aud_refund_debit(snapshot: Snapshot) -> bool:
    """AUD repays a refund that is taken back after its foreign wallet has spent it.

    That debit is netted with any AUD credit of the same event, so its row can be positive.
    """
    refunds = [row for row in snapshot.rows if row.kind == "refund"]
    return any(row.amount < 0 for row in refunds) and any(row.currency == "AUD" for row in refunds)


def check_credits_within_debits(log: PurchaseLog, snapshot: Snapshot, rates: Rates) -> None:
    uncovered_credits = compute_uncovered_credits(log, snapshot)
    unmatched_credits = log.list_unmatched_credits()
    unmatched_aud = sum_billing_amounts(unmatched_credits, *CREDIT_TYPES)
    max_aud = unmatched_aud + log.compute_tolerance_aud(rates)
    if _has_aud_refund_debit(snapshot):
        net_credits = subtract_amounts(
            snapshot.sum_rows("card_purchase", *CREDIT_ROW_KINDS), log.excess_credits
        )
        assert unmatched_credits or "AUD" not in uncovered_credits
        assert convert_to_aud(net_credits, rates) <= max_aud
    elif unmatched_credits:
        assert convert_to_aud(uncovered_credits, rates) <= max_aud
    else:
        assert uncovered_credits == {}


def check_cashback_within_net_spending(log: PurchaseLog, snapshot: Snapshot, rates: Rates) -> None:
    # An excess or unmatched refund returns no purchase's price, so it does not lower the spending.
    net_credits = subtract_amounts(
        snapshot.sum_rows("card_purchase", *CREDIT_ROW_KINDS), log.excess_credits
    )
    unmatched_aud = sum_billing_amounts(log.list_unmatched_credits(), *CREDIT_TYPES)
    net_spending_aud = max(unmatched_aud - convert_to_aud(net_credits, rates), 0)
    max_cashback_aud = (net_spending_aud + log.compute_tolerance_aud(rates)) * MAX_CASHBACK_RATE
    assert snapshot.sum_cashback("pending", "paid") <= max_cashback_aud


def check_payments_match_issuer(log: PurchaseLog, snapshot: Snapshot, rates: Rates) -> None:
    """The wallets and the operators' queue together get what the issuer sent, no more or less."""
    events = log.list_events()
    billed_aud = sum_billing_amounts(events, *DEBIT_TYPES)
    billed_aud -= sum_billing_amounts(events, *CREDIT_TYPES)
    # A reversal either frees a hold or returns a capture, and a dispute returns one with no event.
    reversed_aud = min(
        sum_billing_amounts(events, "reversal"), sum_billing_amounts(events, *CAPTURE_TYPES)
    )
    min_paid_aud = billed_aud - reversed_aud - convert_to_aud(log.dispute_credits, rates)
    # The issuer need not report a refund that an operator has sent back.
    max_paid_aud = billed_aud + snapshot.sum_excess_refunds("returned")

    paid_aud = _compute_paid_aud(snapshot, rates) - snapshot.sum_excess_refunds("open")
    tolerance_aud = log.compute_tolerance_aud(rates)
    assert min_paid_aud - tolerance_aud <= paid_aud <= max_paid_aud + tolerance_aud


def check_only_excess_is_queued(log: PurchaseLog, snapshot: Snapshot, rates: Rates) -> None:
    """A refund of a purchase waits for an operator only after the whole price is returned."""
    if log.has_one_purchase() and snapshot.sum_excess_refunds("open"):
        assert _compute_paid_aud(snapshot, rates) <= log.compute_tolerance_aud(rates)


def check_holds_within_requests(log: PurchaseLog, snapshot: Snapshot, rates: Rates) -> None:
    """Nothing stays held for a request that was voided, expired or finally captured."""
    requests = [event for event in log.list_events() if _can_hold(log, event)]
    if requests and datetime.now(UTC) - log.last_arrived_at < MAX_HOLD_LIFETIME:
        max_held_aud = sum_billing_amounts(requests, *HOLD_TYPES) + log.compute_tolerance_aud(rates)
        assert convert_to_aud(snapshot.sum_holds(), rates) <= max_held_aud
    else:
        assert snapshot.sum_holds() == {}


PURCHASE_PROPERTIES = [
    check_credits_within_debits,
    check_cashback_within_net_spending,
    check_payments_match_issuer,
    check_only_excess_is_queued,
    check_holds_within_requests,
]
