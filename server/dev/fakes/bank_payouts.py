from datetime import datetime
from decimal import Decimal

from django.utils import timezone

from curlew.gateways.bank_payouts import BankDetails, PayoutStatus
from curlew.gateways.http_client import PartnerUnavailableError
from dev.models import PartnerRecord

COLLECTION = "bank_payouts"

RETURNED_ACCOUNT_NUMBER = "99990001"
RETURNED_AFTER_SETTLEMENT_ACCOUNT_NUMBER = "99990002"
# The first submission is accepted, but its response is lost.
TIMEOUT_ACCOUNT_NUMBER = "99990003"
ALWAYS_PENDING_ACCOUNT_NUMBER = "99990004"
RETURN_REASONS = ["Account closed", "No such account", "Invalid BSB"]


def _build_status(record: PartnerRecord) -> PayoutStatus:
    state = record.fields["state"]
    return_reason = record.fields.get("reason", RETURN_REASONS[0]) if state == "returned" else ""
    return PayoutStatus(payout_id=record.key, state=state, return_reason=return_reason)


def _set_state(record: PartnerRecord, state: str) -> None:
    record.fields |= {"state": state, "changed_at": timezone.now().timestamp()}
    record.save()


def set_payout_outcome(payout_id: str, *, return_reason: str) -> None:
    """Return a submitted payout, or settle it if `return_reason` is blank."""
    record = PartnerRecord.objects.get(collection=COLLECTION, key=payout_id)
    if record.fields["state"] != "returned":
        record.fields["reason"] = return_reason
        _set_state(record, "returned" if return_reason else "settled")


class FakeBankPayouts:
    """Accepts a payout as pending, and resolves it at the first status request."""

    def submit_payout(
        self, *, payout_id: str, amount: Decimal, bank_details: BankDetails, reference: str
    ) -> PayoutStatus:
        fields = {
            "state": "pending",
            "amount": str(amount),
            "account_number": bank_details.account_number,
            "reference": reference,
        }
        record, is_created = PartnerRecord.objects.get_or_create(
            collection=COLLECTION, key=payout_id, defaults={"fields": fields}
        )
        if is_created and bank_details.account_number == TIMEOUT_ACCOUNT_NUMBER:
            raise PartnerUnavailableError
        return _build_status(record)

    def fetch_payout_status(self, *, payout_id: str) -> PayoutStatus:
        record = PartnerRecord.objects.get(collection=COLLECTION, key=payout_id)
        account_number = record.fields.get("account_number")
        if record.fields["state"] == "pending" and account_number != ALWAYS_PENDING_ACCOUNT_NUMBER:
            is_returned = account_number == RETURNED_ACCOUNT_NUMBER
            _set_state(record, "returned" if is_returned else "settled")
        return _build_status(record)

    def cancel_payout(self, *, payout_id: str) -> PayoutStatus:
        record, _ = PartnerRecord.objects.get_or_create(
            collection=COLLECTION, key=payout_id, defaults={"fields": {"state": "pending"}}
        )
        if record.fields["state"] == "pending":
            _set_state(record, "returned")
        return _build_status(record)

    def fetch_returned_payouts(self, *, returned_since: datetime) -> list[PayoutStatus]:
        records = PartnerRecord.objects.filter(collection=COLLECTION)
        for record in records.filter(
            fields__state="settled", fields__account_number=RETURNED_AFTER_SETTLEMENT_ACCOUNT_NUMBER
        ):
            _set_state(record, "returned")

        returned_records = records.filter(
            fields__state="returned", fields__changed_at__gte=returned_since.timestamp()
        )
        return [_build_status(record) for record in returned_records]
