import pytest

from curlew.cards.tests.helpers import cancel_card, fetch_card, post_card_action, update_controls

DEFAULT_CONTROLS = {
    "isOnlineEnabled": True,
    "isInStoreEnabled": True,
    "isAtmEnabled": True,
    "dailyLimitAUD": None,
    "isDccBlocked": False,
    "usesOtherWallets": False,
}


def test_new_card_has_every_channel_and_no_opt_in(api, virtual_card):
    assert fetch_card(api, virtual_card)["controls"] == DEFAULT_CONTROLS


@pytest.mark.parametrize(
    "change",
    [
        {"isOnlineEnabled": False},
        {"isInStoreEnabled": False},
        {"isAtmEnabled": False},
        {"dailyLimitAUD": "250.00"},
        {"isDccBlocked": True},
        {"usesOtherWallets": True},
        {},
    ],
)
def test_update_changes_only_the_named_control(api, virtual_card, change):
    update_controls(api, virtual_card, **change)

    assert fetch_card(api, virtual_card)["controls"] == DEFAULT_CONTROLS | change


def test_controls_belong_to_one_card(api, virtual_card, physical_card):
    update_controls(api, physical_card, isOnlineEnabled=False)

    assert fetch_card(api, virtual_card)["controls"] == DEFAULT_CONTROLS


def test_null_removes_the_daily_limit(api, virtual_card):
    update_controls(api, virtual_card, dailyLimitAUD="250")

    response = update_controls(api, virtual_card, dailyLimitAUD=None)

    assert response.json()["controls"]["dailyLimitAUD"] is None


@pytest.mark.parametrize("amount", ["-5", "0", "NaN", "9" * 30, "10.005", "1,250", 250])
def test_invalid_daily_limit_is_rejected(api, virtual_card, amount):
    response = update_controls(api, virtual_card, dailyLimitAUD=amount)

    assert list(response.json()["fieldErrors"]) == ["dailyLimitAUD"]


def test_controls_of_a_cancelled_card_are_rejected(api, virtual_card):
    cancel_card(api, virtual_card)

    assert update_controls(api, virtual_card, isAtmEnabled=False).json()["code"] == "card_cancelled"


def test_allow_dcc_once_lasts_10_minutes(api, virtual_card, clock):
    clock.move_to(virtual_card.created_at, tick=False)

    response = post_card_action(api, virtual_card, "allow-dcc-once")

    assert response.json()["dccAllowanceSeconds"] == 600


def test_expired_dcc_allowance_has_no_seconds_left(api, virtual_card, clock):
    post_card_action(api, virtual_card, "allow-dcc-once")
    clock.shift(660)

    assert fetch_card(api, virtual_card)["dccAllowanceSeconds"] == 0
