import pytest

from curlew.loads.tests.helpers import (
    create_challenged_load,
    create_funding_card,
    create_load,
    get_load,
)
from curlew.loads.tests.low_balance.helpers import put_top_up, run_workers
from dev.testing.factories import get_balance

pytestmark = pytest.mark.usefixtures("card")


@pytest.mark.parametrize(("is_approved", "expected_balance"), [("true", 100), ("false", 0)])
def test_console_decides_a_challenge(client, api, user, is_approved, expected_balance):
    fields = {"load": create_challenged_load(api).id, "is_approved": is_approved}

    client.post("/dev/console/load-challenges", fields, follow=True)

    assert (user.loads.get().has_open_challenge, get_balance(user)) == (False, expected_balance)


def test_console_charges_back_a_load(client, api, user):
    create_load(api, create_funding_card(api))
    fields = {"load": user.loads.get().id, "type": "chargeback_debited", "amount": "40"}

    client.post("/dev/console/load-chargebacks", fields, follow=True)

    assert get_balance(user) == 60


def test_bank_page_approves_a_charge(client, api):
    load = create_challenged_load(api)

    client.post(load.challenge_url, {"decision": "approve"})

    assert get_load(api, load)["status"] == "settled"


def test_console_triggers_a_top_up(client, api, user, card, funded_aud_wallet):
    put_top_up(api, create_funding_card(api))

    page = client.post(
        f"/dev/console/low-balances?email={user.email}", {"card": card.id}, follow=True
    )
    run_workers()

    assert "Adds AUD 200.00 from Visa" in page.text
    assert get_balance(user) == 249
