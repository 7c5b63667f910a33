from typing import Any, cast

from django import forms
from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.db.models import Q, QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.utils.html import format_html

from curlew.core.operator_admin import OperatorAdmin, ReasonForm
from curlew.offers.csv_rows import OPTIONAL_COLUMNS, REQUIRED_COLUMNS
from curlew.offers.imports import enqueue_import
from curlew.offers.models import Offer, OfferImport
from curlew.offers.search import build_search_condition
from curlew.users.models import User

PROGRESS_REFRESH_SECONDS = 2


class UploadCatalogueForm(ReasonForm):
    file = forms.FileField(label="CSV file")

    field_order = ["file"]


@admin.register(Offer)
class OfferAdmin(OperatorAdmin):
    list_display = ["title", "partner", "partner_offer_id", "category", "audience", "expires_at"]
    list_filter = ["category", "audience", "is_exclusive", "is_flight", "is_featured"]
    search_fields = ["search_text"]
    search_help_text = "Title, partner, city, country or the partner's offer ID."
    exclude = ["position", "search_text", "city_key", "sort_key", "search_vector"]

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Offer], search_term: str
    ) -> tuple[QuerySet[Offer], bool]:
        if search_term:
            condition = build_search_condition(search_term) | Q(partner_offer_id=search_term)
            queryset = queryset.filter(condition)
        return queryset, False


@admin.register(OfferImport)
class OfferImportAdmin(OperatorAdmin):
    list_display = ["file_name", "state", "render_progress", "operator", "created_at"]
    list_filter = ["state"]
    ordering = ["-created_at"]
    fields = ["file_name", "state", "render_progress", "report", "operator", "created_at"]
    readonly_fields = ["render_progress", "created_at"]

    @admin.display(description="File read")
    def render_progress(self, offer_import: OfferImport) -> str:
        return format_html(
            '<progress max="100" value="{0}"></progress> {0}%', offer_import.progress_percent
        )

    def has_add_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm("offers.add_offerimport")

    def add_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        if not self.has_add_permission(request):
            raise PermissionDenied
        form = UploadCatalogueForm(request.POST or None, request.FILES or None)
        if form.is_valid():
            offer_import = enqueue_import(
                operator=cast(User, request.user), file=form.cleaned_data["file"]
            )
            self.log_addition(
                request, offer_import, f"Import offers: {form.cleaned_data['reason']}"
            )
            return redirect("admin:offers_offerimport_change", offer_import.id)

        context = {
            **self.admin_site.each_context(request),
            "title": "Import offers",
            "form": form,
            "required_columns": REQUIRED_COLUMNS,
            "optional_columns": OPTIONAL_COLUMNS,
        }
        return TemplateResponse(request, "admin/import_offers.html", context)

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        response = super().render_change_form(request, context, *args, **kwargs)
        if not context["original"].is_finished:
            response["Refresh"] = PROGRESS_REFRESH_SECONDS
        return response
