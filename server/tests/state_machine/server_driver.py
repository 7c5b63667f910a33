"""Sends card events to the signed webhook, and performs other actions through the services."""

import uuid
from collections.abc import Callable
from dataclasses import asdict
from datetime import datetime
from decimal import Decimal
from functools import partial
from typing import Any

from django.db.transaction import atomic

from curlew.cards.services import freeze_card, unfreeze_card, update_card_controls
from curlew.cashback.tasks import pay_due_cashback
from curlew.core.errors import ApiError
from curlew.disputes.amounts import get_credit_unit
from curlew.disputes.decisions import reject_dispute, release_disputed_hold, uphold_dispute
from curlew.disputes.models import Dispute
from curlew.disputes.services import open_dispute
from curlew.gateways.bank_payouts import BankDetails
from curlew.gateways.funding_processor import CardCredentials
from curlew.gateways.rate_feed import RateSnapshot
from curlew.idempotency.models import IdempotencyRecord
from curlew.loads.funding_cards import add_funding_card
from curlew.loads.low_balance.selectors import find_rule, has_pending_top_up
from curlew.loads.low_balance.services import set_auto_top_up
from curlew.loads.models import Load
from curlew.loads.services import (
    cancel_load,
    charge_load,
    create_pending_load,
    poll_load,
    refresh_load,
)
from curlew.loads.tasks import process_low_balances, resolve_pending_loads
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.purchases.models import ExcessRefund, IssuerEvent
from curlew.purchases.services import decide_excess_refund
from curlew.purchases.tasks import release_expired_holds
from curlew.rate_targets.services import create_rate_target
from curlew.rate_targets.tasks import check_rate_targets
from curlew.rates.ingestion import ingest_snapshot
from curlew.rates.jumps import accept_jump
from curlew.rates.models import RateJump
from curlew.sends.models import BankPayout
from curlew.sends.payees import add_bank_payee, get_or_create_app_payee, set_own_account
from curlew.sends.payouts import sync_payout
from curlew.sends.services import PaymentOrder, send_money
from curlew.sends.tasks import resolve_pending_payouts
from curlew.sends.withdrawal_quotes import WithdrawalQuote, quote_withdrawal
from curlew.sends.withdrawals import withdraw_money
from curlew.splits.creation import create_split
from curlew.splits.models import SplitMode, SplitShare
from curlew.splits.payments import pay_share
from curlew.swaps.models import Quote
from curlew.swaps.services import create_quote, execute_quote
from dev.card_events import CARD_EVENTS_PATH, deliver_issuer_webhook
from dev.fakes.bank_payouts import RETURNED_ACCOUNT_NUMBER
from dev.fakes.funding_processor import SampleCard
from dev.processor_events import deliver_processor_webhook
from dev.testing.factories import PASSWORD, create_login
from dev.users import create_dev_user
from tests.state_machine.amounts import Amounts, Rates
from tests.state_machine.issuer import CardEvent, Merchant

# The outcome of an action that was not rejected. Any other outcome is the API's error code.
ACCEPTED = "accepted"
CARD_NUMBERS_BY_CHARGE_OUTCOME = {
    "approved": SampleCard.APPROVED,
    "declined": SampleCard.DECLINED,
    "timeout": SampleCard.TIMEOUT_AFTER_CHARGE,
    "challenged": SampleCard.CHALLENGED,
}


def attempt_action(action: Callable[..., Any], *args: Any) -> tuple[str, Any]:
    """Call `action`, and return its outcome and its result."""
    try:
        return ACCEPTED, action(*args)
    except ApiError as error:
        return error.code, None


def publish_rates(rates: Rates, published_at: datetime, *, is_market_closed: bool = False) -> None:
    ingest_snapshot(snapshot=RateSnapshot(published_at, rates, is_market_closed))
    check_rate_targets()


def accept_rate_jump(currency: str) -> None:
    accept_jump(jump=RateJump.objects.get(currency=currency, state="open"))
    check_rate_targets()


def poll_partners() -> None:
    resolve_pending_loads()
    resolve_pending_payouts()


def read_challenge(load: Load) -> None:
    refresh_load(load=Load.objects.get(id=load.id))


def cancel_challenge(load: Load) -> None:
    cancel_load(load=Load.objects.get(id=load.id))


def poll_challenge(load: Load) -> None:
    poll_load(load=Load.objects.get(id=load.id))


def deliver_processor_event(event: dict[str, Any]) -> None:
    response = deliver_processor_webhook(event)
    assert response.status_code == 204, response.data


def run_top_up_workers() -> list[Load]:
    """Return the loads that the run created."""
    old_ids = list(Load.objects.values_list("id", flat=True))
    process_low_balances()
    deliver_overdue_messages("processor")
    return list(Load.objects.exclude(id__in=old_ids))


def run_hourly_tasks() -> None:
    release_expired_holds()
    pay_due_cashback()


def _compute_part(amount: Decimal, currency: str, percent: int) -> Decimal | None:
    """Return a creditable `percent` of `amount`, or None for all of it."""
    unit = get_credit_unit(currency)
    return None if percent == 100 else max((amount * percent / 100).quantize(unit), unit)


def review_dispute(dispute: Dispute, decision: str, percent: int) -> None:
    dispute = Dispute.objects.get(id=dispute.id)
    amount = _compute_part(dispute.charged_amount, dispute.local_currency, percent)
    decisions = {
        "uphold": partial(uphold_dispute, amount=amount),
        "reject": reject_dispute,
        "release_hold": release_disputed_hold,
    }
    decisions[decision](dispute=dispute, resolution_note="Checked.")


def review_excess_refund(refund_id: uuid.UUID, state: str) -> None:
    decide_excess_refund(excess_refund=ExcessRefund.objects.get(id=refund_id), state=state)


def get_no_effect_reason(event_id: str) -> str:
    return IssuerEvent.objects.get(issuer_ref=event_id).no_effect_reason


class UserDriver:
    """Creates a user, and acts as that user or as the issuer of their card."""

    def __init__(self, name: str, balances: Amounts) -> None:
        dev_user = create_dev_user(legal_name=name, balances=balances)
        self.user, self._card = dev_user.user, dev_user.card
        self._login = create_login(self.user)
        self._funding_cards_by_outcome = {
            outcome: add_funding_card(
                user=self.user, credentials=CardCredentials(number, "12/49", "123")
            )
            for outcome, number in CARD_NUMBERS_BY_CHARGE_OUTCOME.items()
        }
        self._bank_payee, self._returning_bank_payee = (
            add_bank_payee(user=self.user, bank_details=BankDetails(name, "062000", number))
            for number in ["12345678", RETURNED_ACCOUNT_NUMBER]
        )

    def deliver_card_event(self, merchant: Merchant, event: CardEvent) -> dict[str, Any]:
        body = {
            "id": event.id,
            "type": event.type,
            "cardRef": self._card.issuer_ref,
            "authorizationRef": event.reference,
            "localAmount": str(event.local_amount),
            "localCurrency": event.local_currency,
            "billingAmount": str(event.billing_amount),
            "paymentChannel": merchant.channel,
            "isFinal": event.is_final,
            "allowsPartialApproval": event.allows_partial_approval,
            "merchant": {"name": merchant.name, "country": merchant.country, "mcc": merchant.mcc},
        }
        if event.is_dated:
            body["occurredAt"] = event.occurred_at.isoformat()
        if event.request_id:
            body |= {"requestId": event.request_id, "declineReason": "timeout"}
        response = deliver_issuer_webhook(CARD_EVENTS_PATH, body)
        assert response.status_code == 200, response.data
        return dict(response.data)

    def set_card_controls(self, controls: Any) -> None:
        fields = asdict(controls)
        if fields.pop("is_frozen"):
            freeze_card(card=self._card)
        else:
            unfreeze_card(login=self._login, card=self._card)
        update_card_controls(card=self._card, controls=fields)

    def open_dispute(self, row: Any, percent: int) -> Dispute:
        amount = _compute_part(row.local_amount, row.local_currency, percent)
        return open_dispute(
            user=self.user, transaction_id=row.id, reason="not_received", amount=amount
        )

    def load_money(
        self, amount: Decimal, charge_outcome: str, supports_challenge: bool = False
    ) -> Load:
        with atomic():
            record = IdempotencyRecord.objects.create(user=self.user, key=uuid.uuid4().hex)
            load = create_pending_load(
                user=self.user,
                idempotency_record=record,
                amount=amount,
                funding_card_id=self._funding_cards_by_outcome[charge_outcome].id,
                supports_challenge=supports_challenge,
            )
        charge_load(load=load)
        return load

    def start_challenged_load(self, amount: Decimal) -> Load:
        return self.load_money(amount, "challenged", supports_challenge=True)

    def set_auto_top_up(self, terms: Any) -> None:
        fields = asdict(terms)
        set_auto_top_up(
            login=self._login,
            funding_card_id=self._funding_cards_by_outcome[fields.pop("charge_outcome")].id,
            step_up_proof={"password": PASSWORD},
            **fields,
        )

    def is_top_up_paused(self) -> bool:
        return find_rule(user_id=self.user.id).is_paused

    def has_pending_top_up(self) -> bool:
        return has_pending_top_up(user=self.user)

    def send_money(self, recipient: "UserDriver", currency: str, amount: Decimal) -> None:
        payee = get_or_create_app_payee(user=self.user, recipient=recipient.user)
        send_money(payee=payee, order=PaymentOrder(amount, currency, "", is_stepped_up=True))

    def pay_bank_account(self, amount: Decimal, is_returned: bool) -> None:
        payee = self._returning_bank_payee if is_returned else self._bank_payee
        payment = send_money(payee=payee, order=PaymentOrder(amount, "AUD", "", is_stepped_up=True))
        sync_payout(payout_id=payment.debit.bank_payout.id)

    def quote_withdrawal(
        self, currencies: list[str], aud_amount: Decimal | None
    ) -> WithdrawalQuote:
        return quote_withdrawal(user=self.user, currencies=currencies, aud_amount=aud_amount)

    def withdraw_money(self, amount: Decimal, quote_ids: list, is_returned: bool) -> BankPayout:
        payee = self._returning_bank_payee if is_returned else self._bank_payee
        set_own_account(user=self.user, bsb=payee.bsb, account_number=payee.account_number)
        withdrawal = withdraw_money(
            user=self.user,
            payee_id=payee.id,
            amount=amount,
            quote_ids=quote_ids,
            is_stepped_up=True,
        )
        sync_payout(payout_id=withdrawal.payout.id)
        return withdrawal.payout

    def split_bill(self, payer: "UserDriver", currency: str, total: Decimal) -> SplitShare:
        """Split `total` equally with `payer`, and return the payer's share."""
        split = create_split(
            owner=self.user,
            title="Dinner",
            total=total,
            currency=currency,
            mode=SplitMode.EQUAL,
            participants=[{"mobile": self.user.mobile}, {"mobile": payer.user.mobile}],
        )
        return split.shares.get(is_owner=False)

    def pay_share(self, share: SplitShare, quote: Quote | None) -> None:
        quote_id = quote.id if quote else None
        pay_share(user=self.user, share_id=share.id, quote_id=quote_id, is_stepped_up=True)

    def create_quote(self, terms: dict[str, Any]) -> Quote:
        return create_quote(user=self.user, **terms)

    def execute_quote(self, quote: Quote) -> None:
        execute_quote(user=self.user, quote_id=quote.id)

    def create_rate_target(self, terms: dict[str, Any]) -> None:
        create_rate_target(user=self.user, **terms)
