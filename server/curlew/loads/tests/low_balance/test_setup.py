import pytest
from django.core import mail

from curlew.back_office.user_services import suspend_account
from curlew.loads.models import LowBalanceRule
from curlew.loads.tests.helpers import create_funding_card
from curlew.loads.tests.low_balance.helpers import (
    RULE_PATH,
    get_rule,
    put_top_up,
    run_workers,
    spend_and_run_workers,
)
from curlew.outbox.tasks import deliver_overdue_messages
from dev.testing.factories import get_balance

OTHER_CARD_NUMBER = "5200828282828210"


def test_user_starts_with_no_rule(api):
    assert get_rule(api) == {"threshold": None, "topUp": None}


def test_setup_needs_step_up_proof(api, funding_card):
    assert put_top_up(api, funding_card, has_proof=False).json()["code"] == "step_up_required"


def test_wrong_password_sets_up_nothing(api, funding_card):
    put_top_up(api, funding_card, stepUpProof={"password": "not the password"})

    assert not LowBalanceRule.objects.exists()


def test_consent_records_the_terms_and_the_device(api, user, auto_top_up):
    consent = user.top_up_consents.get()

    assert (consent.threshold, consent.amount, consent.daily_max) == (50, 200, 400)
    assert (consent.device_name, consent.is_stepped_up) == (api.device_login.device.name, True)


def test_terms_are_confirmed_by_email(auto_top_up):
    deliver_overdue_messages("mail")

    assert "we'll add AUD 200.00 from Visa •••• 0193" in " ".join(mail.outbox[-1].body.split())


@pytest.mark.parametrize("terms", [{"threshold": "51"}, {"amount": "201"}, {"dailyMax": "401"}])
def test_raising_a_term_needs_proof(api, funding_card, auto_top_up, terms):
    response = put_top_up(api, funding_card, has_proof=False, **terms)

    assert response.json()["code"] == "step_up_required"


def test_changing_the_card_needs_proof(api, auto_top_up):
    other_card = create_funding_card(api, OTHER_CARD_NUMBER)

    assert put_top_up(api, other_card, has_proof=False).json()["code"] == "step_up_required"


def test_lowering_a_term_needs_no_proof(api, funding_card, auto_top_up):
    response = put_top_up(api, funding_card, has_proof=False, amount="100")

    assert response.json()["topUp"]["amount"] == "100.00"


@pytest.mark.parametrize(
    ("terms", "field_name"),
    [
        ({"threshold": "0"}, "threshold"),
        ({"threshold": "50.001"}, "threshold"),
        ({"threshold": "5", "amount": "9.99"}, "amount"),
        ({"amount": "49.99"}, "amount"),
        ({"amount": "5000.01"}, "amount"),
        ({"dailyMax": "199.99"}, "dailyMax"),
        ({"dailyMax": "5000.01"}, "dailyMax"),
    ],
)
def test_invalid_term_is_rejected_before_step_up(api, funding_card, terms, field_name):
    response = put_top_up(api, funding_card, has_proof=False, **terms)

    assert list(response.json()["fieldErrors"]) == [field_name]


def test_setup_tops_up_a_balance_that_is_already_low(api, user, funding_card):
    put_top_up(api, funding_card, threshold="150")
    run_workers()

    assert get_balance(user) == 300


def test_turning_off_needs_no_proof(api, user, card, auto_top_up):
    api.delete(RULE_PATH)

    spend_and_run_workers(card, "60")

    assert get_balance(user) == 40


def test_turning_off_keeps_the_consent(api, user, auto_top_up):
    api.delete(RULE_PATH)

    assert user.top_up_consents.count() == 1


def test_suspended_user_can_turn_it_off(api, user, auto_top_up):
    suspend_account(user=user)

    assert api.delete(RULE_PATH).json()["topUp"] is None
