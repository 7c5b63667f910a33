"""One delivered card event, and what was observed around it."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from tests.state_machine.accounts import Account
from tests.state_machine.amounts import ZERO, Rates, convert_to_aud
from tests.state_machine.issuer import (
    CAPTURE_TYPES,
    CREDIT_TYPES,
    HOLD_TYPES,
    SPENDING_REQUEST_TYPES,
    CardEvent,
    PurchaseLog,
    sum_billing_amounts,
)
from tests.state_machine.snapshots import CREDIT_ROW_KINDS


@dataclass(frozen=True)
class Delivery:
    """An event and its response. `account` has the snapshots on either side of it."""

    account: Account
    log: PurchaseLog
    event: CardEvent
    response: dict[str, Any]
    rates: Rates

    def __repr__(self) -> str:
        return f"<{self.event.type} of {self.event.local_amount}: {self.response}>"

    @property
    def is_spending_approval(self) -> bool:
        is_request = self.event.type in SPENDING_REQUEST_TYPES and self.event.local_amount > 0
        return is_request and self.response["approved"] and not self.log.is_voided(self.event)

    @property
    def debit_aud(self) -> Decimal:
        """What this step took from the available balances and from the refunds in the queue."""
        before, after = self.account.before, self.account.after
        queue_change_aud = after.sum_excess_refunds("open") - before.sum_excess_refunds("open")
        balance_change = self.account.compute_row_change("card_purchase", *CREDIT_ROW_KINDS)
        return -convert_to_aud(balance_change, self.rates) - queue_change_aud

    @property
    def prior_debit_aud(self) -> Decimal:
        """What was already held or captured under the event's reference, at most."""
        if self.log.list_linked_events(self.event.reference) == [self.event]:
            return ZERO
        snapshot = self.account.before.filter_by_merchant(self.log.merchant.name)
        return -convert_to_aud(snapshot.sum_rows("card_purchase"), self.rates)

    @property
    def rematched_credit_aud(self) -> Decimal:
        """The credits that stop repaying another purchase's dispute with this event, at most.

        A credit is matched to another purchase until its own reference gets a first charge.
        """
        linked_events = self.log.list_linked_events(self.event.reference)
        others = [event for event in linked_events if event != self.event]
        if sum_billing_amounts(others, *HOLD_TYPES, *CAPTURE_TYPES):
            return ZERO
        dispute_credit_aud = convert_to_aud(self.log.dispute_credits, self.rates)
        return min(sum_billing_amounts(others, *CREDIT_TYPES), dispute_credit_aud)

    @property
    def tolerance_aud(self) -> Decimal:
        return self.log.compute_tolerance_aud(self.rates)


def classify_delivery(delivery: Delivery) -> dict[str, object]:
    """Return, for each special case that a run should reach, whether `delivery` is one."""
    account, log, event = delivery.account, delivery.log, delivery.event
    before = account.before.filter_by_merchant(log.merchant.name)
    after = account.after.filter_by_merchant(log.merchant.name)
    is_approval = delivery.is_spending_approval
    is_unlinked_credit = event.type in CREDIT_TYPES and not event.reference and event.local_amount
    is_unmatched = event in log.list_unmatched_credits()
    is_queued = after.sum_excess_refunds("open") > before.sum_excess_refunds("open")
    credit_aud = convert_to_aud(account.compute_row_change(*CREDIT_ROW_KINDS), delivery.rates)
    return {
        "approval_after_hold_ended": is_approval and before.holds and not before.sum_holds(),
        "approval_in_debt": is_approval and before.get_balance("AUD") < 0,
        "approval_of_late_request": is_approval and log.is_overtaken(event),
        "approval_under_daily_limit": is_approval and account.controls.daily_limit_aud,
        "approval_with_funding_swap": account.compute_row_change("swap"),
        "partial_approval": "approvedAmount" in delivery.response,
        "hold_in_two_wallets": len(after.sum_holds()) > len(before.sum_holds()) > 0,
        "request_after_its_decline": log.is_voided(event),
        "overdraft": after.get_balance("AUD") < 0 <= before.get_balance("AUD"),
        "unlinked_credit_matched": is_unlinked_credit and not is_unmatched,
        "unmatched_credit_paid": is_unmatched and credit_aud > 0,
        "unmatched_credit_queued": is_unmatched and is_queued,
        "credit_taken_back_to_queue": credit_aud < 0 and is_queued,
        "event_after_operator_credit": log.excess_credits or log.dispute_credits,
        "event_after_rate_change": delivery.tolerance_aud > 1,
        "cashback_changed_after_payout": account.compute_row_change("cashback"),
        "event_without_effect": account.after == account.before,
    }
