from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from curlew.back_office.models import OverdrawnWallet
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import format_money
from curlew.core.operator_admin import UserRecordAdmin
from curlew.ledger.selectors import compute_total_balance


@admin.register(OverdrawnWallet)
class OverdrawnWalletAdmin(UserRecordAdmin):
    """Lists by balance, so that no cause of debt can miss this queue. Closures have their own."""

    list_display = ["user", "get_legal_name", "format_debt", "updated_at"]
    list_select_related = ["user"]
    ordering = ["balance"]
    search_fields = ["user__email", "user__legal_name"]
    fields = readonly_fields = (
        "user",
        "get_legal_name",
        "format_debt",
        "format_other_balances",
        "updated_at",
    )

    def get_queryset(self, request: HttpRequest) -> QuerySet[OverdrawnWallet]:
        return super().get_queryset(request).filter(balance__lt=0, user__closed_at=None)

    @admin.display(description="Debt")
    def format_debt(self, wallet: OverdrawnWallet) -> str:
        return format_money(-wallet.balance, wallet.currency)

    @admin.display(description="Value of other wallets")
    def format_other_balances(self, wallet: OverdrawnWallet) -> str:
        other_balances_aud = compute_total_balance(user=wallet.user).total_aud - wallet.balance
        return format_money(other_balances_aud, HOME_CURRENCY)
