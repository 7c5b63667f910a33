"""Lists of the user records that an operator only reads."""

from django.contrib import admin
from django.db.models import Model
from django.http import HttpRequest

from curlew.cashback.models import CashbackEntry
from curlew.core.operator_admin import OperatorAdmin
from curlew.loads.models import FundingCard, LowBalanceRule, TopUpConsent
from curlew.notifications.models import Notification
from curlew.payment_approvals.models import PaymentApproval
from curlew.rate_targets.models import RateTarget
from curlew.sends.models import Payee
from curlew.splits.models import BillSplit, SplitShare
from curlew.trips.models import Trip
from curlew.users.models import Device

FIELD_NAMES_BY_MODEL: dict[type[Model], list[str]] = {
    BillSplit: ["owner", "title", "total", "currency", "state"],
    CashbackEntry: ["user", "transaction", "amount_aud", "state", "payable_on"],
    Device: ["user", "name"],
    FundingCard: ["user", "brand", "last4", "last_used_at", "removed_at"],
    LowBalanceRule: ["user", "threshold", "consent", "pause_reason"],
    Notification: ["user", "title", "body", "read_at"],
    Payee: ["user", "name", "mobile", "bsb", "account_number", "last_paid_at"],
    PaymentApproval: ["card", "merchant_name", "local_amount", "local_currency", "decision"],
    RateTarget: ["user", "from_currency", "to_currency", "sell_amount", "state"],
    SplitShare: ["participant", "split", "amount", "state"],
    TopUpConsent: ["user", "funding_card", "threshold", "amount", "daily_max", "device_name"],
    Trip: ["user", "custom_name", "start_date", "end_date"],
}


class ListedFieldsAdmin(OperatorAdmin):
    """Shows and filters by `list_display` only, because other fields can contain secrets."""

    ordering = ["-created_at"]
    show_full_result_count = False

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest) -> bool:
        return lookup in self.list_display


for model, field_names in FIELD_NAMES_BY_MODEL.items():
    columns = ["created_at", *field_names]
    admin.site.register(
        model, ListedFieldsAdmin, list_display=columns, fields=columns, readonly_fields=columns
    )
