"""Applies each generated step to the server and to the reference model, and compares them."""

from collections import Counter
from collections.abc import Sequence
from contextlib import ExitStack
from datetime import UTC, datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal
from functools import cache

import time_machine
from django.db import connection, transaction
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, precondition, rule

from curlew.back_office.ledger_verification import build_violation_queries, find_ledger_violations
from curlew.cashback.models import MonthlyCashbackTotal
from curlew.ledger.models import Wallet
from tests.state_machine.model import DAILY_LOAD_CAP, Exchange, ReferenceModel
from tests.state_machine.model_cards import Account, CardEvent, Purchase
from tests.state_machine.model_money import ACCEPTED, CENT, WALLET_UNITS, Price
from tests.state_machine.server_driver import CARD_NUMBERS_BY_CHARGE_OUTCOME, Customer, ServerDriver
from tests.state_machine.strategies import (
    BASE_RATES,
    AmountFormula,
    account_pairs,
    accounts,
    amount_formulas,
    currencies,
    currency_pairs,
    durations,
    merchants,
    rate_tables,
    sample_from_model,
)

# One minute before February starts in Sydney, and two months before daylight saving ends.
START_TIME = datetime(2027, 1, 31, 12, 59, tzinfo=UTC)
OPENING_BALANCES = {
    "AUD": Decimal(500),
    "EUR": Decimal(150),
    "JPY": Decimal(8_000),
    "IDR": Decimal(900_000),
}
MIN_LOAD_AMOUNT = Decimal(10)
PARTNER_POLLING_INTERVAL = timedelta(seconds=30)


@cache
def compile_violation_queries() -> list[tuple[str, tuple]]:
    return [rows.query.sql_with_params() for rows in build_violation_queries().values()]


def has_ledger_violation() -> bool:
    """Run the queries of `find_ledger_violations`. Compiling them takes as long as a step."""
    with connection.cursor() as cursor:
        for sql, params in compile_violation_queries():
            cursor.execute(sql, params)
            if cursor.fetchone() is not None:
                return True
    return False


def list_captured_purchases(model: ReferenceModel) -> list[Purchase]:
    return [purchase for purchase in model.purchases if purchase.captured.local]


def list_disputed_purchases(model: ReferenceModel) -> list[Purchase]:
    return [purchase for purchase in model.purchases if purchase.is_disputed]


purchases = sample_from_model(lambda model: model.purchases)
share_indexes = sample_from_model(lambda model: range(len(model.shares)))
requires_purchase = precondition(lambda machine: machine.model.purchases)
requires_share = precondition(lambda machine: machine.model.shares)


class MoneyStateMachine(RuleBasedStateMachine):
    """One example. It runs in a database transaction that is rolled back afterwards."""

    def __init__(self, customers: Sequence[Customer], step_counts: Counter) -> None:
        """`step_counts` receives the number of steps by rule name and outcome."""
        super().__init__()
        self.step_counts = step_counts
        self.event_outcomes: dict[CardEvent, str] = {}
        self.exit_stack = ExitStack()
        self.clock = self.exit_stack.enter_context(time_machine.travel(START_TIME, tick=False))
        self.exit_stack.enter_context(transaction.atomic())

        names = [customer.user.legal_name for customer in customers]
        model_accounts = [Account(name, dict(OPENING_BALANCES)) for name in names]
        self.model = ReferenceModel(model_accounts, START_TIME, BASE_RATES)
        self.server = ServerDriver(customers)
        self.server.publish_rates(BASE_RATES)

    def teardown(self):
        transaction.set_rollback(True)
        self.exit_stack.close()

    @invariant()
    def check_ledger(self):
        # Runs the deferred triggers that a commit would.
        connection.check_constraints()
        assert not has_ledger_violation(), find_ledger_violations()

    @invariant()
    def check_wallets(self):
        expected = {
            (
                self.server.get_user(account).id,
                wallet,
                account.get_balance(wallet),
                account.get_held_amount(wallet),
            )
            for account in self.model.accounts
            for wallet in WALLET_UNITS
        }
        wallets = Wallet.objects.filter(currency__in=WALLET_UNITS)
        assert set(wallets.values_list("user", "currency", "balance", "held_amount")) == expected

    @invariant()
    def check_cashback(self):
        all_totals = list(MonthlyCashbackTotal.objects.all())
        for account in self.model.accounts:
            user_id = self.server.get_user(account).id
            totals = [total for total in all_totals if total.user_id == user_id]
            pending_aud = sum(total.earned_aud - total.paid_aud for total in totals)
            assert pending_aud == account.sum_cashback(is_paid=False)
            assert sum(total.paid_aud for total in totals) == account.sum_cashback(is_paid=True)

    @rule(
        account=accounts,
        formula=amount_formulas,
        charge_outcome=st.sampled_from(list(CARD_NUMBERS_BY_CHARGE_OUTCOME)),
    )
    def load_money(self, account, formula, charge_outcome):
        amount = self._compute_amount(formula, self.model.get_remaining_load_cap(account), "AUD")
        args = account, min(max(amount, MIN_LOAD_AMOUNT), DAILY_LOAD_CAP), charge_outcome
        self._record_step("load", self.server.load_money(*args), self.model.load_money(*args))

    @rule(account=accounts, pair=currency_pairs, formula=amount_formulas, is_sale=st.booleans())
    def swap_money(self, account, pair, formula, is_sale):
        source, target = pair
        balance, rates = account.get_balance(source), self.model.units_per_aud
        if is_sale:
            exchange = Exchange(*pair, sell_amount=self._compute_amount(formula, balance, source))
        else:
            limit = balance * rates[target] / rates[source]
            exchange = Exchange(*pair, buy_amount=self._compute_amount(formula, limit, target))
        args = account, exchange
        self._record_step("swap", self.server.swap_money(*args), self.model.swap_money(*args))

    @rule(pair=account_pairs, currency=currencies, formula=amount_formulas)
    def send_money(self, pair, currency, formula):
        sender, recipient = pair
        amount = self._compute_amount(formula, sender.get_balance(currency), currency)
        args = sender, recipient, currency, amount
        self._record_step("send", self.server.send_money(*args), self.model.send_money(*args))

    @rule(sender=accounts, formula=amount_formulas, is_returned=st.booleans())
    def pay_bank_account(self, sender, formula, is_returned):
        limit = min(sender.get_balance("AUD"), self.model.get_remaining_send_cap(sender))
        args = sender, self._compute_amount(formula, limit, "AUD"), is_returned
        expected = self.model.pay_bank_account(*args)
        self._record_step("bank payout", self.server.pay_bank_account(*args), expected)

    @rule(owner=accounts, currency=currencies, formula=amount_formulas)
    def split_bill(self, owner, currency, formula):
        args = owner, currency, self._compute_amount(formula, owner.get_balance(currency), currency)
        self._record_step("split", self.server.split_bill(*args), self.model.split_bill(*args))

    @requires_share
    @rule(index=share_indexes, wallet=currencies)
    def pay_share(self, index, wallet):
        expected = self.model.pay_share(self.model.shares[index], wallet)
        self._record_step("share payment", self.server.pay_share(index, wallet), expected)

    @requires_share
    @rule(index=share_indexes)
    def cancel_share(self, index):
        expected = self.model.cancel_share(self.model.shares[index])
        self._record_step("share cancellation", self.server.cancel_share(index), expected)

    @rule(account=accounts, is_frozen=st.sampled_from([False, False, False, True]))
    def set_card_frozen(self, account, is_frozen):
        expected = self.model.set_card_frozen(account, is_frozen)
        self._record_step("card freeze", self.server.set_card_frozen(account, is_frozen), expected)

    @rule(account=accounts, merchant=merchants, formula=amount_formulas)
    def authorize_purchase(self, account, merchant, formula):
        purchase = self.model.add_purchase(account, merchant)
        self._send_event(purchase, "authorization", self._price_by_balance(purchase, formula))

    @rule(
        account=accounts,
        merchant=merchants,
        event_type=st.sampled_from(["capture", "increment", "reversal", "expiry", "refund"]),
        formula=amount_formulas,
    )
    def send_event_before_authorization(self, account, merchant, event_type, formula):
        purchase = self.model.add_purchase(account, merchant)
        self._send_event(purchase, event_type, self._price_by_balance(purchase, formula))

    @requires_purchase
    @rule(
        purchase=purchases,
        event_type=st.sampled_from(["increment", "authorization"]),
        formula=amount_formulas | st.none(),
    )
    def request_further_hold(self, purchase, event_type, formula):
        """With no `formula`, the request is a card check for zero."""
        price = self._price_by_balance(purchase, formula) if formula else Price()
        self._send_event(purchase, event_type, price)

    @requires_purchase
    @rule(
        purchase=purchases,
        event_type=st.sampled_from(["reversal", "expiry"]),
        formula=amount_formulas,
    )
    def release_hold(self, purchase, event_type, formula):
        price = self._compute_price(purchase, formula, purchase.hold.local)
        self._send_event(purchase, event_type, price)

    @requires_purchase
    @rule(purchase=purchases, formula=amount_formulas, is_final=st.booleans())
    def capture_purchase(self, purchase, formula, is_final):
        price = self._compute_price(purchase, formula, purchase.hold.local)
        self._send_event(purchase, "capture", price, is_final=is_final)

    @requires_purchase
    @rule(purchase=purchases, formula=amount_formulas)
    def refund_purchase(self, purchase, formula):
        price = self._compute_price(purchase, formula, purchase.retained.local)
        self._send_event(purchase, "refund", price)

    @requires_purchase
    @rule(data=st.data())
    def repeat_event(self, data):
        event, first_outcome = data.draw(st.sampled_from(list(self.event_outcomes.items())))
        self._record_step("repeated event", self.server.process_card_event(event), first_outcome)

    @precondition(lambda machine: list_captured_purchases(machine.model))
    @rule(purchase=sample_from_model(list_captured_purchases))
    def open_dispute(self, purchase):
        self._record_step("dispute", self.server.open_dispute(purchase), purchase.open_dispute())

    @precondition(lambda machine: list_disputed_purchases(machine.model))
    @rule(purchase=sample_from_model(list_disputed_purchases), is_upheld=st.booleans())
    def resolve_dispute(self, purchase, is_upheld):
        actual = self.server.resolve_dispute(purchase, is_upheld)
        expected = self.model.resolve_dispute(purchase, is_upheld)
        self._record_step("dispute decision", actual, expected)

    @rule(duration=durations, rates=rate_tables, is_feed_up=st.sampled_from([True, True, False]))
    def advance_clock(self, duration, rates, is_feed_up):
        self.clock.shift(PARTNER_POLLING_INTERVAL)
        self.server.run_partner_polling_tasks()
        self.clock.shift(duration - PARTNER_POLLING_INTERVAL)
        self.server.run_hourly_tasks()
        self.model.advance_clock(duration)
        if is_feed_up:
            self.server.publish_rates(rates)
            self.model.publish_rates(rates)
        self.step_counts["clock", ACCEPTED] += 1

    def _record_step(self, rule_name: str, actual_outcome: str, expected_outcome: str) -> None:
        assert actual_outcome == expected_outcome
        self.step_counts[rule_name, expected_outcome] += 1

    def _compute_amount(self, formula: AmountFormula, limit: Decimal, currency: str) -> Decimal:
        rate = self.model.units_per_aud[currency]
        return formula.compute_amount(limit, rate, WALLET_UNITS[currency])

    def _compute_price(self, purchase: Purchase, formula: AmountFormula, limit: Decimal) -> Price:
        rate = self.model.units_per_aud[purchase.merchant.currency]
        local = formula.compute_amount(limit, rate, purchase.merchant.price_unit)
        return Price(local, (local / rate).quantize(CENT, ROUND_HALF_UP))

    def _price_by_balance(self, purchase: Purchase, formula: AmountFormula) -> Price:
        wallet, rates = purchase.merchant.preferred_wallet, self.model.units_per_aud
        rate = rates[purchase.merchant.currency] / rates[wallet]
        return self._compute_price(purchase, formula, purchase.account.get_balance(wallet) * rate)

    def _send_event(
        self, purchase: Purchase, event_type: str, price: Price, *, is_final: bool = False
    ) -> None:
        event = CardEvent(f"evt_{len(self.event_outcomes)}", event_type, purchase, price, is_final)
        expected = self.event_outcomes[event] = self.model.process_card_event(event)
        self._record_step(event_type, self.server.process_card_event(event), expected)
