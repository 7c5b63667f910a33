from datetime import timedelta

from django import forms
from django.utils import timezone

from curlew.reconciliation.comparison import MAX_SETTLEMENT_DELAY
from curlew.reconciliation.models import MismatchKind, Partner, SettlementReport
from curlew.reconciliation.selectors import summarize_reconciliation
from curlew.reconciliation.services import reconcile_partner
from dev.console.forms import ActionForm
from dev.fakes.settlement_reports import plant_mismatch

PLANTED_KIND_CHOICES = [("", "No mismatch"), *MismatchKind.choices]


class ReconciliationForm(ActionForm):
    """Deletes the stored reports, and compares every report that can list today's events."""

    partner = forms.TypedChoiceField(choices=Partner.choices, coerce=Partner)
    kind = forms.ChoiceField(choices=PLANTED_KIND_CHOICES, required=False)

    def perform_action(self) -> str:
        today = timezone.localdate()
        plant_mismatch(report_date=today, **self.cleaned_data)
        SettlementReport.objects.all().delete()
        for partner in Partner.values:
            reconcile_partner(
                partner,
                first_date=today - timedelta(days=1),
                last_date=today + MAX_SETTLEMENT_DELAY,
            )
        return summarize_reconciliation()
