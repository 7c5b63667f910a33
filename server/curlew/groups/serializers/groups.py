from rest_framework import serializers

from curlew.core.serializer_fields import (
    MobileField,
    MoneyField,
    OptionalTextField,
    SingleLineField,
)
from curlew.core.serializers import CamelCaseSerializer
from curlew.groups.errors import TooManyMembersError
from curlew.groups.export import build_export_file_name
from curlew.groups.models import MAX_NAME_LENGTH, GroupMember, MemberState
from curlew.groups.selectors import GroupDetail
from curlew.groups.serializers.expenses import ExpensePageSerializer, ShareablePurchaseSerializer

# Bounds the request's list. The member limit applies after repeated numbers are merged.
MAX_MEMBER_ENTRY_COUNT = 100


class MemberInputSerializer(CamelCaseSerializer):
    """The account that owns `mobile` is invited. Anyone else is a guest."""

    name = SingleLineField(max_length=MAX_NAME_LENGTH)
    mobile = MobileField(required=False, allow_null=True)


class UpdateMemberSerializer(CamelCaseSerializer):
    name = SingleLineField(required=False, max_length=MAX_NAME_LENGTH)
    mobile = MobileField(required=False, allow_null=True, help_text="Null ends the invitation.")


class RenameGroupSerializer(CamelCaseSerializer):
    name = SingleLineField(max_length=MAX_NAME_LENGTH)


class CreateGroupSerializer(RenameGroupSerializer):
    """The caller is added as the first member. Repeated numbers are merged."""

    members: serializers.ListSerializer = serializers.ListSerializer(
        child=MemberInputSerializer(),
        max_length=MAX_MEMBER_ENTRY_COUNT,
        error_messages={"max_length": TooManyMembersError.message},
    )


class MemberReferenceSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()


class GroupMemberSerializer(MemberReferenceSerializer):
    state = serializers.ChoiceField(MemberState.choices)
    balance_aud = MoneyField(help_text="Positive if the member is owed money.")
    invited_account_name = serializers.SerializerMethodField()
    mobile_last_digits = OptionalTextField()
    link_url = OptionalTextField()
    next_reminder_at = serializers.DateTimeField(allow_null=True)

    def get_invited_account_name(self, member: GroupMember) -> str | None:
        """Whom the invitation reached, which reveals a mistyped number."""
        if member.state == MemberState.INVITED and member.user is not None:
            return member.user.public_name
        return None


class SuggestedPaymentSerializer(CamelCaseSerializer):
    from_member_id = serializers.UUIDField(source="from_member.id")
    to_member_id = serializers.UUIDField(source="to_member.id")
    amount_aud = MoneyField()


class GroupBalanceSerializer(CamelCaseSerializer):
    """The reader's balance in a group: positive if they are owed money."""

    group_id = serializers.UUIDField()
    group_name = serializers.CharField(source="group.name")
    balance_aud = MoneyField()


class GroupInvitationSerializer(GroupBalanceSerializer):
    """`inviterName` is null if the reader had left, and their balance has changed since."""

    inviter_name = OptionalTextField()
    member_count = serializers.SerializerMethodField()

    def get_member_count(self, member: GroupMember) -> int:
        return len(member.group.current_members)


class GroupSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="group.id")
    name = serializers.CharField(source="group.name")
    my_member_id = serializers.UUIDField(source="viewer.id")
    my_balance_aud = MoneyField(source="viewer.balance_aud")
    expense_count = serializers.IntegerField(source="group.expense_count")
    total_aud = MoneyField(source="group.total_aud")
    members = GroupMemberSerializer(source="group.current_members", many=True)
    suggested_payments = SuggestedPaymentSerializer(many=True)
    updated_at = serializers.DateTimeField(source="group.updated_at")


class GroupDetailSerializer(GroupSerializer):
    removed_members = MemberReferenceSerializer(source="group.removed_members", many=True)
    expenses = ExpensePageSerializer(help_text="The first page of `listExpenses`.")
    shareable_purchases = ShareablePurchaseSerializer(
        many=True, help_text="The reader's recent card purchases that are in no group or split."
    )
    export_file_name = serializers.SerializerMethodField()

    def get_export_file_name(self, detail: GroupDetail) -> str:
        return build_export_file_name(detail.group)


class GroupLimitsSerializer(CamelCaseSerializer):
    min_member_count = serializers.IntegerField()
    max_member_count = serializers.IntegerField()
    max_expense_count = serializers.IntegerField()
    max_expense_aud = MoneyField()
    max_name_length = serializers.IntegerField()
    max_title_length = serializers.IntegerField()
    max_weight = serializers.IntegerField()


class GroupOverviewSerializer(CamelCaseSerializer):
    """The AUD totals cover joined groups, and open one-off splits at the latest rates."""

    net_aud = MoneyField(help_text="Positive if the reader is owed more than they owe.")
    owed_to_me_aud = MoneyField()
    owed_by_me_aud = MoneyField()
    groups = GroupSerializer(many=True, help_text="Most recently changed first.")
    invitations = GroupInvitationSerializer(many=True)
