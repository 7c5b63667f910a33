from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import InvalidFieldError
from curlew.core.money import ZERO
from curlew.core.serializer_fields import (
    AmountField,
    MoneyField,
    TimestampField,
    validate_wallet_precision,
)
from curlew.core.serializers import CamelCaseSerializer
from curlew.disputes.models import (
    MAX_NOTE_LENGTH,
    OUTCOME_STATES,
    ChargebackState,
    Dispute,
    DisputeReason,
    DisputeState,
)
from curlew.disputes.selectors import list_evidence_requests
from curlew.disputes.timeline import DisputeStepType, build_timeline
from curlew.purchases.timeline import StepType
from curlew.support.serializer_fields import AttachmentsField


class CreateDisputeSerializer(CamelCaseSerializer):
    """The reason `other` requires `note`, and `hold_not_released` requires `attachments`."""

    reason = serializers.ChoiceField(
        DisputeReason.choices, error_messages={"invalid_choice": "Choose what went wrong."}
    )
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, required=False, allow_blank=True)
    amount = AmountField(
        required=False, help_text="In the local currency. Defaults to all that can be reported."
    )
    attachments = AttachmentsField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["reason"] == DisputeReason.OTHER and not attrs.get("note"):
            raise InvalidFieldError("note", "Tell us what happened.")
        if attrs["reason"] == DisputeReason.HOLD_NOT_RELEASED and not attrs.get("attachments"):
            raise InvalidFieldError("attachments", "Add your final bill.")
        return attrs


class ListDisputesSerializer(CamelCaseSerializer):
    case_id = serializers.UUIDField()


class DisputeSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    case_id = serializers.UUIDField()
    number = serializers.IntegerField(source="case.number")
    next_update_on = serializers.DateField(source="case.next_update_on", allow_null=True)
    transaction_id = serializers.UUIDField(source="purchase.transaction_id")
    merchant_name = serializers.CharField(source="purchase.transaction.merchant_name")
    merchant_display_name = serializers.CharField(
        source="purchase.transaction.merchant_display_name"
    )
    reason = serializers.ChoiceField(DisputeReason.choices)
    note = serializers.CharField()
    amount = MoneyField("currency", help_text="What the user reported.")
    currency = serializers.CharField()
    charged_amount = MoneyField(
        "local_currency", help_text="While it is open: the captured part of the claim now."
    )
    held_amount = MoneyField(
        "local_currency", help_text="While it is open: the hold that joins the claim if captured."
    )
    credited_amount = MoneyField("local_currency")
    local_currency = serializers.CharField(help_text="The purchase's currency now.")
    state = serializers.ChoiceField(DisputeState.choices)
    resolution_note = serializers.CharField()
    created_at = serializers.DateTimeField()
    resolved_at = serializers.DateTimeField(allow_null=True)


class DisputeStepSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField([*DisputeStepType.choices, *StepType.choices])
    occurred_at = serializers.DateTimeField()
    amount = MoneyField("currency", allow_null=True)
    currency = serializers.CharField()


class DisputeDetailSerializer(DisputeSerializer):
    requires_evidence = serializers.SerializerMethodField()
    timeline = serializers.SerializerMethodField()

    def get_requires_evidence(self, dispute: Dispute) -> bool:
        """Whether it is open, and the issuer waits for more evidence."""
        return dispute.is_open and list_evidence_requests(dispute).exists()

    @extend_schema_field(DisputeStepSerializer(many=True))
    def get_timeline(self, dispute: Dispute) -> Any:
        return DisputeStepSerializer(build_timeline(dispute), many=True).data


class ProcessChargebackEventSerializer(CamelCaseSerializer):
    id = serializers.CharField(source="issuer_ref", max_length=200)
    dispute_ref = serializers.CharField(max_length=200)
    type = serializers.ChoiceField(
        [ChargebackState.EVIDENCE_REQUIRED, *OUTCOME_STATES], source="state"
    )
    recovered_amount = AmountField(
        source="recovered_amount_aud", allow_zero=True, allow_null=True, default=None
    )
    occurred_at = TimestampField(required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["state"] != ChargebackState.WON:
            return attrs | {"recovered_amount_aud": ZERO}
        if not attrs["recovered_amount_aud"]:
            raise InvalidFieldError("recoveredAmount", "Must be above zero if type is won.")
        validate_wallet_precision("recoveredAmount", attrs["recovered_amount_aud"], HOME_CURRENCY)
        return attrs
