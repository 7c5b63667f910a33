from datetime import datetime
from decimal import Decimal

from django.db import models
from django.db.models import Q
from django.utils import timezone

from curlew.cards.models import Card
from curlew.core.currencies import HOME_COUNTRY, HOME_CURRENCY
from curlew.core.model_fields import LOCAL_AMOUNT, WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.core.money import ZERO, get_wallet_currency
from curlew.ledger.models import MerchantCategory, Transaction
from curlew.purchases.amounts import CardAmount
from curlew.purchases.decline_reasons import DeclineReason
from curlew.purchases.merchants import (
    BOOKING_FILTER,
    MAX_MERCHANT_KEY_LENGTH,
    get_merchant_category,
    is_cash_mcc,
)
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


class Purchase(BaseModel):
    """A card payment or cash withdrawal, with the totals of its issuer events.

    `transaction` has the merchant, the state and the wallet that pays. Each declined attempt is
    a Purchase of its own, whose totals stay zero.
    """

    transaction = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, related_name="purchase"
    )
    user = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="purchases", db_index=False
    )
    card = models.ForeignKey(
        Card, on_delete=models.PROTECT, related_name="purchases", db_index=False
    )
    authorization_ref = models.CharField(max_length=200)
    payment_channel = models.CharField(max_length=10, choices=PaymentChannel)
    mcc = models.CharField("merchant category code", max_length=4, blank=True)
    is_cash = models.BooleanField(default=False)
    # Dynamic currency conversion: a terminal or ATM abroad charged in AUD, at its own rate.
    is_dcc = models.BooleanField(default=False)
    is_declined = models.BooleanField(default=False)
    # Set on a decline for insufficient funds: the smallest load that would have covered it.
    decline_shortfall_aud = models.DecimalField(**WALLET_AMOUNT, null=True)
    is_partially_approved = models.BooleanField(default=False)
    is_charge_reversed = models.BooleanField(default=False)

    # `held_amount` is held in the transaction's wallet. `held_amount_aud` is the billing amount
    # of the whole hold. `hold_release_at` is null once the hold ends.
    held_amount = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    held_amount_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    hold_release_at = models.DateTimeField(null=True)

    captured_local_amount = models.DecimalField(**LOCAL_AMOUNT, default=ZERO)
    captured_amount_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    # The ATM owner's part of the price, in the local currency.
    operator_fee = models.DecimalField(**LOCAL_AMOUNT, default=ZERO)
    # Refunds and dispute credits together, up to the price.
    credited_local_amount = models.DecimalField(**LOCAL_AMOUNT, default=ZERO)
    credited_amount_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    # The part of `charged_amount_aud` that has not been credited.
    net_spent_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)

    # The time of the first dispute and the state of the latest, so that lists need no join.
    disputed_at = models.DateTimeField(null=True)
    dispute_state = models.CharField(max_length=10, blank=True)
    # The part of `uncredited_captures` whose dispute was rejected. It cannot be reported again.
    rejected_local_amount = models.DecimalField(**LOCAL_AMOUNT, default=ZERO)

    # The parts of the hold and the captures that a foreign wallet lacked, in its currency, and
    # the AUD that was taken for them.
    fallback_held_amount = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    fallback_held_amount_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    fallback_debited_amount = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    fallback_debited_amount_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "authorization_ref"],
                condition=Q(is_declined=False),
                name="purchase_unique_authorization",
            )
        ]
        indexes = [
            models.Index(fields=["user", "created_at"], name="purchase_by_user"),
            models.Index(fields=["card", "created_at"], name="purchase_by_card"),
            models.Index(
                fields=["user", "created_at"], condition=BOOKING_FILTER, name="purchase_bookings"
            ),
            models.Index(
                fields=["user", "hold_release_at"],
                condition=Q(hold_release_at__isnull=False),
                name="purchase_open_holds",
            ),
        ]

    @property
    def charged_amount_aud(self) -> Decimal:
        return self.held_amount_aud + self.captured_amount_aud

    @property
    def captured_amount(self) -> CardAmount:
        return CardAmount(self.captured_local_amount, self.captured_amount_aud)

    @property
    def charged_amount(self) -> CardAmount:
        if self.hold_release_at is None:
            return self.captured_amount
        return CardAmount(self.transaction.local_amount or ZERO, self.charged_amount_aud)

    @property
    def credited_amount(self) -> CardAmount:
        return CardAmount(self.credited_local_amount, self.credited_amount_aud)

    @property
    def uncredited_captures(self) -> Decimal:
        return self._subtract_credits(self.captured_amount)

    @property
    def uncredited_price(self) -> Decimal:
        return self._subtract_credits(self.charged_amount)

    def limit_rejected_amount(self) -> None:
        self.rejected_local_amount = min(self.rejected_local_amount, self.uncredited_captures)

    def _subtract_credits(self, amount: CardAmount) -> Decimal:
        """Return the uncredited local part of `amount`, or zero if its wallet is fully credited."""
        remainder = amount.subtract_or_zero(self.credited_amount)
        return remainder.local if remainder.get_wallet_amount(self.transaction.currency) else ZERO


class FundingSwap(BaseModel):
    """A swap that "Use my other wallets" made to cover a purchase."""

    purchase = models.ForeignKey(Purchase, on_delete=models.PROTECT, related_name="funding_swaps")
    transaction = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, related_name="funding_swap"
    )

    @property
    def sell_amount(self) -> Decimal:
        return -self.transaction.amount


class CreditKind(models.TextChoices):
    # Settled. A REFUND row is negative if it takes a refund back.
    REFUND = "refund"
    DISPUTE = "dispute"
    # Settled and negative: it takes a dispute credit back, because the charge was reversed.
    RECOVERY = "recovery"
    # Pending, or reversed if the money never came. These rows have no postings.
    ANNOUNCED = "announced"
    IN_REVIEW = "in_review"


class PurchaseCredit(BaseModel):
    """Links the history row of a refund or a dispute credit to its issuer events."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    authorization_ref = models.CharField(max_length=200)
    # Null while the refund matches no purchase.
    purchase = models.ForeignKey(
        Purchase, on_delete=models.PROTECT, null=True, related_name="credits"
    )
    transaction = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, related_name="purchase_credit"
    )
    kind = models.CharField(max_length=10, choices=CreditKind)
    # On a dispute credit, in the row's currency: the automatic refunds before it, minus the
    # disputed captures that were reversed after it. Refunds above that are `recovered_amount`.
    prior_refund_amount = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    recovered_amount = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    # On a dispute credit: the part of the wallet's debit that it left the user to pay.
    uncredited_amount = models.DecimalField(**WALLET_AMOUNT, default=ZERO)

    class Meta:
        indexes = [models.Index(fields=["user", "authorization_ref"], name="credit_by_purchase")]


class ExcessRefundState(models.TextChoices):
    OPEN = "open"
    CREDITED = "credited"
    RETURNED = "returned"
    # A later event raised the price or reversed the refund.
    SUPERSEDED = "superseded"


class ExcessRefund(BaseModel):
    """A part of a merchant's refunds that is not credited automatically."""

    user = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="excess_refunds", db_index=False
    )
    authorization_ref = models.CharField(max_length=200)
    # Null while the refund matches no purchase.
    purchase = models.ForeignKey(
        Purchase, on_delete=models.PROTECT, null=True, related_name="excess_refunds"
    )
    local_amount = models.DecimalField(**LOCAL_AMOUNT, default=ZERO)
    amount_aud = models.DecimalField("amount (AUD)", **WALLET_AMOUNT)
    state = models.CharField(
        max_length=10, choices=ExcessRefundState, default=ExcessRefundState.OPEN
    )
    closed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["user", "authorization_ref"], name="excess_refund_by_purchase")
        ]

    @property
    def amount(self) -> CardAmount:
        return CardAmount(self.local_amount, self.amount_aud)
