from curlew.back_office.admin import audit_log, ledger, outbox, users

__all__ = ["audit_log", "ledger", "outbox", "users"]
