from rest_framework import serializers

from curlew.account_closure.models import ClosureState
from curlew.account_closure.selectors import ClosureBlocker
from curlew.core.serializer_fields import MoneyField, OptionalTextField
from curlew.core.serializers import CamelCaseSerializer
from curlew.groups.serializers.groups import GroupBalanceSerializer
from curlew.idempotency.responses import KEY_PATTERN
from curlew.ledger.serializers import WalletSerializer
from curlew.sends.serializers import BankDetailsSerializer
from curlew.users.serializers import StepUpSerializer


class ClosureBlockerSerializer(CamelCaseSerializer):
    code = serializers.ChoiceField(ClosureBlocker.values, source="value")
    message = serializers.CharField(source="label")


class ClosurePreviewSerializer(CamelCaseSerializer):
    """AUD values are at the latest rates. `closeAccount` uses the rates current when it runs."""

    blockers = ClosureBlockerSerializer(many=True)
    wallets = WalletSerializer(many=True)
    payout_aud = MoneyField()
    requires_approval = serializers.BooleanField()
    review_reason = OptionalTextField()
    requires_bank_details = serializers.BooleanField()
    pending_cashback_aud = MoneyField()
    group_balances = GroupBalanceSerializer(many=True)
    outcome_token = serializers.CharField()


class CloseAccountSerializer(StepUpSerializer):
    bank_details = BankDetailsSerializer(required=False)


class GetClosureOutcomeSerializer(CamelCaseSerializer):
    outcome_token = serializers.CharField(max_length=200)
    idempotency_key = serializers.RegexField(KEY_PATTERN, required=False)


class AccountClosureSerializer(CamelCaseSerializer):
    state = serializers.ChoiceField(ClosureState.choices)
    payout_aud = MoneyField(source="closing_balance_aud")
    review_reason = OptionalTextField()
    closed_at = serializers.DateTimeField(source="created_at")
