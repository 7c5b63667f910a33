from decimal import Decimal
from typing import Any
from uuid import UUID

from django.utils import timezone
from rest_framework import serializers

from curlew.core.currencies import ISO_DECIMAL_PLACES
from curlew.core.errors import InvalidFieldError
from curlew.core.pagination import PageQuerySerializer, PageSerializer
from curlew.core.serializer_fields import (
    AmountField,
    MoneyField,
    RateField,
    RateInputField,
    SingleLineField,
)
from curlew.core.serializers import CamelCaseSerializer
from curlew.groups.models import (
    MAX_MEMBER_COUNT,
    MAX_TITLE_LENGTH,
    Expense,
    PaymentMethod,
    RateSource,
    ShareMode,
)
from curlew.ledger.models import MerchantCategory
from curlew.users.serializers import ViewerSerializer

MAX_WEIGHT = 1_000
MAX_YEARS_FROM_TODAY = 7
# An edit can also list removed members.
MAX_SHARE_COUNT = 2 * MAX_MEMBER_COUNT


def _build_choice_errors(values: list[str]) -> dict[str, Any]:
    return {"invalid_choice": f"Choose one of: {', '.join(values)}."}


class ShareInputSerializer(CamelCaseSerializer):
    """A member whose `weight` or `amount` is zero has no share."""

    member_id = serializers.UUIDField()
    weight = serializers.DecimalField(
        required=False,
        max_digits=6,
        decimal_places=2,
        min_value=Decimal(0),
        max_value=Decimal(MAX_WEIGHT),
        help_text="Defaults to 1. A JSON number is accepted too.",
    )
    amount = AmountField(required=False, allow_zero=True)


class ExpenseFieldsSerializer(CamelCaseSerializer):
    title = SingleLineField(max_length=MAX_TITLE_LENGTH)
    amount = AmountField()
    currency = serializers.CharField(help_text="AUD, or any currency of `listRates`.")
    category = serializers.ChoiceField(
        MerchantCategory.choices, error_messages=_build_choice_errors(MerchantCategory.values)
    )
    date = serializers.DateField()
    payment_method = serializers.ChoiceField(PaymentMethod.choices, required=False)
    units_per_aud = RateInputField(required=False, help_text="Overrides the rate of `date`.")
    payer_member_id = serializers.UUIDField(required=False)
    mode = serializers.ChoiceField(
        ShareMode.choices, required=False, error_messages=_build_choice_errors(ShareMode.values)
    )
    shares: serializers.ListSerializer = serializers.ListSerializer(
        child=ShareInputSerializer(), required=False, max_length=MAX_SHARE_COUNT
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "currency" in attrs and attrs["currency"] not in ISO_DECIMAL_PLACES:
            raise InvalidFieldError("currency", "Choose a currency from the list.")
        if attrs.get("units_per_aud") == 0:
            raise InvalidFieldError("unitsPerAUD", "Enter a rate above zero.")
        today = timezone.localdate()
        if abs(attrs.get("date", today).year - today.year) > MAX_YEARS_FROM_TODAY:
            message = f"Choose a date within {MAX_YEARS_FROM_TODAY} years of today."
            raise InvalidFieldError("date", message)
        return attrs


class CreateExpenseSerializer(ExpenseFieldsSerializer):
    """By default the caller paid in cash, and every current member has an equal share.

    `mode` defaults to `amounts` or `weights` if a share has that field.
    """

    id = serializers.UUIDField(
        help_text="Chosen by the client. A repeat creates nothing and returns the current expense."
    )
    group_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="Without it, the expense is personal."
    )
    source_transaction_id = serializers.UUIDField(
        required=False,
        help_text="The caller's card purchase. `amount` and `currency` must be its whole price.",
    )


class UpdateExpenseSerializer(ExpenseFieldsSerializer):
    """`version` is required. Any other field that is omitted keeps its value."""

    version = serializers.IntegerField(help_text="That of the copy which the user edited.")

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = super().get_fields()
        for name, field in fields.items():
            field.required = name == "version"
        return fields


class DeleteExpenseSerializer(CamelCaseSerializer):
    version = serializers.IntegerField(required=False)


class ListExpensesSerializer(PageQuerySerializer):
    group_id = serializers.UUIDField(
        required=False, help_text="Without it, the list is of the caller's personal expenses."
    )


class ExpenseShareSerializer(CamelCaseSerializer):
    member_id = serializers.UUIDField()
    weight = RateField(help_text="As entered, if the expense's mode is `weights`.")
    amount = MoneyField("expense.currency")
    amount_aud = MoneyField()


class ExpenseSerializer(ViewerSerializer):
    id = serializers.UUIDField()
    group_id = serializers.UUIDField(allow_null=True)
    version = serializers.IntegerField()
    title = serializers.CharField()
    category = serializers.ChoiceField(MerchantCategory.choices)
    date = serializers.DateField()
    payment_method = serializers.ChoiceField(PaymentMethod.choices)
    amount = MoneyField("currency", help_text="Zero after a purchase's whole refund or reversal.")
    currency = serializers.CharField()
    amount_aud = MoneyField()
    units_per_aud = RateField()
    rate_source = serializers.ChoiceField(RateSource.choices)
    payer_member_id = serializers.UUIDField(allow_null=True)
    mode = serializers.ChoiceField(ShareMode.choices)
    shares = ExpenseShareSerializer(many=True)
    is_author = serializers.SerializerMethodField()
    source_transaction_id = serializers.SerializerMethodField()
    is_deleted = serializers.BooleanField()
    created_at = serializers.DateTimeField()

    def get_is_author(self, expense: Expense) -> bool:
        return expense.author_id == self.viewer.id

    def get_source_transaction_id(self, expense: Expense) -> UUID | None:
        """Null unless the reader made the purchase."""
        return expense.source_transaction_id if self.get_is_author(expense) else None


class DayTotalSerializer(CamelCaseSerializer):
    date = serializers.DateField()
    total_aud = MoneyField()


class ExpensePageSerializer(PageSerializer):
    results = ExpenseSerializer(many=True)
    days = DayTotalSerializer(many=True, help_text="The whole total of each date in `results`.")


class ShareablePurchaseSerializer(CamelCaseSerializer):
    transaction_id = serializers.UUIDField()
    title = serializers.CharField()
    category = serializers.ChoiceField(MerchantCategory.choices)
    amount = MoneyField("currency")
    currency = serializers.CharField()
    amount_aud = MoneyField()
    created_at = serializers.DateTimeField()
