"""What the events of one payment add up to."""

from decimal import Decimal

from django.db import models
from django.db.models import Q

from curlew.cards.models import Card
from curlew.core.model_fields import LOCAL_AMOUNT, WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.core.money import ZERO
from curlew.ledger.models import Transaction
from curlew.purchases.amounts import CardAmount
from curlew.purchases.merchants import BOOKING_FILTER
from curlew.purchases.models.issuer_events import PaymentChannel
from curlew.users.models import User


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
