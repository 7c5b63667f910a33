"""One client's random money actions, and its own record of what the responses told it."""

import uuid
from collections import Counter, defaultdict
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from decimal import ROUND_DOWN, Decimal
from random import Random
from threading import Event

from curlew.reconciliation.models import Partner
from curlew.sends.withdrawals import PAYOUT_REFERENCE
from curlew.swaps.errors import QuoteExpiredError
from dev.card_events import build_card_event
from dev.fakes.bank_payouts import RETURNED_ACCOUNT_NUMBER
from dev.processor_events import build_processor_event
from dev.production_stack.client import RejectedRequestError
from dev.production_stack.partners import derive_charge_ref
from dev.production_stack.settlements import MockSettlements
from dev.production_stack.users import StackUser
from dev.testing.purchases import PARIS_RESTAURANT

CENT = Decimal("0.01")
CURRENCIES = ["AUD", "EUR"]
AUD_PER_EUR = Decimal("1.65")
CASHBACK_RATE = Decimal("0.02")
OPEN_ACCOUNT_NUMBER = "12345678"

# The opening amounts cover MAX_ACTION_COUNT actions, so a funds or cap error is a fault.
MAX_ACTION_COUNT = 500
OPENING_LOAD_AUD = Decimal(7_000)
OPENING_SWAP_AUD = Decimal(4_000)
ACTION_INTERVAL_SECONDS = 0.5

PURCHASE_EVENT_SEQUENCES = [
    ["authorization"],
    ["authorization", "reversal"],
    ["authorization", "capture"],
    ["authorization", "capture", "refund"],
    ["capture", "authorization"],
]
CHARGEBACK_EVENT_SEQUENCES = [
    ["chargeback_debited"],
    ["chargeback_debited", "chargeback_reversed"],
    ["chargeback_reversed", "chargeback_debited"],
]


def _create_totals() -> defaultdict:
    return defaultdict(Decimal)


@dataclass
class ClientRecord:
    action_counts: Counter[str] = field(default_factory=Counter)
    # By user id and currency. A send also changes its recipient's balance.
    balance_changes: dict[tuple[str, str], Decimal] = field(default_factory=_create_totals)
    # By the key that the funding processor gets.
    loads_by_key: dict[str, Decimal] = field(default_factory=dict)
    # The reference and the amount of each.
    payouts: list[tuple[str, Decimal]] = field(default_factory=list)
    held_eur: Decimal = Decimal(0)
    spent_eur: Decimal = Decimal(0)
    cashback_aud: Decimal = Decimal(0)


class Workload:
    def __init__(
        self,
        user: StackUser,
        recipients: list[StackUser],
        settlements: MockSettlements,
        random: Random,
    ) -> None:
        self.user = user
        self.record = ClientRecord()
        self._recipients = recipients
        self._settlements = settlements
        self._random = random
        self._payee_ids_by_account_number: dict[str, str] = {}

    def prepare_account(self) -> None:
        self._load_money(OPENING_LOAD_AUD)
        self._swap_money(OPENING_SWAP_AUD, "AUD", "EUR")
        for account_number in [OPEN_ACCOUNT_NUMBER, RETURNED_ACCOUNT_NUMBER]:
            body = {"kind": "bank", "name": "Lan", "bsb": "062000", "accountNumber": account_number}
            payee = self.user.client.send_request("POST", "/payees", body)
            self._payee_ids_by_account_number[account_number] = payee["id"]

    def run_actions(self, stop_event: Event) -> None:
        actions: list[Callable[[Decimal], object]] = [
            self._load_money,
            self._charge_back_load,
            self._swap_random_pair,
            self._send_money,
            self._pay_bank_account,
            self._withdraw_money,
            self._pay_merchant,
        ]
        for _ in range(MAX_ACTION_COUNT):
            if stop_event.wait(self._random.uniform(0, 2 * ACTION_INTERVAL_SECONDS)):
                return
            amount = self._random.randint(1_000, 1_500) * CENT
            self._random.choice(actions)(amount)

    def _record_change(self, currency: str, amount: Decimal) -> None:
        self.record.balance_changes[self.user.id, currency] += amount

    def _load_money(self, amount: Decimal) -> str:
        """Return the processor's reference of the charge."""
        key = str(uuid.uuid4())
        self.user.load_money(amount, key)
        self._record_change("AUD", amount)
        processor_key = f"{self.user.id}:{key}"
        self.record.loads_by_key[processor_key] = amount
        self.record.action_counts["loads"] += 1
        return derive_charge_ref(processor_key)

    def _charge_back_load(self, amount: Decimal) -> None:
        charge_ref = self._load_money(amount)
        for event_type in self._random.choice(CHARGEBACK_EVENT_SEQUENCES):
            event = build_processor_event(event_type, charge_ref, amount)
            self.user.client.send_processor_event(event)
            change = amount if event_type == "chargeback_reversed" else -amount
            self._record_change("AUD", change)
            self._settlements.record_event(
                Partner.FUNDING_PROCESSOR, event["id"], "dispute", change
            )
            self.record.action_counts["chargeback events"] += 1

    def _swap_money(self, amount: Decimal, from_currency: str, to_currency: str) -> None:
        swap = self.user.swap_money(amount, from_currency, to_currency)
        self._record_change(from_currency, -amount)
        self._record_change(to_currency, Decimal(swap["buyAmount"]))
        self.record.action_counts["swaps"] += 1

    @contextmanager
    def _count_expired_quote(self) -> Iterator[None]:
        try:
            yield
        except RejectedRequestError as error:
            # An outage can outlast a quote.
            if error.code != QuoteExpiredError.code:
                raise
            self.record.action_counts["expired quotes"] += 1

    def _swap_random_pair(self, amount: Decimal) -> None:
        with self._count_expired_quote():
            self._swap_money(amount, *self._random.sample(CURRENCIES, 2))

    def _send_money(self, amount: Decimal) -> None:
        recipient, currency = self._random.choice(self._recipients), self._random.choice(CURRENCIES)
        body = {"mobile": recipient.mobile, "currency": currency, "amount": str(amount)}
        self.user.client.post_money_action("/sends", body)
        self._record_change(currency, -amount)
        self.record.balance_changes[recipient.id, currency] += amount
        self.record.action_counts["sends"] += 1

    def _pay_bank_account(self, amount: Decimal) -> None:
        account_number = self._random.choice(list(self._payee_ids_by_account_number))
        reference = self._random.randbytes(8).hex()
        body = {
            "payeeId": self._payee_ids_by_account_number[account_number],
            "currency": "AUD",
            "amount": str(amount),
            "reference": reference,
        }
        self.user.client.post_money_action("/sends", body)
        self._record_payout(account_number, reference, amount)
        self.record.action_counts["bank payouts"] += 1

    def _withdraw_money(self, amount: Decimal) -> None:
        """Withdraw a tenth of `amount` from AUD, and the JPY that as much again buys."""
        # Larger amounts would take the day's payouts above the threshold of payout review.
        amount = (amount / 10).quantize(CENT)
        client = self.user.client
        account_number = self._random.choice(list(self._payee_ids_by_account_number))
        bank_account = {"bsb": "062000", "accountNumber": account_number}
        payee = client.send_request("PUT", "/payees/own", bank_account)["payee"]
        with self._count_expired_quote():
            self._swap_money(amount, "AUD", "JPY")
            selection = {"currencies": ["AUD", "JPY"], "audAmount": str(amount)}
            quote = client.send_request("POST", "/withdrawal-quotes", selection)
            body = {
                "payeeId": payee["id"],
                "amount": quote["amount"],
                "quoteIds": quote["quoteIds"],
            }
            for swap in client.post_money_action("/withdrawals", body)["swaps"]:
                self._record_change("JPY", -Decimal(swap["sellAmount"]))
                self._record_change("AUD", Decimal(swap["buyAmount"]))
            self._record_payout(account_number, PAYOUT_REFERENCE, Decimal(quote["amount"]))
            self.record.action_counts["withdrawals"] += 1

    def _record_payout(self, account_number: str, reference: str, amount: Decimal) -> None:
        if account_number != RETURNED_ACCOUNT_NUMBER:
            self._record_change("AUD", -amount)
        self.record.payouts.append((reference, amount))

    def _send_purchase_events(self, event_types: list[str], amount: Decimal) -> Decimal:
        """Send the events of one purchase of `amount` in EUR, and return its billing amount."""
        authorization_ref = f"auth_{uuid.uuid4().hex}"
        billing_amount = (amount * AUD_PER_EUR).quantize(CENT)
        for event_type in event_types:
            event = build_card_event(
                card_ref=self.user.card_ref,
                event_type=event_type,
                authorization_ref=authorization_ref,
                local_amount=str(amount),
                local_currency="EUR",
                billing_amount=str(billing_amount),
                merchant=PARIS_RESTAURANT,
            )
            if decline_reason := self.user.client.send_card_event(event)["declineReason"]:
                raise RuntimeError(f"Event {event['id']} was declined: {decline_reason}")
            self.record.action_counts["card events"] += 1
            if event_type in ("capture", "refund"):
                change = billing_amount if event_type == "refund" else -billing_amount
                self._settlements.record_event(Partner.CARD_ISSUER, event["id"], event_type, change)
        return billing_amount

    def _record_cashback(self, billing_amount: Decimal) -> None:
        self.record.cashback_aud += (billing_amount * CASHBACK_RATE).quantize(CENT, ROUND_DOWN)

    def _pay_merchant(self, amount: Decimal) -> None:
        event_types = self._random.choice(PURCHASE_EVENT_SEQUENCES)
        billing_amount = self._send_purchase_events(event_types, amount)
        if event_types[-1] in ("reversal", "refund"):
            return
        self._record_change("EUR", -amount)
        if "capture" in event_types:
            self.record.spent_eur += amount
            self._record_cashback(billing_amount)
        else:
            self.record.held_eur += amount
