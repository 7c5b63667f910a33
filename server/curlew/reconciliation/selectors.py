from curlew.reconciliation.models import (
    MismatchState,
    ReportState,
    SettlementMismatch,
    SettlementReport,
)


def summarize_reconciliation() -> str:
    report_count = SettlementReport.objects.filter(state=ReportState.PENDING).count()
    mismatch_count = SettlementMismatch.objects.filter(state=MismatchState.OPEN).count()
    return f"Open mismatches: {mismatch_count}. Pending reports: {report_count}."
