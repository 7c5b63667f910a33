"""Performs the reference model's actions through the server's services and periodic tasks."""

import uuid
from collections.abc import Callable, Sequence
from dataclasses import asdict, dataclass
from decimal import Decimal
from functools import wraps

from django.db.transaction import atomic
from django.utils import timezone

from curlew.cards.models import Card
from curlew.cards.services import freeze_card, unfreeze_card
from curlew.cashback.tasks import pay_due_cashback
from curlew.core.errors import ApiError
from curlew.disputes.services import open_dispute, reject_dispute, uphold_dispute
from curlew.gateways.bank_payouts import BankDetails
from curlew.gateways.funding_processor import CardCredentials
from curlew.gateways.rate_feed import RateSnapshot
from curlew.idempotency.models import IdempotencyRecord
from curlew.idempotency.money_actions import build_stored_response
from curlew.loads.funding_cards import add_funding_card
from curlew.loads.models import FundingCard
from curlew.loads.services import charge_load, create_pending_load
from curlew.loads.tasks import resolve_pending_loads
from curlew.purchases.events import CardEvent
from curlew.purchases.merchants import Merchant
from curlew.purchases.models import Purchase
from curlew.purchases.services import process_card_event
from curlew.purchases.tasks import release_expired_holds
from curlew.rates.services import store_rates
from curlew.sends.models import Payee
from curlew.sends.payees import add_bank_payee, get_or_create_app_payee
from curlew.sends.payouts import sync_payout
from curlew.sends.services import PaymentOrder, send_money
from curlew.sends.tasks import resolve_pending_payouts
from curlew.splits.creation import create_split
from curlew.splits.models import SplitMode, SplitShare
from curlew.splits.payments import pay_share
from curlew.splits.services import cancel_share
from curlew.swaps.services import create_quote, execute_quote
from curlew.users.models import User
from dev.fakes.bank_payouts import RETURNED_ACCOUNT_NUMBER
from dev.fakes.funding_processor import SampleCard
from dev.users import create_dev_user
from tests.state_machine import model_cards
from tests.state_machine.model import Exchange
from tests.state_machine.model_cards import Account
from tests.state_machine.model_money import ACCEPTED

CARD_NUMBERS_BY_CHARGE_OUTCOME = {
    "approved": SampleCard.APPROVED,
    "declined": SampleCard.DECLINED,
    "timeout": SampleCard.TIMEOUT_AFTER_CHARGE,
}


@dataclass(frozen=True)
class Customer:
    """The server's records for one Account of the model."""

    user: User
    card: Card
    funding_cards_by_outcome: dict[str, FundingCard]
    bank_payee: Payee
    returning_bank_payee: Payee


def create_customer(name: str, balances: dict[str, Decimal]) -> Customer:
    dev_user = create_dev_user(legal_name=name, balances=balances)
    user = dev_user.user
    return Customer(
        user=user,
        card=dev_user.card,
        funding_cards_by_outcome={
            outcome: add_funding_card(
                user=user, credentials=CardCredentials(number, "12/49", "123")
            )
            for outcome, number in CARD_NUMBERS_BY_CHARGE_OUTCOME.items()
        },
        bank_payee=add_bank_payee(user=user, bank_details=BankDetails(name, "062000", "12345678")),
        returning_bank_payee=add_bank_payee(
            user=user, bank_details=BankDetails(name, "062000", RETURNED_ACCOUNT_NUMBER)
        ),
    )


def return_outcome(action: Callable[..., str | None]) -> Callable[..., str]:
    """Make `action` return the code that it raises or returns, and otherwise ACCEPTED."""

    @wraps(action)
    def run_action(*args: object) -> str:
        try:
            return action(*args) or ACCEPTED
        except ApiError as error:
            return error.code

    return run_action


class ServerDriver:
    def __init__(self, customers: Sequence[Customer]) -> None:
        self._customers = {customer.user.legal_name: customer for customer in customers}
        # In the order of the model's `shares`.
        self._shares: list[SplitShare] = []

    def get_user(self, account: Account) -> User:
        return self._customers[account.name].user

    def publish_rates(self, units_per_aud: dict[str, Decimal]) -> None:
        store_rates(snapshot=RateSnapshot(timezone.now(), units_per_aud))

    def run_partner_polling_tasks(self) -> None:
        resolve_pending_loads()
        resolve_pending_payouts()

    def run_hourly_tasks(self) -> None:
        release_expired_holds()
        pay_due_cashback()

    @return_outcome
    def load_money(self, account: Account, amount: Decimal, charge_outcome: str) -> str | None:
        customer = self._customers[account.name]
        with atomic():
            record = IdempotencyRecord.objects.create(user=customer.user, key=uuid.uuid4().hex)
            load = create_pending_load(
                user=customer.user,
                idempotency_record=record,
                amount=amount,
                funding_card_id=customer.funding_cards_by_outcome[charge_outcome].id,
            )
        charge_load(load=load)
        return build_stored_response(record).data.get("code")

    @return_outcome
    def swap_money(self, account: Account, exchange: Exchange) -> None:
        user = self.get_user(account)
        execute_quote(user=user, quote_id=create_quote(user=user, **asdict(exchange)).id)

    @return_outcome
    def send_money(
        self, sender: Account, recipient: Account, currency: str, amount: Decimal
    ) -> None:
        payee = get_or_create_app_payee(
            user=self.get_user(sender), recipient=self.get_user(recipient)
        )
        send_money(payee=payee, order=PaymentOrder(amount, currency, "", is_stepped_up=True))

    @return_outcome
    def pay_bank_account(self, sender: Account, amount: Decimal, is_returned: bool) -> None:
        customer = self._customers[sender.name]
        payee = customer.returning_bank_payee if is_returned else customer.bank_payee
        payment = send_money(payee=payee, order=PaymentOrder(amount, "AUD", "", is_stepped_up=True))
        sync_payout(payout_id=payment.debit.bank_payout.id)

    @return_outcome
    def split_bill(self, owner: Account, currency: str, total: Decimal) -> None:
        others = [customer for name, customer in self._customers.items() if name != owner.name]
        customers = [self._customers[owner.name], *others]
        split = create_split(
            owner=self.get_user(owner),
            title="Dinner",
            total=total,
            currency=currency,
            mode=SplitMode.EQUAL,
            participants=[{"mobile": customer.user.mobile} for customer in customers],
        )
        self._shares += split.shares.filter(is_owner=False)

    @return_outcome
    def pay_share(self, share_index: int, wallet: str) -> None:
        share = self._shares[share_index]
        quote_id = None
        if wallet != share.split.currency:
            exchange = Exchange(wallet, share.split.currency, buy_amount=share.amount)
            quote_id = create_quote(user=share.participant, **asdict(exchange)).id
        pay_share(user=share.participant, share_id=share.id, quote_id=quote_id, is_stepped_up=True)

    @return_outcome
    def cancel_share(self, share_index: int) -> None:
        share = self._shares[share_index]
        cancel_share(owner=share.split.owner, share_id=share.id)

    @return_outcome
    def set_card_frozen(self, account: Account, is_frozen: bool) -> None:
        change_card = freeze_card if is_frozen else unfreeze_card
        change_card(card=self._customers[account.name].card)

    @return_outcome
    def process_card_event(self, event: model_cards.CardEvent) -> str:
        purchase, merchant = event.purchase, event.purchase.merchant
        server_event = CardEvent(
            id=event.id,
            type=event.type,
            card_ref=self._customers[purchase.account.name].card.issuer_ref,
            authorization_ref=purchase.reference,
            local_amount=event.price.local,
            local_currency=merchant.currency,
            billing_amount=event.price.aud,
            payment_channel="in_store",
            is_final=event.is_final,
            merchant=Merchant(merchant.name, city="", country=merchant.country, mcc=merchant.mcc),
        )
        return process_card_event(event=server_event).decline_reason

    @return_outcome
    def open_dispute(self, purchase: model_cards.Purchase) -> None:
        open_dispute(
            user=self.get_user(purchase.account),
            transaction_id=_get_purchase_record(purchase).transaction_id,
            reason="not_received",
        )

    @return_outcome
    def resolve_dispute(self, purchase: model_cards.Purchase, is_upheld: bool) -> None:
        decide_dispute = uphold_dispute if is_upheld else reject_dispute
        decide_dispute(dispute=_get_purchase_record(purchase).dispute, resolution_note="Checked.")


def _get_purchase_record(purchase: model_cards.Purchase) -> Purchase:
    return Purchase.objects.get(authorization_ref=purchase.reference, is_declined=False)
