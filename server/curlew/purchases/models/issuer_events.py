"""What the card issuer has sent."""

from datetime import datetime

from django.db import models
from django.db.models import Q
from django.utils import timezone

from curlew.cards.models import Card
from curlew.core.currencies import HOME_COUNTRY, HOME_CURRENCY
from curlew.core.model_fields import LOCAL_AMOUNT, WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.core.money import ZERO, get_wallet_currency
from curlew.ledger.models import MerchantCategory
from curlew.purchases.amounts import CardAmount
from curlew.purchases.decline_reasons import DeclineReason
from curlew.purchases.merchants import MAX_MERCHANT_KEY_LENGTH, get_merchant_category, is_cash_mcc
from curlew.users.models import User

# Starts the `issuer_ref` of an expiry that Curlew records itself.
HOLD_TIMEOUT_PREFIX = "hold-timeout:"


class EventType(models.TextChoices):
    """Events with the same `occurred_at` are replayed in this order; see `TIE_RANKS`."""

    PURCHASE = "purchase"
    REVERSAL = "reversal"
    EXPIRY = "expiry"
    INCREMENT = "increment"
    ADVICE = "advice"
    CAPTURE = "capture"
    AUTHORIZATION = "authorization"
    CAPTURE_REVERSAL = "capture_reversal"
    REFUND_AUTHORIZATION = "refund_authorization"
    REFUND = "refund"
    REFUND_REVERSAL = "refund_reversal"
    DECLINE = "decline"
    BALANCE_INQUIRY = "balance_inquiry"


class PaymentChannel(models.TextChoices):
    IN_STORE = "in_store"
    ONLINE = "online"
    ATM = "atm", "ATM"


def is_dcc_payment(local_currency: str, merchant_country: str, payment_channel: str) -> bool:
    # An online shop abroad that lists its prices in AUD converts nothing.
    return (
        local_currency == HOME_CURRENCY
        and merchant_country not in ("", HOME_COUNTRY)
        and payment_channel != PaymentChannel.ONLINE
    )


class NoEffectReason(models.TextChoices):
    """Why an accepted event changed nothing when it arrived."""

    CARD_CHECK = "card_check", "It only checked the card or its balance"
    ALREADY_DECLINED = "already_declined", "Its request was already listed as declined"
    NO_PURCHASE = "no_purchase", "No purchase had its reference yet"
    TOTALS_UNCHANGED = "totals_unchanged", "The purchase's amounts stayed the same"


class IssuerEvent(BaseModel):
    """One message from the card issuer, with the response that it got."""

    issuer_ref = models.CharField(max_length=200, unique=True)
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    card = models.ForeignKey(Card, on_delete=models.PROTECT, related_name="+", db_index=False)
    # `authorization_ref` differs from the issuer's `sent_ref` if matching has chosen another.
    sent_ref = models.CharField(max_length=200)
    authorization_ref = models.CharField(max_length=200)
    type = models.CharField(max_length=24, choices=EventType)
    occurred_at = models.DateTimeField(default=timezone.now)
    # After a partial approval, these are the approved amounts.
    local_amount = models.DecimalField(**LOCAL_AMOUNT)
    local_currency = models.CharField(max_length=3)
    billing_amount = models.DecimalField(**WALLET_AMOUNT)
    # The ATM owner's part of `local_amount`.
    operator_fee = models.DecimalField(**LOCAL_AMOUNT, default=ZERO)
    payment_channel = models.CharField(max_length=10, choices=PaymentChannel)
    merchant_name = models.CharField(max_length=200)
    merchant_city = models.CharField(max_length=100, blank=True)
    merchant_country = models.CharField(max_length=2, blank=True)
    mcc = models.CharField("merchant category code", max_length=4, blank=True)
    # `merchant_name` without case and accents.
    merchant_key = models.CharField(max_length=MAX_MERCHANT_KEY_LENGTH)
    is_final = models.BooleanField(default=False)
    allows_partial_approval = models.BooleanField(default=False)
    # The phone wallet's token that paid.
    token_ref = models.CharField(max_length=200, blank=True)
    # On a `decline`: the `issuer_ref` of the request that it voids, and the issuer's reason.
    request_ref = models.CharField(max_length=200, blank=True)
    issuer_decline_reason = models.CharField(max_length=40, choices=DeclineReason, blank=True)

    decline_reason = models.CharField(max_length=40, choices=DeclineReason, blank=True)
    is_partial_approval = models.BooleanField(default=False)
    # On an approved `balance_inquiry`, in `wallet_currency`.
    available_amount = models.DecimalField(**WALLET_AMOUNT, null=True)
    # On a refund with no purchase: whether it fitted in the day's allowance for such refunds.
    is_within_allowance = models.BooleanField(null=True)
    daily_spend_change_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    no_effect_reason = models.CharField(max_length=20, choices=NoEffectReason, blank=True)

    class Meta:
        indexes = [
            models.Index(fields=["user", "authorization_ref"], name="issuer_event_by_purchase"),
            models.Index(fields=["sent_ref"], name="issuer_event_by_sent_ref"),
            models.Index(
                fields=["user", "merchant_key", "occurred_at"], name="issuer_event_by_merchant"
            ),
            models.Index(
                fields=["request_ref"],
                condition=Q(type=EventType.DECLINE),
                name="issuer_event_by_request",
            ),
            models.Index(
                fields=["user", "created_at"],
                condition=Q(is_within_allowance=True),
                name="issuer_event_allowed_refunds",
            ),
        ]

    @property
    def is_approved(self) -> bool:
        return not self.decline_reason

    @property
    def amount(self) -> CardAmount:
        return CardAmount(self.local_amount, self.billing_amount)

    @property
    def wallet_currency(self) -> str:
        return get_wallet_currency(self.local_currency)

    @property
    def is_cash(self) -> bool:
        return self.payment_channel == PaymentChannel.ATM or is_cash_mcc(self.mcc)

    @property
    def is_dcc(self) -> bool:
        return is_dcc_payment(self.local_currency, self.merchant_country, self.payment_channel)

    @property
    def merchant_category(self) -> MerchantCategory:
        # An ATM in a hotel can carry the hotel's code, and must not earn cash back.
        return MerchantCategory.OTHER if self.is_cash else get_merchant_category(self.mcc)

    @property
    def listed_at(self) -> datetime:
        """The date that the user sees for this event, which is never in the future."""
        if self.issuer_ref.startswith(HOLD_TIMEOUT_PREFIX):
            return self.created_at
        return min(self.occurred_at, self.created_at)
