import logging
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any, Literal, Protocol
from urllib.parse import urlencode

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import serialize_amount
from curlew.gateways.backends import load_partner_backend
from curlew.gateways.http_client import (
    PartnerUnavailableError,
    call_partner,
    reject_malformed_response,
)

PARTNER_NAME = "bank_payouts"

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class BankDetails:
    account_name: str
    bsb: str
    account_number: str


@dataclass(frozen=True)
class PayoutStatus:
    payout_id: str
    state: Literal["pending", "settled", "returned"]
    return_reason: str = ""


class BankPayouts(Protocol):
    def submit_payout(
        self, *, payout_id: str, amount: Decimal, bank_details: BankDetails, reference: str
    ) -> PayoutStatus:
        """Pay `amount` in AUD. `payout_id` is the idempotency key: a repeat pays nothing."""

    def fetch_payout_status(self, *, payout_id: str) -> PayoutStatus: ...

    def cancel_payout(self, *, payout_id: str) -> PayoutStatus:
        """Stop the payout if that is still possible, even if it has yet to be submitted.

        The state is then "returned", and the partner never pays `payout_id`.
        """

    def fetch_returned_payouts(self, *, returned_since: datetime) -> list[PayoutStatus]:
        """Return the payouts returned after `returned_since`, settled ones included."""


@reject_malformed_response()
def _parse_status(response: dict[str, Any]) -> PayoutStatus:
    return PayoutStatus(
        payout_id=response["payoutId"],
        state=response["state"],
        return_reason=response.get("returnReason") or "",
    )


class HttpBankPayouts:
    def submit_payout(
        self, *, payout_id: str, amount: Decimal, bank_details: BankDetails, reference: str
    ) -> PayoutStatus:
        body = {
            "payoutId": payout_id,
            "amount": serialize_amount(amount, HOME_CURRENCY),
            "accountName": bank_details.account_name,
            "bsb": bank_details.bsb,
            "accountNumber": bank_details.account_number,
            "reference": reference,
        }
        response = call_partner(
            PARTNER_NAME, "POST", "/payouts", body=body, idempotency_key=payout_id
        )
        return _parse_status(response)

    def fetch_payout_status(self, *, payout_id: str) -> PayoutStatus:
        return _parse_status(call_partner(PARTNER_NAME, "GET", f"/payouts/{payout_id}"))

    def cancel_payout(self, *, payout_id: str) -> PayoutStatus:
        response = call_partner(PARTNER_NAME, "PUT", f"/payouts/{payout_id}/cancellation")
        return _parse_status(response)

    def fetch_returned_payouts(self, *, returned_since: datetime) -> list[PayoutStatus]:
        query = urlencode({"since": returned_since.isoformat()})
        responses = call_partner(PARTNER_NAME, "GET", f"/returns?{query}")
        if not isinstance(responses, list | None):
            raise PartnerUnavailableError
        statuses = []
        for index, response in enumerate(responses or []):
            match response:
                case {"payoutId": str(), "state": "returned"}:
                    statuses.append(_parse_status(response))
                case _:
                    logger.error("Skipped the malformed returned payout at index %d", index)
        return statuses


def get_bank_payouts() -> BankPayouts:
    bank_payouts: BankPayouts = load_partner_backend(PARTNER_NAME)
    return bank_payouts
