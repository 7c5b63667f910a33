from rest_framework import serializers

from curlew.core.pagination import PageQuerySerializer, PageSerializer
from curlew.core.serializer_fields import MoneyField
from curlew.core.serializers import CamelCaseSerializer
from curlew.groups.models import ChangedField, ChangeKind
from curlew.groups.serializers.groups import MemberReferenceSerializer
from curlew.groups.serializers.payments import GroupPaymentSerializer


class ListGroupChangesSerializer(PageQuerySerializer):
    expense_id = serializers.UUIDField(required=False)


class FieldChangeSerializer(CamelCaseSerializer):
    """`before` and `after` are display texts. A mobile number is its last digits, or blank."""

    field = serializers.ChoiceField(ChangedField.choices)
    before = serializers.CharField()
    after = serializers.CharField()


class GroupChangeSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(ChangeKind.choices)
    actor = MemberReferenceSerializer(
        allow_null=True, help_text="Null for `expense_repriced` and `member_restored`."
    )
    subject_name = serializers.CharField(
        help_text="The name of the group, the member or a payment's sender, or an expense's title."
    )
    amount_aud = MoneyField(allow_null=True)
    expense_id = serializers.UUIDField(allow_null=True)
    payment = GroupPaymentSerializer(allow_null=True)
    field_changes = FieldChangeSerializer(many=True)
    created_at = serializers.DateTimeField()


class GroupChangePageSerializer(PageSerializer):
    results = GroupChangeSerializer(many=True)
