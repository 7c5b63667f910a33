from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from curlew.annotations.selectors import get_transaction_record, is_category_editable
from curlew.annotations.serializers import AnnotationSerializer
from curlew.cards.models import Card, CardType
from curlew.cashback.models import CashbackState
from curlew.core.pagination import PageSerializer
from curlew.core.serializer_fields import MoneyField, RateField, TimestampField, WalletCurrencyField
from curlew.core.serializers import CamelCaseSerializer
from curlew.disputes.models import DisputeState
from curlew.ledger.merchant_names import build_display_city
from curlew.ledger.models import MerchantCategory, Transaction, TransactionKind, TransactionState
from curlew.purchases.decline_reasons import DeclineReason
from curlew.purchases.models import CreditKind
from curlew.sends.serializers import BankDetailsSerializer
from curlew.transaction_history.day_totals import get_deposit_aud
from curlew.transaction_history.purchase_serializers import PurchaseSerializer
from curlew.transaction_history.selectors import find_split_id

MAX_SEARCH_LENGTH = 100
# Version 0.1.0 of the app crashes on a row of any other kind.
RESPONSE_KINDS = [kind for kind in TransactionKind.values if kind != TransactionKind.DISPUTE_CREDIT]


class ListTransactionsSerializer(CamelCaseSerializer):
    wallet_id = serializers.UUIDField(required=False)
    card_id = serializers.UUIDField(
        required=False,
        help_text="Includes the cards that it replaced, and any with no replacement.",
    )
    is_disputable = serializers.BooleanField(required=False, help_text="False applies no filter.")
    kind = serializers.ChoiceField(TransactionKind.choices, required=False)
    state = serializers.ChoiceField(TransactionState.choices, required=False)
    category = serializers.ChoiceField(MerchantCategory.choices, required=False)
    created_from = TimestampField(required=False, help_text="Inclusive.")
    created_before = TimestampField(required=False, help_text="Exclusive.")
    search = serializers.CharField(required=False, allow_blank=True, max_length=MAX_SEARCH_LENGTH)
    time_zone = serializers.CharField(
        required=False,
        max_length=100,
        help_text="Adds `dayTotals` for this IANA time zone. An unknown zone gets none.",
    )


class TransactionCashbackSerializer(CamelCaseSerializer):
    amount_aud = MoneyField()
    state = serializers.ChoiceField(CashbackState.choices)
    payable_on = serializers.DateField()


class TransactionSerializer(CamelCaseSerializer):
    """A row of the history. A field that does not apply to it is null."""

    id = serializers.UUIDField()
    parent_id = serializers.UUIDField(
        allow_null=True, help_text="Set on the second row of an action that used two wallets."
    )
    wallet_id = serializers.UUIDField()
    card_id = serializers.UUIDField(allow_null=True)
    kind = serializers.SerializerMethodField()
    state = serializers.ChoiceField(TransactionState.choices)
    amount = MoneyField("currency", help_text="Negative when money leaves the wallet.")
    currency = WalletCurrencyField()
    local_amount = MoneyField(
        "local_currency", allow_null=True, help_text="The price, or the other side of a swap."
    )
    local_currency = serializers.CharField(allow_null=True)
    rate = RateField(
        allow_null=True,
        help_text="For a purchase, AUD per local unit. For a swap, units bought per unit sold.",
    )
    value_aud = MoneyField(
        allow_null=True,
        help_text="What `amount`, or a purchase's whole price, was worth then. Never negative.",
    )
    merchant_name = serializers.CharField(allow_null=True, help_text="As the network sent it.")
    merchant_display_name = serializers.CharField(allow_null=True)
    merchant_category = serializers.ChoiceField(MerchantCategory.choices, allow_null=True)
    category = serializers.ChoiceField(
        MerchantCategory.choices,
        allow_null=True,
        help_text="The user's own category, or else `merchantCategory`.",
    )
    merchant_city = serializers.SerializerMethodField()
    merchant_country = serializers.CharField(allow_null=True)
    counterparty_name = serializers.CharField(allow_null=True)
    reference = serializers.CharField(allow_null=True)
    note = serializers.CharField(allow_null=True)
    is_work = serializers.BooleanField()
    receipt_count = serializers.IntegerField()
    decline_reason = serializers.ChoiceField(DeclineReason.choices, allow_null=True)
    is_cash = serializers.BooleanField(source="is_cash_withdrawal")
    is_dcc = serializers.SerializerMethodField()
    is_deposit = serializers.SerializerMethodField()
    is_charge_reversed = serializers.SerializerMethodField()
    is_dispute_credit = serializers.SerializerMethodField()
    cashback = TransactionCashbackSerializer(source="cashback_entry", allow_null=True)
    dispute_state = serializers.ChoiceField(
        DisputeState.choices, source="purchase.dispute_state", allow_null=True
    )
    created_at = serializers.DateTimeField()

    @extend_schema_field(serializers.ChoiceField(RESPONSE_KINDS))
    def get_kind(self, transaction: Transaction) -> str:
        is_dispute_credit = self.get_is_dispute_credit(transaction)
        return TransactionKind.REFUND if is_dispute_credit else transaction.kind

    def get_is_dispute_credit(self, transaction: Transaction) -> bool:
        """Whether this `refund` row is Curlew's credit for a dispute, or its reversal."""
        return transaction.kind == TransactionKind.DISPUTE_CREDIT

    def get_merchant_city(self, transaction: Transaction) -> str | None:
        return build_display_city(transaction.merchant_city)

    def get_is_dcc(self, transaction: Transaction) -> bool:
        """Whether a terminal or ATM abroad charged in AUD, at its own rate."""
        return hasattr(transaction, "purchase") and transaction.purchase.is_dcc

    def get_is_deposit(self, transaction: Transaction) -> bool:
        """Whether this is an open hold for a stay or a vehicle."""
        return get_deposit_aud(transaction) > 0

    def get_is_charge_reversed(self, transaction: Transaction) -> bool:
        """Whether the merchant has reversed some or all of a captured amount."""
        return hasattr(transaction, "purchase") and transaction.purchase.is_charge_reversed

    def to_representation(self, instance: Transaction) -> dict[str, Any]:
        fields = super().to_representation(instance)
        return {name: None if value == "" else value for name, value in fields.items()}


class TransactionPageSerializer(PageSerializer):
    results = TransactionSerializer(many=True)


class HistoryDayTotalSerializer(CamelCaseSerializer):
    starts_at = serializers.DateTimeField()
    spent_aud = MoneyField(help_text="Card payments and cash, without deposits on hold.")


class HistoryPageSerializer(TransactionPageSerializer):
    day_totals = HistoryDayTotalSerializer(
        many=True,
        required=False,
        help_text="For each day of `results` with spending: its matches on all pages.",
    )


class TransactionCardSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(CardType.choices)
    last4 = serializers.CharField(source="visible_last4", allow_null=True)


class TransactionDetailSerializer(TransactionSerializer):
    receipt_number = serializers.CharField()
    card = serializers.SerializerMethodField()
    annotation = serializers.SerializerMethodField()
    is_category_editable = serializers.SerializerMethodField()
    purchase = PurchaseSerializer(allow_null=True)
    purchase_transaction_id = serializers.SerializerMethodField()
    credit_kind = serializers.ChoiceField(
        CreditKind.choices,
        source="purchase_credit.kind",
        allow_null=True,
        help_text="On a refund row: its source or, if it is not settled, what it waits for.",
    )
    split_id = serializers.SerializerMethodField()
    expense_id = serializers.UUIDField(
        read_only=True, allow_null=True, help_text="The group expense that shares this purchase."
    )
    bank_details = BankDetailsSerializer(source="bank_payout.bank_details", allow_null=True)
    payout_return_reason = serializers.CharField(
        source="bank_payout.return_reason",
        allow_null=True,
        help_text="Why the payee's bank returned this send.",
    )
    payout_review_reason = serializers.CharField(
        source="bank_payout.review_reason",
        allow_null=True,
        help_text="Set if this send waits for an operator, or an operator has returned it.",
    )
    payout_arrives_on = serializers.DateField(
        source="bank_payout.arrives_on", allow_null=True, help_text="Set while the bank has it."
    )
    is_withdrawal = serializers.BooleanField(
        source="bank_payout.is_withdrawal",
        allow_null=True,
        help_text="Whether this bank payout is to the user's own account.",
    )

    @extend_schema_field(TransactionCardSerializer(allow_null=True))
    def get_card(self, transaction: Transaction) -> Any:
        if transaction.card_id is None:
            return None
        return TransactionCardSerializer(Card.objects.get(id=transaction.card_id)).data

    @extend_schema_field(AnnotationSerializer)
    def get_annotation(self, transaction: Transaction) -> Any:
        return AnnotationSerializer(get_transaction_record(transaction)).data

    def get_is_category_editable(self, transaction: Transaction) -> bool:
        return is_category_editable(get_transaction_record(transaction))

    def get_purchase_transaction_id(self, transaction: Transaction) -> UUID | None:
        """The purchase that this refund, funding swap or AUD fallback belongs to."""
        if hasattr(transaction, "purchase_credit"):
            purchase = transaction.purchase_credit.purchase
            return purchase.transaction_id if purchase else None
        if hasattr(transaction, "funding_swap"):
            return transaction.funding_swap.purchase.transaction_id
        return transaction.parent_id if transaction.kind == TransactionKind.CARD_PURCHASE else None

    def get_split_id(self, transaction: Transaction) -> UUID | None:
        """The split of this share payment, or the one that was created from this purchase."""
        return find_split_id(transaction)
