from django.contrib import admin
from django.db.models import Exists, OuterRef, QuerySet
from django.http import HttpRequest
from django.utils.html import format_html

from curlew.account_security.passwords import waive_reset_document_check
from curlew.cards.models import Card
from curlew.core.mobile_numbers import normalize_mobile
from curlew.core.money import format_money
from curlew.core.operator_admin import OperatorAction, OperatorAdmin, build_list_url
from curlew.ledger.models import Posting, Transaction, Wallet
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
    fields = readonly_fields = ("type", "get_last4", "state", "created_at")
    ordering = ["-created_at"]

    @admin.display(description="Last 4 digits")
    def get_last4(self, card: Card) -> str:
        return card.visible_last4 or self.get_empty_value_display()


@admin.register(User)
class UserAdmin(OperatorAdmin):
    list_title = "Customers"
    list_display = ["email", "legal_name", "mobile", "kyc_state", "created_at", "closed_at"]
    list_filter = ["kyc_state", "card_program"]
    ordering = ["-created_at"]
    search_fields = ["email", "legal_name", "mobile"]
    search_help_text = "Name, email or mobile."
    # Document numbers are omitted, because they authorize a password reset.
    fields = readonly_fields = (
        "legal_name",
        "email",
        "mobile",
        "mobile_confirmed_at",
        "dob",
        "format_address",
        "kyc_state",
        "card_program",
        "created_at",
        "password_reset_at",
        "closed_at",
        "render_transactions_link",
    )
    inlines = [WalletInline, CardInline]
    operator_actions = [
        OperatorAction(
            name="waive-document-check",
            label="Allow reset without ID number",
            perform=lambda user, reason: waive_reset_document_check(user=user),
            is_available=lambda user: user.is_active and bool(user.document_type),
            reason_help_text="Say how you confirmed who they are. We email them the next step.",
        ),
    ]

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

    @admin.display(description="Ledger")
    def render_transactions_link(self, user: User) -> str:
        url = build_list_url(Transaction, user=user.id)
        return format_html('<a href="{}">All transactions</a>', url)
