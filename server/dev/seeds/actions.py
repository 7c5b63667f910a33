"""Actions of the seeded users, run through the services that the API calls."""

import uuid
from decimal import Decimal

from curlew.core.currencies import HOME_CURRENCY
from curlew.idempotency.models import IdempotencyRecord
from curlew.loads.services import charge_load, create_pending_load
from curlew.sends.payees import look_up_recipient
from curlew.sends.services import PaymentOrder, send_money
from curlew.splits.creation import create_split
from curlew.splits.models import BillSplit, SplitMode
from curlew.splits.payments import pay_share
from curlew.swaps.services import create_quote, execute_quote
from dev.card_payments import CardPayment
from dev.merchants import Merchant
from dev.users import DevUser


def load_money(account: DevUser, amount: str) -> None:
    load = create_pending_load(
        user=account.user,
        idempotency_record=IdempotencyRecord.objects.create(
            user=account.user, key=uuid.uuid4().hex
        ),
        amount=Decimal(amount),
        funding_card_id=account.funding_card.id,
    )
    charge_load(load=load)


def buy_currency(account: DevUser, amount: str, currency: str) -> None:
    quote = create_quote(
        user=account.user,
        from_currency=HOME_CURRENCY,
        to_currency=currency,
        buy_amount=Decimal(amount),
    )
    execute_quote(user=account.user, quote_id=quote.id)


def pay_merchant(account: DevUser, merchant: Merchant, amount: str) -> CardPayment:
    payment = CardPayment(account.card, merchant)
    payment.authorize_and_capture(Decimal(amount))
    return payment


def send_to_dev_user(
    sender: DevUser, recipient: DevUser, *, amount: str, currency: str, reference: str
) -> None:
    order = PaymentOrder(
        amount=Decimal(amount), currency=currency, reference=reference, is_stepped_up=True
    )
    send_money(payee=look_up_recipient(user=sender.user, mobile=recipient.user.mobile), order=order)


def split_payment(payment: CardPayment, title: str, mobiles: list[str]) -> BillSplit:
    """Split a settled `payment` equally between its cardholder and `mobiles`."""
    purchase = payment.card.purchases.get(authorization_ref=payment.authorization_ref)
    return create_split(
        owner=purchase.user,
        title=title,
        total=purchase.captured_local_amount,
        currency=payment.merchant.currency,
        mode=SplitMode.EQUAL,
        participants=[{"mobile": mobile} for mobile in [purchase.user.mobile, *mobiles]],
        source_transaction_id=purchase.transaction_id,
    )


def pay_own_share(account: DevUser, split: BillSplit) -> None:
    share = split.shares.get(participant=account.user)
    pay_share(user=account.user, share_id=share.id, quote_id=None, is_stepped_up=True)
