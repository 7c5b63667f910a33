from typing import Any

from django.contrib import admin
from django.db.models import Exists, OuterRef, QuerySet
from django.http import HttpRequest, HttpResponse
from django.utils.html import format_html

from curlew.back_office.admin.user_actions import USER_ACTIONS
from curlew.back_office.record_links import list_record_links
from curlew.back_office.site import BackOfficeSite
from curlew.cards.models import Card
from curlew.core.mobile_numbers import normalize_mobile
from curlew.core.money import format_money
from curlew.core.operator_admin import OperatorAdmin, build_list_url, build_record_url
from curlew.ledger.models import Posting, Transaction, Wallet
from curlew.payment_approvals.models import PaymentApproval
from curlew.users.guards import get_reset_restriction_end
from curlew.users.lockouts import is_locked_out
from curlew.users.models import User


class ReadOnlyInline(admin.TabularInline):
    """A read-only inline that needs only the view permission of its user."""

    def has_view_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        return True

    def has_add_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        return False


class WalletInline(ReadOnlyInline):
    model = Wallet
    verbose_name_plural = "Wallets in use"
    fields = readonly_fields = ("currency", "format_balance", "format_held_amount", "render_links")
    ordering = ["currency"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Wallet]:
        has_postings = Exists(Posting.objects.filter(wallet=OuterRef("id")))
        return super().get_queryset(request).filter(has_postings)

    @admin.display(description="Balance")
    def format_balance(self, wallet: Wallet) -> str:
        return format_money(wallet.balance, wallet.currency) if wallet.currency else ""

    @admin.display(description="Held")
    def format_held_amount(self, wallet: Wallet) -> str:
        return format_money(wallet.held_amount, wallet.currency) if wallet.currency else ""

    @admin.display(description="Ledger")
    def render_links(self, wallet: Wallet) -> str:
        return format_html(
            '<a href="{}">Transactions</a> · <a href="{}">Postings</a>',
            build_list_url(Transaction, wallet=wallet.id),
            build_list_url(Posting, wallet=wallet.id),
        )


class CardInline(ReadOnlyInline):
    model = Card
    fields = readonly_fields = ("type", "get_last4", "state", "created_at", "render_links")
    ordering = ["-created_at"]

    @admin.display(description="Last 4 digits")
    def get_last4(self, card: Card) -> str:
        return card.visible_last4 or self.get_empty_value_display()

    @admin.display(description="Records")
    def render_links(self, card: Card) -> str:
        return format_html(
            '<a href="{}">Transactions</a> · <a href="{}">Payment approvals</a>',
            build_list_url(Transaction, card_id=card.id),
            build_list_url(PaymentApproval, card=card.id),
        )


@admin.register(User)
class UserAdmin(OperatorAdmin):
    admin_site: BackOfficeSite
    list_title = "Customers"
    list_display = ["email", "legal_name", "mobile", "kyc_state", "created_at", "closed_at"]
    list_filter = ["kyc_state", "card_program", "suspended_at"]
    ordering = ["-created_at"]
    search_fields = ["email", "legal_name", "mobile"]
    search_help_text = "Name, email or mobile."
    # Document numbers are omitted, because they authorize a password reset.
    fields = readonly_fields = (
        "describe_status",
        "legal_name",
        "email",
        "mobile",
        "mobile_confirmed_at",
        "dob",
        "format_address",
        "document_type",
        "kyc_state",
        "card_program",
        "created_at",
        "password_reset_at",
        "suspended_at",
        "closed_at",
        "render_accounts_link",
    )
    inlines = [WalletInline, CardInline]
    operator_actions = USER_ACTIONS
    change_form_template = "admin/user_record.html"

    def get_success_url(self, record: User) -> str:
        return build_record_url(User, record.id)

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        context["record_links"] = [
            link
            for model_admin in self.admin_site.list_viewable_admins(request)
            for link in list_record_links(request, model_admin, context["original"])
        ]
        return super().render_change_form(request, context, *args, **kwargs)

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        return super().get_queryset(request).filter(is_staff=False)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[User], search_term: str
    ) -> tuple[QuerySet[User], bool]:
        normalized_term = normalize_mobile(search_term) or search_term
        return super().get_search_results(request, queryset, normalized_term)

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest) -> bool:
        # A filter in the query string would reveal the password hash one character at a time.
        return not lookup.startswith("password") and super().lookup_allowed(lookup, value, request)

    @admin.display(description="Address")
    def format_address(self, user: User) -> str:
        return ", ".join(user.address_lines)

    @admin.display(description="Status")
    def describe_status(self, user: User) -> str:
        if not user.is_active:
            return "Closed"
        conditions = {
            "Suspended": user.is_suspended,
            "Locked out": is_locked_out(user),
            "Restricted after a password reset": get_reset_restriction_end(user) is not None,
        }
        return " · ".join(label for label, applies in conditions.items() if applies) or "Open"

    @admin.display(description="Accounts with this email")
    def render_accounts_link(self, user: User) -> str:
        account_count = User.objects.filter(email=user.email, is_staff=False).count()
        url = build_list_url(User, email=user.email)
        return format_html('<a href="{}">{}</a>', url, account_count)
