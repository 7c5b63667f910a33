from decimal import Decimal

from django.db import models
from django.db.models import Q

from curlew.cards.models import Card
from curlew.core.model_fields import LOCAL_AMOUNT, WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.core.money import ZERO
from curlew.ledger.models import Transaction
from curlew.users.models import User


class EventType(models.TextChoices):
    AUTHORIZATION = "authorization"
    INCREMENT = "increment"
    REVERSAL = "reversal"
    EXPIRY = "expiry"
    CAPTURE = "capture"
    REFUND = "refund"


# The events that ask for a decision. The others report what has already happened.
HOLD_REQUEST_TYPES = (EventType.AUTHORIZATION, EventType.INCREMENT)


class PaymentChannel(models.TextChoices):
    IN_STORE = "in_store"
    ONLINE = "online"
    ATM = "atm", "ATM"


class DeclineReason(models.TextChoices):
    INSUFFICIENT_FUNDS = "insufficient_funds"
    CARD_FROZEN = "card_frozen"
    CARD_INACTIVE = "card_inactive"
    CARD_CANCELLED = "card_cancelled"
    ONLINE_DISABLED = "online_disabled"
    IN_STORE_DISABLED = "in_store_disabled"
    ATM_DISABLED = "atm_disabled", "ATM disabled"
    DAILY_LIMIT_EXCEEDED = "daily_limit_exceeded"
    DCC_BLOCKED = "dcc_blocked", "DCC blocked"


class IssuerEvent(BaseModel):
    """One message from the card issuer, with the reply that it got."""

    issuer_ref = models.CharField(max_length=200, unique=True)
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    card = models.ForeignKey(Card, on_delete=models.PROTECT, related_name="+", db_index=False)
    authorization_ref = models.CharField(max_length=200)
    type = models.CharField(max_length=16, choices=EventType)
    local_amount = models.DecimalField(**LOCAL_AMOUNT)
    local_currency = models.CharField(max_length=3)
    billing_amount = models.DecimalField(**WALLET_AMOUNT)
    is_final = models.BooleanField(default=False)
    decline_reason = models.CharField(max_length=40, choices=DeclineReason, blank=True)

    class Meta:
        indexes = [
            models.Index(fields=["user", "authorization_ref"], name="issuer_event_by_purchase"),
            models.Index(
                fields=["card", "created_at"],
                condition=Q(type=EventType.INCREMENT),
                name="issuer_event_increments",
            ),
        ]

    @property
    def is_approved(self) -> bool:
        return not self.decline_reason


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

    # `held_amount` is in the wallet's currency. `hold_release_at` is null once the hold ends.
    held_amount = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    held_amount_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    hold_release_at = models.DateTimeField(null=True)

    captured_local_amount = models.DecimalField(**LOCAL_AMOUNT, default=ZERO)
    captured_amount_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    # Refunds and dispute credits together.
    credited_local_amount = models.DecimalField(**LOCAL_AMOUNT, default=ZERO)
    credited_amount_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    # `held_amount_aud`, plus the share of `captured_amount_aud` that has not been credited.
    net_spent_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)

    # The part of the captures that a foreign wallet lacked, and the AUD that was taken for it.
    shortfall_amount = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    shortfall_amount_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    repaid_shortfall_amount = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    repaid_shortfall_amount_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)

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
                fields=["user", "hold_release_at"],
                condition=Q(hold_release_at__isnull=False),
                name="purchase_open_holds",
            ),
        ]

    @property
    def charged_amount_aud(self) -> Decimal:
        return self.held_amount_aud + self.captured_amount_aud


class FundingSwap(BaseModel):
    """A swap that "Use my other wallets" made to cover a purchase."""

    purchase = models.ForeignKey(Purchase, on_delete=models.PROTECT, related_name="funding_swaps")
    transaction = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, related_name="funding_swap"
    )

    @property
    def sell_amount(self) -> Decimal:
        return -self.transaction.amount


class PurchaseCredit(BaseModel):
    """Links the history row of a refund or a dispute credit to its purchase."""

    purchase = models.ForeignKey(Purchase, on_delete=models.PROTECT, related_name="credits")
    transaction = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, related_name="purchase_credit"
    )


class ExcessRefundState(models.TextChoices):
    OPEN = "open"
    CREDITED = "credited"
    RETURNED = "returned"


class ExcessRefund(BaseModel):
    """The part of a merchant's refunds above the price, which waits for an operator."""

    purchase = models.ForeignKey(Purchase, on_delete=models.PROTECT, related_name="excess_refunds")
    amount_aud = models.DecimalField("amount (AUD)", **WALLET_AMOUNT)
    state = models.CharField(
        max_length=10, choices=ExcessRefundState, default=ExcessRefundState.OPEN
    )
