from curlew.cards.tests.helpers import post_card_action, reveal_card
from curlew.cards.tests.issuer_outage import simulate_issuer_outage
from dev.fakes.card_issuer import derive_card_secrets


def test_reveal_returns_the_details_from_the_issuer(api, virtual_card):
    secrets = derive_card_secrets(virtual_card.issuer_ref)

    assert reveal_card(api, virtual_card).json() == {
        "number": secrets.number,
        "cvv": secrets.cvv,
        "expiry": virtual_card.expiry,
        "cardholderName": "Mia Tran",
        "displaySeconds": 30,
    }


def test_revealed_number_ends_with_last4(api, virtual_card):
    assert reveal_card(api, virtual_card).json()["number"].endswith(virtual_card.last4)


def test_reveal_forbids_caching(api, virtual_card):
    assert reveal_card(api, virtual_card).headers["Cache-Control"] == "no-store"


def test_reveal_with_a_wrong_password_is_rejected(api, virtual_card):
    response = post_card_action(api, virtual_card, "reveal", {"stepUpProof": {"password": "wrong"}})

    assert response.json()["code"] == "step_up_failed"


def test_frozen_card_can_be_revealed(api, virtual_card):
    post_card_action(api, virtual_card, "freeze")

    assert reveal_card(api, virtual_card).status_code == 200


def test_reveal_reports_an_issuer_outage(api, virtual_card):
    with simulate_issuer_outage():
        response = reveal_card(api, virtual_card)

    assert response.json()["code"] == "partner_unavailable"


def test_expiry_is_not_listed_without_step_up(api, virtual_card):
    assert virtual_card.expiry not in api.get("/api/v1/cards").text
