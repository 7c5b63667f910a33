from decimal import Decimal

import pytest

from curlew.gateways.funding_processor import (
    CardCredentials,
    Charge,
    Decline,
    HttpFundingProcessor,
    TokenizedCard,
)
from curlew.gateways.http_client import PartnerUnavailableError

CREDENTIALS = CardCredentials(number="4000000000090193", expiry="12/49", cvv="737")


def tokenize_card():
    return HttpFundingProcessor().tokenize_card(credentials=CREDENTIALS, cardholder_name="Mia Tran")


def charge_card():
    return HttpFundingProcessor().charge_card(
        idempotency_key="user-1:key-1", processor_ref="card_1", amount=Decimal("12.5")
    )


def test_tokenized_card_is_parsed(partner_server):
    card = {"cardRef": "card_1", "fingerprint": "f1", "brand": "visa", "last4": "0193"}
    partner_server.queue_response({"status": "approved", "funding": "credit", **card})

    assert tokenize_card() == TokenizedCard("card_1", "f1", "visa", "0193", is_debit=False)


def test_charge_carries_the_key_and_a_decimal_string(partner_server):
    partner_server.queue_response({"status": "approved", "chargeRef": "charge_1"})

    charge_card()

    [request] = partner_server.requests
    assert request.headers["Idempotency-Key"] == "user-1:key-1"
    assert request.body == {"cardRef": "card_1", "amount": "12.50", "currency": "AUD"}


def test_approved_charge_is_parsed(partner_server):
    partner_server.queue_response({"status": "approved", "chargeRef": "charge_1"})

    assert charge_card() == Charge(charge_ref="charge_1")


@pytest.mark.parametrize("call_processor", [tokenize_card, charge_card])
def test_decline_is_parsed(partner_server, call_processor):
    partner_server.queue_response({"status": "declined", "declineReason": "expired_card"})

    assert call_processor() == Decline(reason="expired_card")


def test_unknown_charge_status_is_not_a_decline(partner_server):
    partner_server.queue_response({"status": "processing"})

    with pytest.raises(PartnerUnavailableError):
        charge_card()
