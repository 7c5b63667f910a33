from datetime import timedelta
from decimal import Decimal
from itertools import count

import pytest
from django.utils import timezone

from curlew.gateways.settlement_reports import ReportLine, ReportPage
from curlew.reconciliation.comparison import MAX_SETTLEMENT_DELAY
from curlew.reconciliation.models import Partner, SettlementMismatch
from curlew.reconciliation.services import reconcile_partner
from dev.testing.factories import fund_wallet
from dev.testing.purchases import start_paris_purchase


class ScriptedReports:
    """One partner's reports. Day 0 is the day on which the test starts."""

    def __init__(self):
        self.partner = Partner.CARD_ISSUER
        self._start_date = timezone.localdate()
        self._lines_by_date = {}
        self._line_numbers = count()

    def add_line(self, amount, *event_ids, day=0, line_type="capture"):
        line_id = f"line_{next(self._line_numbers)}"
        line = ReportLine(line_id, line_type, list(map(str, event_ids)), Decimal(amount))
        self._lines_by_date.setdefault(self._start_date + timedelta(days=day), []).append(line)

    def fetch_page(self, *, partner_name, report_date, cursor):
        lines = self._lines_by_date.get(report_date, [])
        return ReportPage(sum(line.amount for line in lines), True, lines)

    def reconcile(self, last_day=MAX_SETTLEMENT_DELAY.days, first_day=-1):
        """Return the kind and the two amounts of each open mismatch."""
        reconcile_partner(
            self.partner,
            first_date=self._start_date + timedelta(days=first_day),
            last_date=self._start_date + timedelta(days=last_day),
        )
        mismatches = SettlementMismatch.objects.filter(state="open").order_by("kind")
        return list(mismatches.values_list("kind", "reported_amount", "expected_amount"))


@pytest.fixture
def reports(db, monkeypatch):
    reports = ScriptedReports()
    monkeypatch.setattr("curlew.reconciliation.services.get_settlement_reports", lambda: reports)
    return reports


@pytest.fixture
def purchase(user, card):
    """A purchase in EUR at 1.65 AUD, with no event yet."""
    fund_wallet(user, "500")
    return start_paris_purchase(card)


@pytest.fixture
def capture_id(purchase):
    """The id of a capture of AUD 66."""
    purchase.settle_amount("40")
    return purchase.last_event_id
