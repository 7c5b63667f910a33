"""One loopback HTTP server that mocks every partner, and keeps its own record of the money."""

import json
import time
import uuid
from contextlib import suppress
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Lock
from typing import Any
from urllib.parse import parse_qs, urlsplit

from django.utils import timezone

from curlew.gateways.http_client import TIMEOUT_SECONDS
from dev.fakes.bank_payouts import RETURNED_ACCOUNT_NUMBER
from dev.fakes.card_issuer import derive_card_secrets, encode_card_ref
from dev.fakes.rate_feed import FakeRateFeed, read_sample_rates
from dev.production_stack.processes import LOOPBACK_ADDRESS
from dev.production_stack.settlements import MockSettlements
from dev.testing.one_time_codes import find_code
from dev.testing.request_gate import RequestGate

PARTNER_SECRET = "partner-secret"
CHARGES_PATH = "/funding_processor/charges"
PAYOUTS_PATH = "/bank_payouts/payouts"
# Stands for the merchant-initiated requests to CHARGES_PATH, which stall separately.
TOP_UPS_PATH = f"{CHARGES_PATH}#merchant"
PAYLOAD_FIELD_NAMES = {
    "apple": ["activationData", "encryptedPassData", "ephemeralPublicKey"],
    "google": ["opaquePaymentCard"],
}


@dataclass
class Payout:
    id: str
    amount: Decimal
    account_number: str
    reference: str
    state: str = "pending"

    def serialize_status(self) -> dict[str, str]:
        return {"payoutId": self.id, "state": self.state}


def _derive_reference(prefix: str, key: str) -> str:
    return f"{prefix}_{uuid.uuid5(uuid.NAMESPACE_OID, key).hex}"


def derive_charge_ref(idempotency_key: str) -> str:
    return _derive_reference("charge", idempotency_key)


class MockPartners(ThreadingHTTPServer):
    """Serves each partner under `url`/PARTNER_NAME."""

    def __init__(self) -> None:
        super().__init__((LOOPBACK_ADDRESS, 0), _RequestHandler)
        self.url = f"http://{LOOPBACK_ADDRESS}:{self.server_port}"
        self.charges_by_key: dict[str, Decimal] = {}
        # The merchant-initiated ones among `charges_by_key`.
        self.top_up_keys: set[str] = set()
        self.payouts_by_key: dict[str, Payout] = {}
        self.decided_challenge_refs: set[str] = set()
        self.settlements = MockSettlements()
        self.processor_gate = RequestGate()
        self._sms_texts_by_mobile: dict[str, str] = {}
        self._stall_events_by_path: dict[str, Event] = {}
        self._lock = Lock()

    def find_sms_code(self, mobile: str) -> str | None:
        return find_code(self._sms_texts_by_mobile.get(mobile, ""))

    def stall_next_response(self, path: str) -> Event:
        """Act on the next request to `path`, set the returned event, and let it time out."""
        return self._stall_events_by_path.setdefault(path, Event())

    def build_response(self, method: str, url: str, body: Any, idempotency_key: str) -> Any:
        """Act on a request and return its response, or None if no partner has the route."""
        _, _, path, query, _ = urlsplit(url)
        _, partner_name, *segments = path.split("/")
        if segments[0] == "settlements":
            [cursor] = parse_qs(query).get("cursor", ["0"])
            report_date = date.fromisoformat(segments[1])
            return self.settlements.build_page(partner_name, report_date, int(cursor))
        handle_route = {
            "bank_payouts": self._handle_bank_route,
            "card_issuer": self._handle_issuer_route,
            "funding_processor": self._handle_processor_route,
        }.get(partner_name, self._handle_other_route)
        if partner_name == "funding_processor":
            self.processor_gate.wait_until_open()
        with self._lock:
            response = handle_route([method, *segments], body, idempotency_key)
        stall_path = TOP_UPS_PATH if idempotency_key in self.top_up_keys else path
        if stall_event := self._stall_events_by_path.pop(stall_path, None):
            stall_event.set()
            time.sleep(TIMEOUT_SECONDS + 1)
        return response

    def _handle_bank_route(self, route: list[str], body: Any, key: str) -> Any:
        match route:
            case ["POST", "payouts"]:
                payout = Payout(
                    key, Decimal(body["amount"]), body["accountNumber"], body["reference"]
                )
                return self.payouts_by_key.setdefault(key, payout).serialize_status()
            case ["GET", "payouts", payout_id]:
                payout = self.payouts_by_key[payout_id]
                is_returned = payout.account_number == RETURNED_ACCOUNT_NUMBER
                payout.state = "returned" if is_returned else "settled"
                if not is_returned:
                    self.settlements.record_event(
                        "bank_payouts", payout_id, "capture", -payout.amount
                    )
                return payout.serialize_status()
            case ["GET", "returns"]:
                payouts = self.payouts_by_key.values()
                return [
                    payout.serialize_status() for payout in payouts if payout.state == "returned"
                ]
        return None

    def _handle_issuer_route(self, route: list[str], body: Any, key: str) -> Any:
        match route:
            case ["POST", "cards"]:
                card_ref = _derive_reference("card", key)
                last4 = derive_card_secrets(card_ref).number[-4:]
                return {"cardRef": card_ref, "last4": last4, "expiry": "12/49"}
            case ["GET", "cards", card_ref, "secrets"]:
                secrets = derive_card_secrets(card_ref)
                return {"number": secrets.number, "cvv": secrets.cvv}
            case ["PUT", "challenges", challenge_ref, "decision"]:
                self.decided_challenge_refs.add(challenge_ref)
                return {}
            case ["POST", "cards", card_ref, "provisioning"]:
                field_names = PAYLOAD_FIELD_NAMES[body["wallet"]]
                return dict.fromkeys(field_names, encode_card_ref(card_ref))
            case ["PUT", "cards" | "tokens", _, _] | ["DELETE", "cards", _, "tokens"]:
                return {}
        return None

    def _handle_processor_route(self, route: list[str], body: Any, key: str) -> Any:
        match route:
            case ["POST", "cards"]:
                return {
                    "status": "approved",
                    "cardRef": f"funding_{uuid.uuid4().hex}",
                    "fingerprint": _derive_reference("fingerprint", body["number"]),
                    "brand": "visa",
                    "last4": body["number"][-4:],
                    "funding": "debit",
                }
            case ["DELETE", "cards", _]:
                return {}
            case ["POST", "charges"]:
                amount = self.charges_by_key.setdefault(key, Decimal(body["amount"]))
                if body.get("initiator") == "merchant":
                    self.top_up_keys.add(key)
                charge_ref = derive_charge_ref(key)
                self.settlements.record_event("funding_processor", charge_ref, "capture", amount)
                return {"status": "approved", "chargeRef": charge_ref}
        return None

    def _handle_other_route(self, route: list[str], body: Any, key: str) -> Any:
        match route:
            case ["POST", "checks"]:
                return {"checkRef": _derive_reference("check", key), "outcome": "approve"}
            case ["POST", "messages"]:
                self._sms_texts_by_mobile[body["to"]] = body["text"]
                return {}
            case ["GET", "rates", "latest"]:
                return {"publishedAt": timezone.now(), "unitsPerAUD": read_sample_rates()}
            case ["GET", "rates", "daily"]:
                rates_by_date = FakeRateFeed().fetch_daily_rates()
                return [{"date": day, "unitsPerAUD": rates} for day, rates in rates_by_date.items()]
        return None


class _RequestHandler(BaseHTTPRequestHandler):
    server: MockPartners

    def handle(self) -> None:
        # A caller that timed out or was killed closes the connection, possibly before its body.
        with suppress(ConnectionError, json.JSONDecodeError):
            super().handle()

    def log_request(self, *args: Any, **kwargs: Any) -> None:
        """Log errors only."""

    def respond_to_request(self) -> None:
        content_length = int(self.headers.get("Content-Length", 0))
        body = json.loads(self.rfile.read(content_length)) if content_length else None
        if self.headers["Authorization"] != f"Bearer {PARTNER_SECRET}":
            self.send_error(HTTPStatus.UNAUTHORIZED)
            return
        key = self.headers.get("Idempotency-Key", "")
        response = self.server.build_response(self.command, self.path, body, key)
        if response is None:
            self.send_error(HTTPStatus.NOT_FOUND)
            return
        content = json.dumps(response, default=str).encode()
        self.send_response(HTTPStatus.OK)
        self.send_header("Content-Length", str(len(content)))
        self.end_headers()
        self.wfile.write(content)

    do_DELETE = do_GET = do_POST = do_PUT = respond_to_request  # noqa: N815
