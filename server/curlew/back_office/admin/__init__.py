from curlew.back_office.admin import audit_log, customers, ledger, outbox

__all__ = ["audit_log", "customers", "ledger", "outbox"]
