import base64
from collections.abc import Iterable
from decimal import Decimal
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q, Value
from django.db.models.functions import Coalesce, NullIf
from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.model_fields import EXCHANGE_RATE, LOCAL_AMOUNT, WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.core.money import ZERO, round_half_up
from curlew.ledger.merchant_names import MAX_MERCHANT_NAME_LENGTH, build_display_name
from curlew.ledger.search_index import build_search_keys, build_search_text
from curlew.users.models import User


class Wallet(BaseModel):
    """One user's money in one currency. Only `post_entry` writes its amounts."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="wallets", db_index=False)
    currency = models.CharField(max_length=3)
    # What can be spent now; `held_amount` is already deducted.
    balance = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    held_amount = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "currency"], name="wallet_unique_currency"),
            models.CheckConstraint(
                condition=Q(balance__gte=0) | Q(currency=HOME_CURRENCY),
                name="wallet_only_aud_overdraws",
            ),
            models.CheckConstraint(
                condition=Q(held_amount__gte=0), name="wallet_held_not_negative"
            ),
        ]

    def __str__(self) -> str:
        return f"{self.currency} wallet"


class TransactionKind(models.TextChoices):
    LOAD = "load"
    SWAP = "swap"
    SEND = "send"
    RECEIVE = "receive"
    CARD_PURCHASE = "card_purchase"
    REFUND = "refund"
    DISPUTE_CREDIT = "dispute_credit"
    CASHBACK = "cashback"
    SPLIT_PAYMENT = "split_payment"


class TransactionState(models.TextChoices):
    PENDING = "pending"
    SETTLED = "settled"
    DECLINED = "declined"
    REVERSED = "reversed"


class MerchantCategory(models.TextChoices):
    FOOD = "food"
    DRINKS = "drinks"
    TRANSPORT = "transport"
    ACCOMMODATION = "accommodation"
    OTHER = "other"


RECEIPT_PREFIXES: dict[str, str] = {
    TransactionKind.LOAD: "LD",
    TransactionKind.SWAP: "SW",
    TransactionKind.SEND: "SD",
    TransactionKind.RECEIVE: "RC",
    TransactionKind.CARD_PURCHASE: "CP",
    TransactionKind.REFUND: "RF",
    # Earlier dispute credits had the kind REFUND, and a receipt number never changes.
    TransactionKind.DISPUTE_CREDIT: "RF",
    TransactionKind.CASHBACK: "CB",
    TransactionKind.SPLIT_PAYMENT: "SP",
}


class SearchTextField(models.TextField):
    """Only migration 0003 uses this class."""


MAX_NOTE_LENGTH = 500
ANNOTATION_FIELD_NAMES = ("note", "is_work", "receipt_count", "custom_category")


class AnnotatedModel(BaseModel):
    """What one user has added to a record. The `annotations` app writes it, under their lock."""

    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True, default="", db_default="")
    is_work = models.BooleanField(default=False, db_default=False)
    # Stored, so that a list reads no ReceiptFile.
    receipt_count = models.PositiveSmallIntegerField(default=0, db_default=0)

    class Meta:
        abstract = True


class TransactionManager(models.Manager["Transaction"]):
    def bulk_create(
        self, objs: Iterable["Transaction"], *args: Any, **kwargs: Any
    ) -> list["Transaction"]:
        transactions = list(objs)
        for transaction in transactions:
            transaction.update_derived_fields()
        return super().bulk_create(transactions, *args, **kwargs)


class Transaction(AnnotatedModel):
    """A row of the user's history. It describes money that its postings move.

    `save` keeps the derived fields current. `QuerySet.update` of their sources does not.
    """

    user = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="transactions", db_index=False
    )
    wallet = models.ForeignKey(
        Wallet, on_delete=models.PROTECT, related_name="transactions", db_index=False
    )
    kind = models.CharField(max_length=16, choices=TransactionKind)
    state = models.CharField(max_length=10, choices=TransactionState)
    # In the wallet's currency; negative when money leaves the wallet.
    amount = models.DecimalField(**WALLET_AMOUNT)
    currency = models.CharField(max_length=3)

    # A purchase's price, or the other side of a swap. Never negative.
    local_amount = models.DecimalField(**LOCAL_AMOUNT, null=True)
    local_currency = models.CharField(max_length=3, blank=True)
    # For a purchase, AUD per local unit. For a swap, units bought per unit sold.
    rate = models.DecimalField(**EXCHANGE_RATE, null=True)
    # What the amount, or a purchase's whole price, was worth then. Never negative; null if unknown.
    value_aud = models.DecimalField(**WALLET_AMOUNT, null=True)

    # Not a foreign key, because the cards app is in a higher layer.
    card_id = models.UUIDField(null=True)
    # The card network's text, such as "SQ *SALTIE". Users see `merchant_display_name`.
    merchant_name = models.CharField(max_length=MAX_MERCHANT_NAME_LENGTH, blank=True)
    merchant_display_name = models.CharField(
        max_length=MAX_MERCHANT_NAME_LENGTH, blank=True, default="", db_default=""
    )
    # The card network's, which alone decides cash back. A paid share has that of its purchase.
    merchant_category = models.CharField(max_length=16, choices=MerchantCategory, blank=True)
    merchant_city = models.CharField(max_length=100, blank=True)
    merchant_country = models.CharField(max_length=2, blank=True)
    # A copy of `Purchase.is_cash`, also on the child rows, which have no Purchase.
    is_cash_withdrawal = models.BooleanField(default=False, db_default=False)

    # The user's choice, if any.
    custom_category = models.CharField(
        max_length=16, choices=MerchantCategory, blank=True, default="", db_default=""
    )
    # What lists, filters and totals use.
    category = models.GeneratedField(
        expression=Coalesce(NullIf("custom_category", Value("")), "merchant_category"),
        output_field=models.CharField(max_length=16),
        db_persist=True,
    )

    # The person, bank payee or funding card on the other side.
    counterparty_name = models.CharField(max_length=200, blank=True)
    reference = models.CharField(max_length=140, blank=True)
    decline_reason = models.CharField(max_length=40, blank=True)
    # Set on the second row of an action that touches two of the user's wallets. That row is
    # listed under its own wallet only.
    parent = models.ForeignKey(
        "self", on_delete=models.PROTECT, null=True, related_name="children", db_index=False
    )
    search_text = models.TextField(default="", editable=False)
    search_keys = ArrayField(models.TextField(), default=list, db_default=[], editable=False)

    objects = TransactionManager()

    class Meta:
        indexes = [
            models.Index(fields=["user", "-created_at", "-id"], name="transaction_by_user"),
            models.Index(fields=["wallet", "-created_at", "-id"], name="transaction_by_wallet"),
            models.Index(
                fields=["parent"], condition=Q(parent__isnull=False), name="transaction_by_parent"
            ),
            models.Index(fields=["user", "kind", "-created_at", "-id"], name="transaction_by_kind"),
            models.Index(
                fields=["user", "state", "-created_at", "-id"],
                condition=~Q(state=TransactionState.SETTLED),
                name="transaction_by_state",
            ),
            models.Index(
                fields=["user", "category", "-created_at", "-id"],
                condition=~Q(category=""),
                name="transaction_by_category",
            ),
            models.Index(
                fields=["user", "-created_at", "-id"],
                condition=Q(is_work=True),
                name="transaction_for_work",
            ),
            models.Index(
                fields=["card_id", "-created_at", "-id"],
                condition=Q(card_id__isnull=False),
                name="transaction_by_card",
            ),
            GinIndex(
                fields=["user", "search_text"],
                opclasses=["uuid_ops", "gin_trgm_ops"],
                # In kilobytes. Every search reads the whole pending list, by default 4 MB.
                gin_pending_list_limit=256,
                name="transaction_search",
            ),
            GinIndex(
                fields=["user", "search_keys"],
                opclasses=["uuid_ops", "array_ops"],
                gin_pending_list_limit=256,
                name="transaction_search_keys",
            ),
        ]

    def __str__(self) -> str:
        return self.receipt_number

    def save(self, *, update_fields: Iterable[str] | None = None, **kwargs: Any) -> None:
        changed_names = self.update_derived_fields()
        if update_fields is not None:
            update_fields = {*update_fields, *changed_names}
        super().save(update_fields=update_fields, **kwargs)

    def update_derived_fields(self) -> list[str]:
        """Set the fields that follow from the others, and return the names of those changed."""
        display_name = self.merchant_display_name or build_display_name(
            self.merchant_name, self.merchant_city
        )
        value_aud = self._compute_value_aud()
        texts = [self.merchant_name, self.merchant_city, self.counterparty_name, self.reference]
        values = {
            "merchant_display_name": display_name,
            "value_aud": value_aud,
            "search_text": build_search_text(display_name, [*texts, self.note]),
            "search_keys": build_search_keys(
                amounts=[self.amount, self.local_amount, value_aud],
                currencies=[self.currency, self.local_currency],
                kind=self.kind,
                state=self.state,
                category=self.custom_category or self.merchant_category,
                country=self.merchant_country,
                is_cash=self.is_cash_withdrawal,
                is_work=self.is_work,
            ),
        }
        changed_names = [name for name, value in values.items() if getattr(self, name) != value]
        for name in changed_names:
            setattr(self, name, values[name])
        return changed_names

    def _compute_value_aud(self) -> Decimal | None:
        if self.currency == HOME_CURRENCY:
            return abs(self.amount)
        if self.local_currency == HOME_CURRENCY:
            return self.local_amount
        if self.kind != TransactionKind.SWAP and self.rate and self.local_amount:
            return round_half_up(self.local_amount * self.rate, HOME_CURRENCY)
        # A payment between users converts nothing, so its creator supplies the value.
        return self.value_aud

    @property
    def annotation_fields(self) -> dict[str, object]:
        """The values that a child row copies from its parent."""
        return {name: getattr(self, name) for name in ANNOTATION_FIELD_NAMES}

    @property
    def receipt_number(self) -> str:
        """The first 40 bits of `id` in base 32, such as "LD-7K2M-Q3AX"."""
        code = base64.b32encode(self.id.bytes[:5]).decode()
        return f"{RECEIPT_PREFIXES[self.kind]}-{code[:4]}-{code[4:]}"


class Account(models.TextChoices):
    # The two accounts of a wallet, whose sums it stores as `balance` and `held_amount`.
    AVAILABLE = "available"
    HELD = "held"
    # System accounts store no balance, so concurrent entries share no row.
    FUNDING = "funding"
    EXCHANGE = "exchange"
    CARD_SETTLEMENT = "card_settlement"
    BANK_PAYOUTS = "bank_payouts"
    CASHBACK = "cashback"
    DISPUTES = "disputes"
    ROUNDING = "rounding"
    CORRECTIONS = "corrections"
    WRITE_OFFS = "write_offs", "Write-offs"
    # Money received whose owner an operator has yet to decide.
    SUSPENSE = "suspense"


WALLET_ACCOUNTS = [Account.AVAILABLE, Account.HELD]


class Posting(models.Model):
    """One line of a journal entry. Database triggers keep entries balanced and append-only."""

    entry_id = models.UUIDField(db_index=True)
    account = models.CharField(max_length=16, choices=Account)
    wallet = models.ForeignKey(
        Wallet, on_delete=models.PROTECT, null=True, related_name="postings", db_index=False
    )
    transaction = models.ForeignKey(
        Transaction, on_delete=models.PROTECT, null=True, related_name="+", db_index=False
    )
    currency = models.CharField(max_length=3)
    amount = models.DecimalField(**WALLET_AMOUNT)
    created_at = models.DateTimeField()

    class Meta:
        indexes = [
            models.Index(
                fields=["wallet", "created_at"],
                condition=Q(wallet__isnull=False),
                name="posting_by_wallet",
            )
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(account__in=WALLET_ACCOUNTS, wallet__isnull=False)
                | (~Q(account__in=WALLET_ACCOUNTS) & Q(wallet__isnull=True)),
                name="posting_wallet_matches_account",
            )
        ]

    def __str__(self) -> str:
        return f"{self.account} {self.currency} {self.amount}"
