import base64
import re
from uuid import UUID

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.html import format_html

from curlew.core.money import format_money
from curlew.core.operator_admin import OperatorAdmin, build_list_url
from curlew.ledger.models import ANNOTATION_FIELD_NAMES, Posting, Transaction

RECEIPT_NUMBER_PATTERN = re.compile(r"[A-Z]{2}-([A-Z2-7]{4})-([A-Z2-7]{4})")
UUID_BYTE_COUNT = 16


def _parse_receipt_number(text: str) -> tuple[UUID, UUID] | None:
    """Return the range of transaction ids that have the receipt number `text`."""
    match = RECEIPT_NUMBER_PATTERN.fullmatch(text.strip().upper())
    if match is None:
        return None
    id_prefix = base64.b32decode("".join(match.groups()))
    return (
        UUID(bytes=id_prefix.ljust(UUID_BYTE_COUNT, b"\x00")),
        UUID(bytes=id_prefix.ljust(UUID_BYTE_COUNT, b"\xff")),
    )


@admin.display(description="Amount")
def format_amount(record: Transaction | Posting) -> str:
    return format_money(record.amount, record.currency)


@admin.register(Transaction)
class TransactionAdmin(OperatorAdmin):
    list_display = [
        "receipt_number",
        "created_at",
        "user",
        "kind",
        "get_other_party",
        format_amount,
        "state",
    ]
    # Only the user reads an annotation. `category` would show their own.
    exclude = [*ANNOTATION_FIELD_NAMES, "category"]
    list_filter = ["kind", "state"]
    list_select_related = ["user"]
    ordering = ["-created_at", "-id"]
    search_fields = ["user__email__exact"]
    search_help_text = "Receipt number or the customer's email."
    show_full_result_count = False

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Transaction], search_term: str
    ) -> tuple[QuerySet[Transaction], bool]:
        if id_range := _parse_receipt_number(search_term):
            return queryset.filter(id__range=id_range), False
        return super().get_search_results(request, queryset, search_term.lower())

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest) -> bool:
        # A filter in the query string would reveal an annotation one character at a time.
        is_private = lookup.startswith((*self.exclude, "search_"))
        return not is_private and super().lookup_allowed(lookup, value, request)

    @admin.display(description="Other party")
    def get_other_party(self, transaction: Transaction) -> str:
        return transaction.merchant_name or transaction.counterparty_name


@admin.register(Posting)
class PostingAdmin(OperatorAdmin):
    list_display = [
        "created_at",
        "account",
        "wallet",
        format_amount,
        "transaction",
        "render_entry_link",
    ]
    list_filter = ["account"]
    list_select_related = ["wallet", "transaction"]
    ordering = ["-id"]
    show_full_result_count = False

    @admin.display(description="Journal entry")
    def render_entry_link(self, posting: Posting) -> str:
        url = build_list_url(Posting, entry_id=posting.entry_id)
        return format_html('<a href="{}">All lines</a>', url)
