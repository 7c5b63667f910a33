import base64

from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q, Value
from django.db.models.functions import Coalesce, NullIf
from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.model_fields import EXCHANGE_RATE, LOCAL_AMOUNT, WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.core.money import ZERO
from curlew.core.search import list_non_ascii_fragments, normalize_search_text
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


SEARCHABLE_FIELD_NAMES = ("merchant_name", "merchant_city", "counterparty_name", "reference")


class SearchTextField(models.TextField):
    """The words and fragments of SEARCHABLE_FIELD_NAMES, each after a space. Set on save."""

    def pre_save(self, model_instance: models.Model, add: bool) -> str:
        text = " ".join(getattr(model_instance, name) for name in SEARCHABLE_FIELD_NAMES)
        words = normalize_search_text(text)
        search_text = " ".join(["", words, *list_non_ascii_fragments(words)])
        setattr(model_instance, self.attname, search_text)
        return search_text


MAX_NOTE_LENGTH = 500


class AnnotatedModel(BaseModel):
    """What one user has added to a record. The `annotations` app writes it, under their lock."""

    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True, default="", db_default="")
    is_work = models.BooleanField(default=False, db_default=False)
    # Stored, so that a list reads no ReceiptFile.
    receipt_count = models.PositiveSmallIntegerField(default=0, db_default=0)

    class Meta:
        abstract = True


class Transaction(AnnotatedModel):
    """A row of the user's history. It describes money that its postings move."""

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

    # Not a foreign key, because the cards app is in a higher layer.
    card_id = models.UUIDField(null=True)
    merchant_name = models.CharField(max_length=200, blank=True)
    # The card network's, which alone decides cash back.
    merchant_category = models.CharField(max_length=16, choices=MerchantCategory, blank=True)
    merchant_city = models.CharField(max_length=100, blank=True)
    merchant_country = models.CharField(max_length=2, blank=True)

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
    search_text = SearchTextField(default="", editable=False)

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
        ]

    def __str__(self) -> str:
        return self.receipt_number

    @property
    def annotation_fields(self) -> dict[str, object]:
        """The values that a child row copies from its parent."""
        names = ("note", "is_work", "receipt_count", "custom_category")
        return {name: getattr(self, name) for name in names}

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
