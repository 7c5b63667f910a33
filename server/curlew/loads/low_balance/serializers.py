from decimal import Decimal
from typing import Any

from rest_framework import serializers

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import InvalidFieldError
from curlew.core.money import format_app_money
from curlew.core.serializer_fields import AmountField, MoneyField, validate_wallet_precision
from curlew.core.serializers import CamelCaseSerializer
from curlew.loads.limits import MAX_LOAD_AMOUNT, MAX_TOP_UP_TOTAL, MIN_LOAD_AMOUNT
from curlew.loads.low_balance.notifications import PAUSE_MESSAGES
from curlew.loads.low_balance.selectors import TopUpStatus
from curlew.loads.serializers import FundingCardSerializer
from curlew.users.serializers import StepUpSerializer


def _validate_amount(field_name: str, amount: Decimal, max_amount: Decimal) -> None:
    validate_wallet_precision(field_name, amount, HOME_CURRENCY)
    if amount > max_amount:
        limit_text = format_app_money(max_amount, HOME_CURRENCY)
        raise InvalidFieldError(field_name, f"Enter {limit_text} or less.")


def _validate_minimum(field_name: str, amount: Decimal, min_amount: Decimal, reason: str) -> None:
    if amount < min_amount:
        limit_text = format_app_money(min_amount, HOME_CURRENCY)
        raise InvalidFieldError(field_name, f"Enter at least {limit_text}, {reason}.")


class SetLowBalanceAlertSerializer(CamelCaseSerializer):
    threshold = AmountField()

    def validate_threshold(self, threshold: Decimal) -> Decimal:
        _validate_amount("threshold", threshold, MAX_LOAD_AMOUNT)
        return threshold


class SetAutoTopUpSerializer(StepUpSerializer):
    """Amounts are in AUD, and `threshold` <= `amount` <= `dailyMax`."""

    threshold = AmountField()
    amount = AmountField()
    daily_max = AmountField()
    funding_card_id = serializers.UUIDField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        threshold, amount, daily_max = attrs["threshold"], attrs["amount"], attrs["daily_max"]
        _validate_amount("threshold", threshold, MAX_TOP_UP_TOTAL)
        _validate_amount("amount", amount, MAX_TOP_UP_TOTAL)
        _validate_amount("dailyMax", daily_max, MAX_TOP_UP_TOTAL)
        # Otherwise each purchase after a top-up could start another.
        _validate_minimum("amount", amount, threshold, "so that one top-up is enough")
        _validate_minimum("amount", amount, MIN_LOAD_AMOUNT, "the smallest load")
        _validate_minimum("dailyMax", daily_max, amount, "the amount of one top-up")
        return attrs


class AutoTopUpSerializer(CamelCaseSerializer):
    amount = MoneyField(source="consent.amount")
    daily_max = MoneyField(source="consent.daily_max")
    funding_card = FundingCardSerializer(source="consent.funding_card")
    consented_at = serializers.DateTimeField(source="consent.created_at")
    total_today = MoneyField(help_text="The settled and pending top-ups of this Sydney day.")
    is_pending = serializers.BooleanField(help_text="Whether a top-up's outcome is unknown.")
    pause_message = serializers.SerializerMethodField(help_text="Set while top-ups are paused.")
    cap_message = serializers.SerializerMethodField(help_text="Set while a cap allows no top-up.")

    def get_pause_message(self, status: TopUpStatus) -> str | None:
        return PAUSE_MESSAGES.get(status.pause_reason)

    def get_cap_message(self, status: TopUpStatus) -> str | None:
        return (
            status.exceeded_cap_name and f"A top-up now would be over {status.exceeded_cap_name}."
        )


class LowBalanceRuleSerializer(CamelCaseSerializer):
    """With `topUp` the rule loads money, with only `threshold` it alerts, and else it is off."""

    threshold = MoneyField(allow_null=True)
    top_up = AutoTopUpSerializer(allow_null=True)
