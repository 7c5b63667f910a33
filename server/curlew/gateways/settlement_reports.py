"""The daily settlement reports of the issuer, the funding processor and the payouts bank."""

import logging
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any, Protocol
from urllib.parse import urlencode

from rest_framework import serializers

from curlew.core.model_fields import WALLET_AMOUNT
from curlew.gateways.backends import load_partner_backend
from curlew.gateways.http_client import PartnerUnavailableError, call_partner

MAX_ID_LENGTH = 200
MAX_TYPE_LENGTH = 40

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ReportLine:
    id: str
    type: str
    event_ids: list[str]
    # In AUD; positive if the partner pays Curlew.
    amount: Decimal


@dataclass(frozen=True)
class ReportPage:
    # The sum of the lines of all pages.
    net_amount: Decimal
    is_complete: bool
    lines: list[ReportLine]
    # None on the last page.
    next_cursor: str | None = None


class SettlementReports(Protocol):
    def fetch_page(self, *, partner_name: str, report_date: date, cursor: str | None) -> ReportPage:
        """Return the page at `cursor`, or the first page if it is None."""


class _LineSerializer(serializers.Serializer):
    id = serializers.CharField(max_length=MAX_ID_LENGTH)
    type = serializers.CharField(max_length=MAX_TYPE_LENGTH)
    eventIds = serializers.ListField(  # noqa: N815
        source="event_ids", child=serializers.CharField(max_length=MAX_ID_LENGTH), default=list
    )
    amount = serializers.DecimalField(**WALLET_AMOUNT)


class _PageSerializer(serializers.Serializer):
    netAmount = serializers.DecimalField(source="net_amount", **WALLET_AMOUNT)  # noqa: N815
    isComplete = serializers.BooleanField(source="is_complete")  # noqa: N815
    lines = serializers.ListField()
    nextCursor = serializers.CharField(source="next_cursor", default=None, allow_null=True)  # noqa: N815


def _parse_lines(rows: list[Any]) -> list[ReportLine]:
    """Skip malformed rows. The report's lines then differ from its net amount."""
    lines = []
    serializer = _LineSerializer()
    for index, row in enumerate(rows):
        try:
            lines.append(ReportLine(**serializer.run_validation(row)))
        except serializers.ValidationError:
            logger.error("Skipped the malformed settlement line at index %d", index)
    return lines


class HttpSettlementReports:
    def fetch_page(self, *, partner_name: str, report_date: date, cursor: str | None) -> ReportPage:
        query = f"?{urlencode({'cursor': cursor})}" if cursor else ""
        response = call_partner(partner_name, "GET", f"/settlements/{report_date}{query}")
        try:
            # `is_valid` would keep each page in a reference cycle, until a full garbage collection.
            fields = _PageSerializer().run_validation(response)
        except serializers.ValidationError as error:
            raise PartnerUnavailableError from error
        return ReportPage(**fields | {"lines": _parse_lines(fields["lines"])})


def get_settlement_reports() -> SettlementReports:
    settlement_reports: SettlementReports = load_partner_backend("settlement_reports")
    return settlement_reports
