from curlew.back_office.admin import audit_log, debts, ledger, outbox, user_records, users

__all__ = ["audit_log", "debts", "ledger", "outbox", "user_records", "users"]
