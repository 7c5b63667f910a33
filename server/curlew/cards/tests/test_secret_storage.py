"""Card numbers, CVVs and PINs pass through the server and reach no table or log."""

import logging
import re

import pytest
from django.apps import apps

from curlew.cards.tests.helpers import PIN, activate_card, change_pin, reveal_card
from curlew.cards.tests.issuer_outage import simulate_issuer_outage
from curlew.cards.tests.token_helpers import APPLE_INPUT, fetch_apple_payload, open_session
from curlew.gateways.sms import send_sms
from curlew.outbox.services import enqueue_call
from curlew.outbox.tasks import deliver_overdue_messages
from dev.card_tokens import TokenSimulator


@pytest.fixture(autouse=True)
def _capture_every_log_level(caplog):
    caplog.set_level(logging.DEBUG)


def dump_table_text(model):
    """Read through the ORM, so that encrypted columns are searched as plaintext."""
    rows = model._base_manager.values_list()
    return " ".join(
        str(value) for row in rows for value in row if isinstance(value, str | dict | list)
    )


def find_leaks(caplog, *secrets):
    """Return the tables, and "log", with one of `secrets` outside a longer id or decimal."""
    pattern = re.compile(rf"(?<![\w.:-])({'|'.join(secrets)})(?![\w-]|\.\d)")
    texts = {model._meta.db_table: dump_table_text(model) for model in apps.get_models()}
    texts["log"] = caplog.text
    return [location for location, text in texts.items() if pattern.search(text)]


def test_search_finds_a_secret_in_an_encrypted_column(db, caplog):
    enqueue_call(send_sms, mobile="+61491570006", text=f"Your PIN is {PIN}.")

    assert find_leaks(caplog, PIN) == ["outbox_outboxmessage"]


def test_search_finds_a_secret_in_the_log(db, caplog):
    logging.getLogger(__name__).debug("pin=%s", PIN)

    assert find_leaks(caplog, PIN) == ["log"]


def test_reveal_leaks_no_number_or_cvv(api, virtual_card, caplog):
    details = reveal_card(api, virtual_card).json()

    assert find_leaks(caplog, details["number"], details["cvv"]) == []


def test_activation_leaks_no_pin(api, ordered_card, caplog):
    response = activate_card(api, ordered_card)

    assert response.status_code == 200
    assert find_leaks(caplog, PIN) == []


def test_failed_activation_leaks_no_pin(api, ordered_card, caplog):
    with simulate_issuer_outage():
        response = activate_card(api, ordered_card)

    assert response.status_code == 503
    assert find_leaks(caplog, PIN) == []


def test_pin_change_leaks_no_pin(api, physical_card, caplog):
    response = change_pin(api, physical_card, "6048")

    assert response.status_code == 204
    assert find_leaks(caplog, "6048") == []


def test_adding_a_funding_card_leaks_no_number_or_cvv(api, caplog):
    details = {"number": "4242424242424242", "expiry": "12/99", "cvv": "739"}

    response = api.post("/api/v1/funding-cards", details)

    assert response.status_code == 201
    assert find_leaks(caplog, details["number"], details["cvv"]) == []


def test_provisioning_leaks_no_input_or_payload(api, card, caplog):
    session_id = open_session(api, card).json()["id"]

    payload = fetch_apple_payload(api, session_id, headers={"Idempotency-Key": "key-1"}).json()

    assert find_leaks(caplog, APPLE_INPUT["nonce"], payload["encryptedPassData"]) == []


def test_delivered_token_code_is_not_kept(card, caplog):
    token = TokenSimulator(card.issuer_ref)
    token.send_request("manual")

    token.send_code("482913", channel="email")
    deliver_overdue_messages()

    assert find_leaks(caplog, "482913") == []
