from datetime import datetime
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from curlew.core.errors import InvalidFieldError
from curlew.core.mobile_numbers import get_last_digits
from curlew.core.pagination import PageQuerySerializer, PageSerializer
from curlew.core.serializer_fields import (
    AmountField,
    MobileField,
    MoneyField,
    SingleLineField,
    WalletCurrencyField,
    validate_wallet_precision,
)
from curlew.core.serializers import CamelCaseSerializer
from curlew.sends.serializers import FundedPaymentSerializer, PaymentSerializer
from curlew.splits.allocation import PARTICIPANT_COUNT_MESSAGE
from curlew.splits.models import (
    MAX_NAME_LENGTH,
    MAX_TITLE_LENGTH,
    BillSplit,
    ShareState,
    SplitMode,
    SplitShare,
    SplitState,
)
from curlew.swaps.serializers import SwapSerializer
from curlew.users.serializers import ViewerSerializer

# Bounds the request's list. The participant limit applies after repeated numbers are merged.
MAX_PARTICIPANT_ENTRY_COUNT = 100


class SplitPersonSerializer(CamelCaseSerializer):
    mobile = MobileField()
    name = SingleLineField(
        required=False,
        allow_blank=True,
        max_length=MAX_NAME_LENGTH,
        help_text="Shown in the split until the number has an account.",
    )


class SplitParticipantSerializer(SplitPersonSerializer):
    amount = AmountField(required=False)


class AddParticipantSerializer(SplitParticipantSerializer):
    """`amount` comes out of the split's `unassignedAmount`, then out of the owner's share.

    An equal split needs no `amount`: the person takes over a declined or cancelled share, or the
    total is divided again.
    """


class CreateSplitSerializer(CamelCaseSerializer):
    """`participants` is everyone with a share, the signed-in owner only if their mobile is listed.

    `equal`: entries have no `amount`, and repeated numbers are merged.

    `custom`: every entry has an `amount`, and they sum to `total`.
    """

    title = SingleLineField(max_length=MAX_TITLE_LENGTH)
    total = AmountField()
    currency = WalletCurrencyField()
    mode = serializers.ChoiceField(SplitMode.choices)
    participants: serializers.ListSerializer = serializers.ListSerializer(
        child=SplitParticipantSerializer(),
        max_length=MAX_PARTICIPANT_ENTRY_COUNT,
        error_messages={"max_length": PARTICIPANT_COUNT_MESSAGE},
    )
    source_transaction_id = serializers.UUIDField(
        required=False, help_text="The owner's card purchase that is being split."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_wallet_precision("total", attrs["total"], attrs["currency"])
        has_amounts = any("amount" in participant for participant in attrs["participants"])
        if attrs["mode"] == SplitMode.EQUAL and has_amounts:
            raise InvalidFieldError("mode", "Choose a custom split to set each person's share.")
        return attrs


class SplitShareSerializer(ViewerSerializer):
    id = serializers.UUIDField()
    split_id = serializers.UUIDField()
    name = serializers.CharField(
        source="participant_name",
        allow_null=True,
        help_text="Null for an invitee who was not named.",
    )
    has_account = serializers.BooleanField()
    participant_mobile = serializers.SerializerMethodField()
    mobile_last_digits = serializers.SerializerMethodField()
    is_mine = serializers.SerializerMethodField()
    is_owner = serializers.BooleanField()
    amount = MoneyField("split.currency")
    state = serializers.ChoiceField(ShareState.choices)
    is_paid_in_cash = serializers.BooleanField()
    repayment_due = MoneyField(
        "split.currency", help_text="What the owner owes back, since the share fell after payment."
    )
    repaid_amount = MoneyField("split.currency")
    paid_txn_id = serializers.SerializerMethodField()
    invited_at = serializers.DateTimeField(allow_null=True)
    can_remind = serializers.SerializerMethodField()
    next_reminder_at = serializers.SerializerMethodField()

    def get_participant_mobile(self, share: SplitShare) -> str | None:
        """Null unless the reader owns the split."""
        return share.participant_mobile if self._is_viewed_by_owner(share) else None

    def get_mobile_last_digits(self, share: SplitShare) -> str:
        return get_last_digits(share.participant_mobile)

    def get_is_mine(self, share: SplitShare) -> bool:
        return share.participant_id == self.viewer.id

    def get_paid_txn_id(self, share: SplitShare) -> UUID | None:
        """The reader's own transaction for this share's payment."""
        if self._is_viewed_by_owner(share):
            return share.received_transaction_id
        return share.paid_transaction_id if self.get_is_mine(share) else None

    def get_can_remind(self, share: SplitShare) -> bool:
        return self._is_viewed_by_owner(share) and share.can_remind

    def get_next_reminder_at(self, share: SplitShare) -> datetime | None:
        return share.next_reminder_at if self._is_viewed_by_owner(share) else None

    def _is_viewed_by_owner(self, share: SplitShare) -> bool:
        return share.split.owner_id == self.viewer.id


class SplitSerializer(ViewerSerializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    owner_name = serializers.CharField(source="owner.public_name")
    is_mine = serializers.SerializerMethodField()
    has_paid_owner = serializers.BooleanField(
        help_text="Whether the reader has paid the owner before. If not, paying takes step-up."
    )
    currency = WalletCurrencyField()
    total = MoneyField("currency")
    refunded_amount = MoneyField("currency", help_text="How far `total` fell with its purchase.")
    paid_amount = MoneyField("currency")
    outstanding_amount = MoneyField("currency")
    unassigned_amount = MoneyField("currency", help_text="Left by declined and cancelled shares.")
    repayment_due = MoneyField("currency")
    mode = serializers.ChoiceField(SplitMode.choices)
    state = serializers.ChoiceField(SplitState.choices)
    source_transaction_id = serializers.SerializerMethodField()
    shares = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()

    def get_is_mine(self, split: BillSplit) -> bool:
        return split.owner_id == self.viewer.id

    def get_source_transaction_id(self, split: BillSplit) -> UUID | None:
        return split.source_transaction_id if self.get_is_mine(split) else None

    @extend_schema_field(SplitShareSerializer(many=True))
    def get_shares(self, split: BillSplit) -> Any:
        shares = list(split.shares.all())
        if not self.get_is_mine(split):
            shares = [share for share in shares if share.state != ShareState.CANCELLED]
        return SplitShareSerializer(shares, many=True, context=self.context).data


class ListSplitsSerializer(PageQuerySerializer):
    state = serializers.ChoiceField(SplitState.choices, required=False)


class SplitPageSerializer(PageSerializer):
    results = SplitSerializer(many=True)


class ShareRequestSerializer(CamelCaseSerializer):
    """The reader's share in another user's split."""

    id = serializers.UUIDField()
    split_id = serializers.UUIDField()
    title = serializers.CharField(source="split.title")
    owner_name = serializers.CharField(source="split.owner.public_name")
    currency = WalletCurrencyField(source="split.currency")
    amount = MoneyField("split.currency")
    state = serializers.ChoiceField(ShareState.choices)
    created_at = serializers.DateTimeField()


class ListShareRequestsSerializer(PageQuerySerializer):
    state = serializers.ChoiceField(ShareState.choices, required=False)


class ShareRequestPageSerializer(PageSerializer):
    results = ShareRequestSerializer(many=True)


class OutstandingTotalSerializer(CamelCaseSerializer):
    currency = WalletCurrencyField()
    amount = MoneyField("currency")


class SplitSummarySerializer(CamelCaseSerializer):
    open_request_count = serializers.IntegerField()
    open_requests = ShareRequestSerializer(many=True)
    owed_by_me = OutstandingTotalSerializer(many=True)
    owed_to_me = OutstandingTotalSerializer(many=True)


class RecentParticipantSerializer(CamelCaseSerializer):
    mobile = serializers.CharField()
    name = serializers.CharField(allow_null=True)


class SplitLimitsSerializer(CamelCaseSerializer):
    min_participant_count = serializers.IntegerField()
    max_participant_count = serializers.IntegerField()
    max_title_length = serializers.IntegerField()
    max_name_length = serializers.IntegerField()


class RemindParticipantsSerializer(CamelCaseSerializer):
    """Without `shareId`, reminds everyone whose share has `canRemind`."""

    share_id = serializers.UUIDField(required=False)


class ReminderResultSerializer(CamelCaseSerializer):
    reminded_share_ids = serializers.ListField(child=serializers.UUIDField())
    split = SplitSerializer()


class PayShareSerializer(FundedPaymentSerializer):
    expected_amount = AmountField(
        required=False,
        help_text="The amount that the user reviewed. If it has changed, nothing is paid.",
    )


class SharePaymentSerializer(CamelCaseSerializer):
    share = ShareRequestSerializer()
    payment = PaymentSerializer()
    swap = SwapSerializer(source="payment.swap", allow_null=True)
