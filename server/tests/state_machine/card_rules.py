"""Rules for the issuer's events and the card's controls."""

from dataclasses import replace
from datetime import UTC, datetime
from decimal import Decimal

import pytest

from tests.state_machine.accounts import Account, CardControls
from tests.state_machine.amounts import ROUNDING_TOLERANCE_AUD, Rates, convert_to_aud
from tests.state_machine.deliveries import Delivery, classify_delivery
from tests.state_machine.event_properties import EVENT_PROPERTIES
from tests.state_machine.generator import MERCHANTS
from tests.state_machine.issuer import SPENDING_REQUEST_TYPES, CardEvent, PurchaseLog, build_event
from tests.state_machine.machine import (
    STEP_DURATION,
    BaseMachine,
    check_unchanged,
    roll_back_changes,
)
from tests.state_machine.server_driver import ACCEPTED
from tests.state_machine.snapshots import Snapshot, take_snapshot


def _compute_values(log: PurchaseLog, snapshot: Snapshot, rates: Rates) -> dict[str, Decimal]:
    """Return the AUD totals that must not depend on the order of the events of `log`."""
    available_aud = convert_to_aud(snapshot.balances, rates)
    values = {
        "available and queued": available_aud + snapshot.sum_excess_refunds("open"),
        "held": convert_to_aud(snapshot.sum_holds(), rates),
        "cashback": snapshot.sum_cashback("pending"),
    }
    # The one exception: several refunds use the day's limit for unmatched refunds as they arrive.
    refund_count = sum(event.type == "refund" for event in log.approved_events)
    if refund_count > 1 and log.list_unmatched_credits():
        return values
    return values | {"available": available_aud}


class CardRules(BaseMachine):
    def __init__(self, *args):
        super().__init__(*args)
        self.purchases: list[tuple[Account, PurchaseLog]] = []
        # Each has the event as it was sent, also after a partial approval.
        self.deliveries: list[Delivery] = []
        # Funding swaps are rare unless this control is on while every wallet still has funds.
        account = self.accounts[0]
        account.controls = CardControls(uses_other_wallets=True)
        account.driver.set_card_controls(account.controls)

    def set_card_controls(self):
        account = self.choose_account()
        account.controls = self.generator.choose_card_controls()
        self.run_step(account.driver.set_card_controls, account.controls)

    def start_purchase(self):
        account, log = self._create_purchase()
        for template in self.generator.choose_event_templates(is_new_purchase=True):
            self._deliver_event(account, log, build_event(log, template, self.rates))

    def continue_purchase(self):
        account, log = self.generator.choice(self.purchases)
        for template in self.generator.choose_event_templates(is_new_purchase=False):
            self._deliver_event(account, log, build_event(log, template, self.rates))

    def repeat_event(self):
        first = self.generator.choice(self.deliveries)
        response = first.account.driver.deliver_card_event(first.log.merchant, first.event)
        self.finish_step("repeat_event", ACCEPTED, first.event.id)
        assert response == first.response
        check_unchanged(*self.accounts)

    def compare_delivery_orders(self):
        """The same approved events, each with its `occurredAt`, leave the same value."""
        account, log = self._create_purchase()
        events = []
        for template in self.generator.choose_event_templates(is_new_purchase=True):
            events.append(build_event(log, replace(template, delay_seconds=0), self.rates))
            self.clock.shift(STEP_DURATION)

        start_time = datetime.now(UTC)
        with roll_back_changes():
            expected_responses = {}
            for event in events:
                expected_responses[event] = account.driver.deliver_card_event(log.merchant, event)
                self.clock.shift(STEP_DURATION)
            expected_snapshot = take_snapshot(account.driver.user)
        self.clock.move_to(start_time)

        reordered_events = self.generator.sample(events, len(events))
        responses = {event: self._deliver_event(account, log, event) for event in reordered_events}
        requests = [event for event in events if event.type in SPENDING_REQUEST_TYPES]
        is_comparable = all(responses[event] == expected_responses[event] for event in requests)
        self.count_cases(two_orders_compared=is_comparable and reordered_events != events)
        if is_comparable:
            values = _compute_values(log, account.after, self.rates)
            expected_values = _compute_values(log, expected_snapshot, self.rates)
            assert values == pytest.approx(
                expected_values, abs=len(events) * ROUNDING_TOLERANCE_AUD
            )

    def _create_purchase(self) -> tuple[Account, PurchaseLog]:
        account, merchant = self.choose_account(), self.generator.choice(MERCHANTS)
        wallet = merchant.currency if account.after.get_balance(merchant.currency) else "AUD"
        rate = self.rates[merchant.currency]
        balance = account.after.get_balance(wallet) * rate / self.rates[wallet]
        log = PurchaseLog(
            id=f"purchase_{len(self.purchases) + 1}",
            merchant=replace(merchant, name=f"{merchant.name} {len(account.purchase_logs) + 1}"),
            price=self.generator.choose_amount().compute_amount(balance, rate, merchant.price_unit),
        )
        account.purchase_logs.append(log)
        self.purchases.append((account, log))
        return account, log

    def _deliver_event(self, account: Account, log: PurchaseLog, event: CardEvent) -> dict:
        response = account.driver.deliver_card_event(log.merchant, event)
        delivery = Delivery(account, log, event, response, self.rates)
        self.deliveries.append(delivery)
        if "approvedAmount" in response:
            assert event.allows_partial_approval
            assert 0 < Decimal(response["approvedAmount"]) < event.local_amount
            event = replace(
                event,
                local_amount=Decimal(response["approvedAmount"]),
                billing_amount=Decimal(response["approvedBillingAmount"]),
            )
        if response["approved"]:
            log.approved_events.append(event)
            log.last_arrived_at = datetime.now(UTC)

        outcome = response["declineReason"] or ACCEPTED
        self.finish_step(event.type, outcome, log.merchant.name, event)
        check_unchanged(self.get_other_account(account))
        delivery = replace(delivery, event=event)
        for check_property in EVENT_PROPERTIES:
            check_property(delivery)
        self.count_cases(**classify_delivery(delivery))
        return response
