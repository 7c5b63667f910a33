from rest_framework import serializers

from curlew.cards.serializers import CardSerializer
from curlew.cashback.serializers import CashbackSummarySerializer
from curlew.core.serializers import CamelCaseSerializer, convert_to_camel_case
from curlew.groups.serializers.expenses import ExpenseSerializer
from curlew.home.selectors import SECTION_SELECTORS
from curlew.ledger.serializers import TotalBalanceSerializer, WalletSerializer
from curlew.loads.serializers import ChallengedLoadSerializer
from curlew.notifications.serializers import UnreadCountSerializer
from curlew.payment_approvals.serializers import PaymentApprovalSerializer
from curlew.purchases.serializers import HoldSerializer
from curlew.splits.serializers import SplitSummarySerializer
from curlew.transaction_history.serializers import TransactionSerializer
from curlew.trips.serializers import CurrentTripSerializer, TripSerializer
from curlew.users.serializers import UserSerializer

SECTIONS_BY_FIELD_NAME = {convert_to_camel_case(section): section for section in SECTION_SELECTORS}


class GetHomeSerializer(CamelCaseSerializer):
    sections = serializers.ListField(
        child=serializers.ChoiceField(list(SECTIONS_BY_FIELD_NAME)),
        required=False,
        help_text="Defaults to all of them.",
    )

    def validate_sections(self, field_names: list[str]) -> set[str]:
        return {SECTIONS_BY_FIELD_NAME[field_name] for field_name in field_names}


class RecentTransactionsSerializer(CamelCaseSerializer):
    """The newest rows of all wallets, including those that have a `parentId`."""

    results = TransactionSerializer(many=True)
    has_older_rows = serializers.BooleanField()


class NextTripSerializer(CamelCaseSerializer):
    trip = TripSerializer(allow_null=True, help_text="The upcoming trip that starts first.")
    has_trips = serializers.BooleanField()


class HomeSerializer(CamelCaseSerializer):
    """Has `resourceVersions`, and the requested sections."""

    resource_versions = serializers.DictField(
        child=serializers.CharField(), help_text="The `version` of each resource's last live event."
    )
    current_user = UserSerializer(required=False)
    wallets = WalletSerializer(many=True, required=False)
    total_balance = TotalBalanceSerializer(required=False)
    holds = HoldSerializer(many=True, required=False)
    recent_transactions = RecentTransactionsSerializer(required=False)
    recent_expenses = ExpenseSerializer(
        many=True,
        required=False,
        help_text="The caller's cash expenses that can be among the five newest rows.",
    )
    cashback_summary = CashbackSummarySerializer(required=False)
    cards = CardSerializer(many=True, required=False)
    open_payment_approvals = PaymentApprovalSerializer(many=True, required=False)
    challenged_loads = ChallengedLoadSerializer(many=True, required=False)
    split_summary = SplitSummarySerializer(required=False)
    current_trip = CurrentTripSerializer(required=False)
    next_trip = NextTripSerializer(required=False)
    unread_count = UnreadCountSerializer(required=False)
