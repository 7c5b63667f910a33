import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from curlew.core.mobile_numbers import normalize_mobile
from curlew.rates.models import ExchangeRate
from curlew.rates.rate_table import MAX_RATE_AGE
from dev.testing.sign_in import create_token_client

pytestmark = pytest.mark.usefixtures("rates")


def post_dev_user(**body):
    return APIClient().post("/dev/users", body).json()


def test_new_user_can_load_from_their_funding_card():
    dev_user = post_dev_user()
    body = {"amount": "100", "fundingCardId": dev_user["fundingCardId"]}

    response = create_token_client(dev_user).post(
        "/api/v1/loads", body, headers={"Idempotency-Key": "1"}
    )

    assert response.status_code == 201


def test_each_user_gets_a_different_valid_mobile():
    mobiles = {normalize_mobile(post_dev_user()["mobile"]) for _ in range(3)}

    assert len(mobiles - {None}) == 3


def test_body_overrides_the_personal_details():
    details = {"legalName": "Nguyễn Thị Mai", "dob": "2005-03-01", "isMobileConfirmed": False}

    profile = create_token_client(post_dev_user(**details)).get("/api/v1/me").json()

    assert details.items() <= profile.items()


@pytest.mark.parametrize("card_program", ["standard", "student", "youth"])
def test_user_is_eligible_for_the_requested_card_program(card_program):
    client = create_token_client(post_dev_user(cardProgram=card_program))

    assert client.get("/api/v1/card-program").json()["program"] == card_program


def test_wallets_start_with_the_requested_balances():
    dev_user = post_dev_user(balances={"AUD": "100", "JPY": "5000"})

    wallets = create_token_client(dev_user).get("/api/v1/wallets").json()

    balances = {wallet["currency"]: wallet["balance"] for wallet in wallets}
    assert (balances["AUD"], balances["JPY"]) == ("100.00", "5000")


@pytest.mark.parametrize("body", [{"email": "Mia@example.com"}, {"mobile": "0491 570 006"}])
def test_contact_detail_of_an_existing_user_is_rejected(body):
    post_dev_user(**body)

    assert post_dev_user(**body)["code"] == "validation_failed"


def test_dev_urls_are_rejected_off_loopback():
    assert APIClient().post("/dev/users", REMOTE_ADDR="192.0.2.1").status_code == 403


def test_new_user_gets_a_quote_after_the_rates_expired():
    ExchangeRate.objects.update(published_at=timezone.now() - 2 * MAX_RATE_AGE)
    body = {"fromCurrency": "AUD", "toCurrency": "EUR", "sellAmount": "10"}

    response = create_token_client(post_dev_user()).post("/api/v1/quotes", body)

    assert response.status_code == 201


def test_existing_user_is_signed_in_without_a_code(user):
    tokens = APIClient().post("/dev/logins", {"email": user.email}).json()

    assert create_token_client(tokens).get("/api/v1/me").json()["email"] == user.email
