import string
from datetime import date

from django.db import models
from django.db.models import Q
from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.model_fields import WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.core.money import format_money
from curlew.gateways.bank_payouts import BankDetails
from curlew.ledger.models import Transaction
from curlew.sends.arrival_dates import compute_arrival_date
from curlew.users.models import User

MAX_ACCOUNT_NAME_LENGTH = 120
MAX_REFERENCE_LENGTH = 140
MAX_BANK_REFERENCE_LENGTH = 18
# The character set of Australia's direct entry system (BECS).
BANK_REFERENCE_CHARACTERS = f"{string.ascii_letters}{string.digits} +-@:;=^_$?!%&'()*.#/,[]"


class PayeeKind(models.TextChoices):
    APP_USER = "app_user"
    BANK = "bank"


class Payee(BaseModel):
    """A Curlew account or a bank account that `user` has looked up, saved or paid."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="payees")
    kind = models.CharField(max_length=10, choices=PayeeKind)
    name = models.CharField(max_length=MAX_ACCOUNT_NAME_LENGTH)
    is_saved = models.BooleanField(default=False)
    last_paid_at = models.DateTimeField(null=True)

    # Money goes to `recipient`. `mobile` only records the number that `user` found them by.
    recipient = models.ForeignKey(User, on_delete=models.CASCADE, null=True, related_name="+")
    mobile = models.CharField(max_length=16, blank=True)

    bsb = models.CharField("BSB", max_length=6, blank=True)
    account_number = models.CharField(max_length=9, blank=True)
    # Declared by `user` and not verified, so it changes labels and relaxes no rule.
    is_own_account = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                fields=["user", "-last_paid_at"],
                condition=Q(last_paid_at__isnull=False),
                name="payee_by_last_payment",
            )
        ]
        constraints = [
            models.UniqueConstraint(fields=["user", "recipient"], name="payee_unique_recipient"),
            models.UniqueConstraint(
                fields=["user", "bsb", "account_number"],
                condition=Q(kind=PayeeKind.BANK),
                name="payee_unique_bank_account",
            ),
            models.UniqueConstraint(
                fields=["user"], condition=Q(is_own_account=True), name="payee_unique_own_account"
            ),
            models.CheckConstraint(
                condition=Q(kind=PayeeKind.APP_USER, recipient__isnull=False)
                | Q(kind=PayeeKind.BANK, recipient__isnull=True),
                name="payee_recipient_matches_kind",
            ),
        ]

    @property
    def is_new(self) -> bool:
        return self.last_paid_at is None

    @property
    def is_closed(self) -> bool:
        return self.recipient is not None and not self.recipient.is_active

    @property
    def account_name(self) -> str:
        return self.user.legal_name if self.is_own_account else self.name

    @property
    def bank_details(self) -> BankDetails:
        return BankDetails(self.account_name, self.bsb, self.account_number)


class SendCapEntry(BaseModel):
    """The AUD value that a send or a share payment counts toward the daily send cap."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    transaction = models.OneToOneField(Transaction, on_delete=models.PROTECT, related_name="+")
    amount_aud = models.DecimalField(**WALLET_AMOUNT)

    class Meta:
        indexes = [models.Index(fields=["user", "created_at"], name="send_cap_entry_by_user")]


class NewCardPayment(BaseModel):
    """The part of a payment to `user` that a new funding card can have paid for."""

    user = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="new_card_payments", db_index=False
    )
    # The recipient's row.
    transaction = models.OneToOneField(Transaction, on_delete=models.PROTECT, related_name="+")
    amount_aud = models.DecimalField(**WALLET_AMOUNT)

    class Meta:
        indexes = [models.Index(fields=["user", "created_at"], name="new_card_payment_by_user")]


class PayoutState(models.TextChoices):
    # Debited from the wallet, and not submitted to the partner.
    IN_REVIEW = "in_review", "In review"
    PENDING = "pending"
    SETTLED = "settled"
    RETURNED = "returned"


class BankPayout(BaseModel):
    """AUD paid to a bank account. Its id is the idempotency key of every partner request."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="bank_payouts")
    transaction = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, related_name="bank_payout"
    )
    amount = models.DecimalField("amount (AUD)", **WALLET_AMOUNT)
    account_name = models.CharField(max_length=MAX_ACCOUNT_NAME_LENGTH)
    bsb = models.CharField("BSB", max_length=6)
    account_number = models.CharField(max_length=9)
    reference = models.CharField(max_length=MAX_BANK_REFERENCE_LENGTH, blank=True)
    # Whether the payee was the user's own account.
    is_withdrawal = models.BooleanField(default=False)

    state = models.CharField(max_length=10, choices=PayoutState, default=PayoutState.PENDING)
    # Text for the user. Blank if the payout needed no review, or has been released.
    review_reason = models.TextField(blank=True)
    released_at = models.DateTimeField(null=True)
    # Null until the partner confirms that it has the payout.
    acknowledged_at = models.DateTimeField(null=True)
    last_checked_at = models.DateTimeField(null=True)
    settled_at = models.DateTimeField(null=True)
    returned_at = models.DateTimeField(null=True)
    return_reason = models.TextField(blank=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["created_at"],
                condition=Q(state=PayoutState.PENDING),
                name="bank_payout_pending",
            )
        ]
        constraints = [
            models.CheckConstraint(condition=Q(amount__gt=0), name="bank_payout_amount_positive")
        ]

    def __str__(self) -> str:
        return f"{format_money(self.amount, HOME_CURRENCY)} to {self.account_name}"

    @property
    def bank_details(self) -> BankDetails:
        return BankDetails(self.account_name, self.bsb, self.account_number)

    @property
    def arrives_on(self) -> date | None:
        """The expected date in Sydney. None unless the payout is pending."""
        if self.state != PayoutState.PENDING:
            return None
        return compute_arrival_date(timezone.localdate(self.released_at or self.created_at))
