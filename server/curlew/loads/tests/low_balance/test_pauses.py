import pytest

from curlew.account_closure.tests.helpers import close_account
from curlew.account_security.emergency_freeze import freeze_account, issue_emergency_code
from curlew.account_security.tests.helpers import reset_password
from curlew.back_office.user_services import restore_account, suspend_account
from curlew.cards.tests.helpers import cancel_card
from curlew.disputes.tests.helpers import post_dispute
from curlew.loads.low_balance.notifications import PAUSE_MESSAGES
from curlew.loads.models import LowBalanceRule, PauseReason
from curlew.loads.tests.helpers import create_funding_card, create_load, send_processor_event
from curlew.loads.tests.low_balance.helpers import (
    authorize_purchase,
    get_rule,
    list_notification_bodies,
    put_top_up,
    run_workers,
    spend_and_run_workers,
)
from dev.testing.factories import PASSWORD, get_balance
from dev.testing.purchases import PurchaseSimulator

pytestmark = pytest.mark.usefixtures("auto_top_up")


def get_pause_reason():
    return LowBalanceRule.objects.get().pause_reason


@pytest.fixture
def paused_top_up(user, auto_top_up):
    suspend_account(user=user)
    restore_account(user=user)


def test_every_pause_reason_has_a_message():
    assert PAUSE_MESSAGES.keys() == set(PauseReason.values)


def test_emergency_freeze_pauses(api):
    code = issue_emergency_code(login=api.device_login, step_up_proof={"password": PASSWORD})

    freeze_account(code=code)

    assert get_pause_reason() == "emergency_freeze"


def test_password_reset_pauses(user):
    reset_password(user)

    assert get_pause_reason() == "password_reset"


def test_suspension_pauses_until_the_user_resumes(paused_top_up):
    assert get_pause_reason() == "suspension"


@pytest.mark.parametrize(
    ("reason", "expected_pause_reason"),
    [
        ("stolen", "fraud_report"),
        ("fraud", "fraud_report"),
        ("skimmed", "fraud_report"),
        ("damaged", ""),
    ],
)
def test_card_report_pauses_only_for_fraud(api, card, reason, expected_pause_reason):
    cancel_card(api, card, reason)

    assert get_pause_reason() == expected_pause_reason


@pytest.mark.parametrize(
    ("reason", "expected_pause_reason"), [("unrecognized", "fraud_report"), ("not_received", "")]
)
def test_dispute_pauses_only_for_fraud(api, card, reason, expected_pause_reason):
    purchase = PurchaseSimulator(card)
    purchase.settle_amount("10")

    post_dispute(api, purchase.get_record().transaction_id, reason=reason)

    assert get_pause_reason() == expected_pause_reason


def test_chargeback_pauses_and_takes_nothing_from_the_card(api, user, card, funding_card):
    create_load(api, funding_card, "100")
    authorize_purchase(card, "120")

    send_processor_event("chargeback_debited", user.loads.get().charge_ref)
    run_workers()

    assert (get_pause_reason(), get_balance(user)) == ("chargeback", -20)


def test_pause_cancels_a_due_top_up(api, user, card):
    authorize_purchase(card, "60")
    cancel_card(api, card, "stolen")
    run_workers()

    assert get_balance(user) == 40


def test_pause_is_explained_in_the_app_and_the_inbox(api, user, paused_top_up):
    message = PAUSE_MESSAGES[PauseReason.SUSPENSION]

    assert get_rule(api)["topUp"]["pauseMessage"] == message
    assert list_notification_bodies(user, "Auto top-up is paused") == [message]


def test_paused_rule_alerts_and_adds_nothing(user, card, paused_top_up):
    spend_and_run_workers(card, "60")

    assert get_balance(user) == 40
    assert "is paused" in list_notification_bodies(user, "balance is below")[0]


def test_resuming_needs_proof(api, funding_card, paused_top_up):
    assert put_top_up(api, funding_card, has_proof=False).json()["code"] == "step_up_required"


def test_resuming_tops_up_a_low_balance(api, user, card, funding_card, paused_top_up):
    spend_and_run_workers(card, "60")

    put_top_up(api, funding_card)
    run_workers()

    assert get_balance(user) == 240


def test_removing_the_card_leaves_only_an_alert(api, funding_card):
    api.delete(f"/api/v1/funding-cards/{funding_card['id']}")

    assert get_rule(api) == {"threshold": "50.00", "topUp": None}


def test_removing_another_card_changes_nothing(api):
    other_card = create_funding_card(api, "5200828282828210")

    api.delete(f"/api/v1/funding-cards/{other_card['id']}")

    assert get_rule(api)["topUp"]["pauseMessage"] is None


def test_renewing_the_card_pauses(api):
    create_funding_card(api)

    assert get_pause_reason() == "card_renewed"


def test_closing_the_account_deletes_the_rule(api):
    close_account(api)

    assert not LowBalanceRule.objects.exists()
