"""What must be true of each card event that the webhook acknowledges."""

from collections import defaultdict
from decimal import Decimal

from tests.state_machine.accounts import DailyTotals, get_sydney_date
from tests.state_machine.amounts import (
    ROUNDING_TOLERANCE_AUD,
    ZERO,
    convert_to_aud,
    select_positive,
    subtract_amounts,
)
from tests.state_machine.deliveries import Delivery
from tests.state_machine.issuer import DECLINABLE_TYPES, HOLD_TYPES, sum_local_amounts
from tests.state_machine.purchase_properties import compute_uncovered_credits
from tests.state_machine.server_driver import get_no_effect_reason
from tests.state_machine.snapshots import CREDIT_ROW_KINDS

DAILY_UNMATCHED_REFUND_LIMIT_AUD = 500


def _list_blocking_controls(delivery: Delivery) -> list[str]:
    """Return the decline reasons of the card's controls that apply to the merchant."""
    controls, merchant = delivery.account.controls, delivery.log.merchant
    is_dcc = delivery.event.local_currency == "AUD" and merchant.country != "AU"
    conditions = {
        "card_frozen": controls.is_frozen,
        "in_store_disabled": merchant.channel == "in_store" and not controls.is_in_store_enabled,
        "online_disabled": merchant.channel == "online" and not controls.is_online_enabled,
        "atm_disabled": merchant.channel == "atm" and not controls.is_atm_enabled,
        "dcc_blocked": is_dcc and controls.is_dcc_blocked,
    }
    return [reason for reason, is_blocking in conditions.items() if is_blocking]


def _add_to_daily_total(delivery: Delivery, totals: DailyTotals, amount_aud: Decimal) -> Decimal:
    """Add `amount_aud` to `totals`, and return the day's total over all of the user's logs."""
    # A server may date a late event by either time, so only events that share both are summed.
    dates = (
        get_sydney_date(delivery.log.last_arrived_at),
        get_sydney_date(delivery.event.occurred_at),
    )
    totals[delivery.log.id][dates] += amount_aud - ROUNDING_TOLERANCE_AUD
    return sum(log_totals[dates] for log_totals in totals.values())


def check_approval_lowers_balance(delivery: Delivery) -> None:
    """An approval lowers the available balance by its amount, unless that was already debited."""
    event = delivery.event
    if delivery.is_spending_approval and not delivery.log.is_overtaken(event):
        prior_debit_aud = ZERO if event.type == "increment" else delivery.prior_debit_aud
        min_debit_aud = event.billing_amount - prior_debit_aud - delivery.rematched_credit_aud
        assert delivery.debit_aud >= min_debit_aud - delivery.tolerance_aud
        assert delivery.debit_aud <= event.billing_amount + delivery.tolerance_aud


def check_approval_has_funds(delivery: Delivery) -> None:
    """This also covers a request that holds nothing because a later event has ended it."""
    if delivery.is_spending_approval:
        balances = select_positive(delivery.account.before.balances)
        funds_aud = convert_to_aud(balances, delivery.rates) + delivery.prior_debit_aud
        assert delivery.event.billing_amount <= funds_aud + delivery.tolerance_aud


def check_approval_does_not_overdraw(delivery: Delivery) -> None:
    """An approval neither creates nor deepens a debt, and leaves an existing debt covered."""
    account = delivery.account
    # A request that its purchase's hold already covers can still change a refund's value.
    is_debit = delivery.debit_aud > 0 and account.compute_row_change("card_purchase")
    if not (delivery.is_spending_approval and is_debit):
        return
    # A request can reveal that an earlier refund was too large. Taking that back may overdraw.
    credit_change = account.compute_row_change(*CREDIT_ROW_KINDS, "cashback")
    withdrawn_credits = subtract_amounts(credit_change, select_positive(credit_change))
    balances = subtract_amounts(account.after.balances, withdrawn_credits)
    assert balances.get("AUD", ZERO) >= min(account.before.get_balance("AUD"), ZERO)
    assert convert_to_aud(balances, delivery.rates) >= -ROUNDING_TOLERANCE_AUD


def check_approval_respects_controls(delivery: Delivery) -> None:
    if delivery.is_spending_approval:
        reasons = _list_blocking_controls(delivery)
        # A purchase that has already started may continue past the DCC block.
        has_started = delivery.log.approved_events != [delivery.event]
        assert reasons == [] or (has_started and reasons == ["dcc_blocked"])


def check_approvals_within_daily_limit(delivery: Delivery) -> None:
    totals = delivery.account.approved_totals
    if select_positive(delivery.account.compute_row_change("card_purchase")):
        # A release can free some of the limit, so the log's earlier approvals stop counting.
        totals[delivery.log.id].clear()
    elif delivery.is_spending_approval and delivery.debit_aud > delivery.tolerance_aud:
        amount_aud = min(delivery.debit_aud, delivery.event.billing_amount)
        total_aud = _add_to_daily_total(delivery, totals, amount_aud)
        limit_aud = delivery.account.controls.daily_limit_aud
        assert limit_aud is None or total_aud <= limit_aud


def check_unmatched_refunds_within_daily_limit(delivery: Delivery) -> None:
    account, log = delivery.account, delivery.log
    before, after = (
        compute_uncovered_credits(log, snapshot.filter_by_merchant(log.merchant.name))
        for snapshot in [account.before, account.after]
    )
    increase_aud = convert_to_aud(subtract_amounts(after, before), delivery.rates)
    if increase_aud < 0:
        account.unmatched_totals[log.id].clear()
    elif increase_aud > 0 and delivery.event in log.list_unmatched_credits():
        total_aud = _add_to_daily_total(delivery, account.unmatched_totals, increase_aud)
        assert total_aud <= DAILY_UNMATCHED_REFUND_LIMIT_AUD


def check_decline_is_justified(delivery: Delivery) -> None:
    """Only a request is declined, for a reason that is true, and it moves nothing."""
    account, event, reason = delivery.account, delivery.event, delivery.response["declineReason"]
    if delivery.response["approved"]:
        return
    assert event.type in DECLINABLE_TYPES
    assert account.compute_balance_change() == {}
    assert account.after.sum_holds() == account.before.sum_holds()
    if reason == "insufficient_funds":
        aud_balance = account.before.get_balance("AUD")
        assert event.billing_amount + delivery.tolerance_aud > aud_balance
        if aud_balance >= 0 and not delivery.log.approved_events:
            assert event.local_amount > account.before.get_balance(event.local_currency)
    elif reason == "daily_limit_exceeded":
        assert account.controls.daily_limit_aud is not None
    elif not delivery.log.is_voided(event):
        assert reason in _list_blocking_controls(delivery)


def check_debit_stays_in_its_wallet(delivery: Delivery) -> None:
    """No wallet pays more than the event's amount, as it would if an earlier debit moved to it."""
    event, log = delivery.event, delivery.log
    if event.type != "decline" and log.has_one_purchase() and not log.is_overtaken(event):
        max_debits_aud = defaultdict(lambda: event.billing_amount + delivery.tolerance_aud)
        if len({other.local_currency for other in log.approved_events}) > 1:
            # The exception: a currency with under a tenth of the billed total is paid from AUD.
            max_debits_aud["AUD"] += (delivery.prior_debit_aud + event.billing_amount) / 10
            # A refund reversal is no part of that total, even if it reverses no refund.
            if not sum_local_amounts(log.approved_events, "refund"):
                max_debits_aud["AUD"] += sum(
                    other.billing_amount
                    for other in log.approved_events
                    if other.type == "refund_reversal"
                )
        for currency, change in delivery.account.compute_row_change("card_purchase").items():
            assert -change / delivery.rates[currency] <= max_debits_aud[currency]


def check_reversal_returns_money(delivery: Delivery) -> None:
    """A reversal lowers an open hold, or the price of a purchase that never had one."""
    event, log = delivery.event, delivery.log
    if event.type != "reversal" or not log.has_one_purchase() or log.is_overtaken(event):
        return
    before = delivery.account.before.filter_by_merchant(log.merchant.name)
    reversible_aud = convert_to_aud(before.sum_holds(), delivery.rates)
    has_other_debits = sum_local_amounts(log.list_events(), *HOLD_TYPES, "refund_reversal") > 0
    if not has_other_debits and not log.dispute_credits:
        reversible_aud = delivery.prior_debit_aud
    assert -delivery.debit_aud >= min(event.billing_amount, reversible_aud) - delivery.tolerance_aud


def check_inquiry_reports_own_funds(delivery: Delivery) -> None:
    account, response = delivery.account, delivery.response
    if delivery.event.type == "balance_inquiry" and response["approved"]:
        available = {response["availableCurrency"]: Decimal(response["availableAmount"])}
        funds_aud = max(convert_to_aud(account.after.balances, delivery.rates), ZERO)
        assert 0 <= convert_to_aud(available, delivery.rates) <= funds_aud + ROUNDING_TOLERANCE_AUD
        assert account.compute_balance_change() == {}


def check_event_is_accounted_for(delivery: Delivery) -> None:
    """An acknowledged event has an effect, a queue entry or a recorded reason for neither."""
    if delivery.account.after == delivery.account.before and delivery.response["approved"]:
        assert get_no_effect_reason(delivery.event.id)


EVENT_PROPERTIES = [
    check_approval_lowers_balance,
    check_approval_has_funds,
    check_approval_does_not_overdraw,
    check_approval_respects_controls,
    check_approvals_within_daily_limit,
    check_unmatched_refunds_within_daily_limit,
    check_decline_is_justified,
    check_debit_stays_in_its_wallet,
    check_reversal_returns_money,
    check_inquiry_reports_own_funds,
    check_event_is_accounted_for,
]
