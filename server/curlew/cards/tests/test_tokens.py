from unittest.mock import patch

import pytest
from django.utils import timezone

from curlew.cards.selectors import has_usable_token
from curlew.cards.services import cancel_all_cards, freeze_all_cards
from curlew.cards.tests.helpers import cancel_card, count_notifications, post_card_action
from curlew.cards.tests.token_helpers import (
    create_token,
    delete_token,
    get_decline_reason,
    list_statuses,
    provision_card,
    read_issuer_state,
    resume_token,
    suspend_token,
)
from curlew.outbox.tasks import deliver_overdue_messages
from dev.card_tokens import TokenSimulator
from dev.fakes.card_issuer import FakeCardIssuer
from dev.testing.api import create_api_client
from dev.testing.purchases import create_card
from dev.testing.records import update_record

pytestmark = pytest.mark.usefixtures("funded_aud_wallet")


@pytest.fixture
def token(card):
    return create_token(card)


def add_card_from_app(api, card):
    provision_card(api, card)
    simulator = TokenSimulator(card.issuer_ref)
    simulator.send_request("app")
    simulator.report_state("active")
    return simulator.token_ref


def remove_device(api, removed_api):
    api.delete(f"/api/v1/devices/{removed_api.device_login.device_id}")


def test_active_token_pays(card, token):
    assert get_decline_reason(card, token.issuer_ref) is None


def test_token_that_is_not_yet_reported_pays(card):
    assert get_decline_reason(card, "token_unreported") is None


@pytest.mark.parametrize("change_token", [suspend_token, delete_token])
def test_token_is_declined_before_the_issuer_is_told(api, card, token, change_token):
    change_token(api, token)

    assert get_decline_reason(card, token.issuer_ref) == "token_inactive"


@pytest.mark.parametrize(
    ("change_token", "expected_state"), [(suspend_token, "suspended"), (delete_token, "deleted")]
)
def test_issuer_is_told(api, token, change_token, expected_state):
    change_token(api, token)

    assert read_issuer_state(token.issuer_ref) == expected_state


def test_suspension_leaves_other_tokens_active(api, card, token):
    suspend_token(api, token)

    assert get_decline_reason(card, create_token(card).issuer_ref) is None


def test_token_is_resuming_until_the_issuer_accepts(api, card, token):
    suspend_token(api, token)
    deliver_overdue_messages()

    assert resume_token(api, token).json()["status"] == "resuming"
    deliver_overdue_messages()
    assert list_statuses(api, card) == ["active"]


def test_repeated_resumption_needs_no_second_proof(api, token):
    suspend_token(api, token)
    resume_token(api, token)

    assert resume_token(api, token, step_up={}).status_code == 200


def test_resumption_is_rejected_after_a_password_reset(api, user, token):
    suspend_token(api, token)
    update_record(user, password_reset_at=timezone.now())

    assert resume_token(api, token).json()["code"] == "recent_password_reset"


@pytest.mark.parametrize("change_token", [suspend_token, resume_token])
def test_deleted_token_cannot_be_changed(api, token, change_token):
    delete_token(api, token)

    assert change_token(api, token).json()["code"] == "token_deleted"


def test_slow_resumption_does_not_undo_a_later_suspension(api, card):
    token = create_token(card, requested_state="suspended")
    resume_token(api, token)
    set_token_state = FakeCardIssuer().set_token_state

    def suspend_during_resumption(*, token_ref, state):
        if state == "active":
            suspend_token(api, token)
            deliver_overdue_messages()
        set_token_state(token_ref=token_ref, state=state)

    with patch.object(FakeCardIssuer, "set_token_state", side_effect=suspend_during_resumption):
        assert read_issuer_state(token.issuer_ref) == "suspended"


def test_token_stays_suspended_after_an_emergency_freeze_is_undone(api, user, card, token):
    freeze_all_cards(user=user)

    post_card_action(api, card, "unfreeze")

    assert get_decline_reason(card, token.issuer_ref) == "token_inactive"


def test_token_pays_after_an_ordinary_freeze_is_undone(api, card, token):
    post_card_action(api, card, "freeze")

    post_card_action(api, card, "unfreeze")

    assert get_decline_reason(card, token.issuer_ref) is None


def test_removing_a_phone_suspends_only_the_tokens_that_it_added(api, user, card):
    lost_api = create_api_client(user)
    token_refs = [add_card_from_app(lost_api, card), add_card_from_app(api, card)]

    remove_device(api, lost_api)

    assert list(map(read_issuer_state, token_refs)) == ["suspended", None]


def test_removing_a_phone_suspends_a_typed_token_and_says_so(api, user, token):
    remove_device(api, create_api_client(user))

    assert read_issuer_state(token.issuer_ref) == "suspended"
    assert count_notifications("Phone wallet suspended") == 1


def test_lost_phone_suspends_the_tokens_of_the_physical_card(api, user, card):
    physical_token = create_token(create_card(user, type="physical"))

    cancel_card(api, card, reason="lost")

    assert read_issuer_state(physical_token.issuer_ref) == "suspended"


def test_lost_phone_reports_each_suspended_token(api, user, card):
    create_token(create_card(user, type="physical"))

    cancel_card(api, card, reason="lost")

    assert count_notifications("Phone wallet suspended") == 1


def test_lost_physical_card_leaves_the_tokens_of_the_virtual_card(api, user, card, token):
    cancel_card(api, create_card(user, type="physical"), reason="lost")

    assert list_statuses(api, card) == ["active"]


def test_token_of_a_stolen_card_cannot_pay_with_the_replacement(api, user, card, token):
    cancel_card(api, card)

    assert get_decline_reason(user.cards.get(state="active"), token.issuer_ref) == "token_inactive"


def test_closure_deletes_tokens_and_erases_their_devices(api, user, card):
    add_card_from_app(api, card)

    cancel_all_cards(user=user)

    fields = card.tokens.values_list("requested_state", "device_name", "hardware_id")
    assert fields.get() == ("deleted", "", "")


def test_active_token_is_usable(user, token):
    assert has_usable_token(user=user)


@pytest.mark.parametrize("field_name", ["requested_state", "issuer_state"])
def test_suspended_token_is_not_usable(user, token, field_name):
    update_record(token, **{field_name: "suspended"})

    assert not has_usable_token(user=user)
