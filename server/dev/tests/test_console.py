from datetime import datetime
from decimal import Decimal

import pytest

from curlew.cards.models import Card
from curlew.cards.tests.token_helpers import create_token
from curlew.gateways.bank_payouts import BankDetails
from curlew.onboarding.services import start_identity_check
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.purchases.models import EventType, IssuerEvent
from curlew.sends.payouts import create_bank_payout
from dev.card_events import build_card_event
from dev.fakes.bank_payouts import ALWAYS_PENDING_ACCOUNT_NUMBER
from dev.fakes.identity_verifier import get_identity_outcome, set_identity_outcome
from dev.merchants import SAMPLE_PURCHASES
from dev.models import SentMessage
from dev.testing.api import create_api_client
from dev.testing.disputes import create_chargeback, create_dispute
from dev.testing.factories import create_user, get_balance
from dev.testing.purchases import start_paris_purchase
from dev.users import create_dev_user


@pytest.fixture(autouse=True)
def account(rates):
    return create_dev_user(balances={"AUD": "500", "EUR": "200"})


@pytest.fixture
def submit_action(client):
    """Posts a console form, and returns the message on the page that follows."""

    def submit_action(action_name, **fields):
        response = client.post(f"/dev/console/{action_name}", fields, follow=True)
        [message] = response.context["messages"]
        return str(message)

    return submit_action


@pytest.fixture
def submit_payment(submit_action, account):
    def submit_payment(merchant="Chez Margot", amount="40", mode="pay", **optional_fields):
        fields = {"card": account.card.id, "merchant": merchant, "amount": amount, "mode": mode}
        return submit_action("payments", **fields, **optional_fields)

    return submit_payment


@pytest.mark.parametrize("sample", SAMPLE_PURCHASES, ids=lambda sample: sample.description)
def test_each_sample_purchase_settles(submit_payment, account, sample):
    submit_payment(sample.merchant.display_name, sample.amount)

    assert account.user.purchases.get().transaction.state == "settled"


def test_declined_payment_is_reported_and_not_captured(submit_payment, account):
    assert submit_payment(amount="9000") == "Declined: insufficient funds."
    assert get_balance(account.user) == 500


def test_refund_with_no_purchase_credits_the_wallet(submit_payment, account):
    submit_payment(amount="40", mode="refund")

    assert get_balance(account.user, "EUR") == 240


def test_refund_with_no_reference_is_matched_to_its_purchase(submit_payment, account):
    submit_payment(amount="40")

    submit_payment(amount="40", mode="refund")

    assert account.user.purchases.get().credited_local_amount == 40


@pytest.mark.parametrize("event_type", EventType.values)
def test_each_event_type_reaches_the_webhook(submit_payment, event_type):
    submit_payment(mode=event_type)

    assert IssuerEvent.objects.get().type == event_type


def test_optional_fields_reach_the_webhook(submit_payment):
    submit_payment(
        mode="purchase", occurred_at="2027-01-04T20:15", operator_fee="3", token_ref="t1"
    )

    event = IssuerEvent.objects.get()
    assert event.occurred_at == datetime.fromisoformat("2027-01-04T20:15+11:00")
    assert (event.operator_fee, event.token_ref) == (3, "t1")


def test_decline_voids_a_request_that_arrives_later(submit_payment):
    submit_payment(mode="decline", request_id="evt_1", decline_reason="timeout")

    assert submit_payment(mode="authorization", event_id="evt_1") == "Declined: timeout."


def test_partial_approval_reports_the_approved_amount(submit_payment):
    message = submit_payment("Brunswick Books", "600", "purchase", allows_partial_approval="on")

    assert message == "Purchase at Brunswick Books: approved for 500.00."


def test_balance_inquiry_reports_the_available_amount(submit_payment):
    message = submit_payment("Brunswick Books", mode="balance_inquiry")

    assert message == "Balance Inquiry at Brunswick Books: AUD 500.00 available."


def test_invalid_amount_is_reported(submit_payment):
    assert submit_payment(amount="forty") == "Amount: Enter a number."


@pytest.mark.parametrize(
    ("mode", "event", "expected_balance", "expected_held_amount"),
    [
        ("authorization", "increment", 150, 50),
        ("authorization", "reversal", 170, 30),
        ("authorization", "expiry", 200, 0),
        ("authorization", "partial_capture", 160, 30),
        ("authorization", "capture", 190, 0),
        ("authorization", "advice", 190, 10),
        ("authorization", "decline", 200, 0),
        ("capture", "authorization", 160, 0),
        ("pay", "capture_reversal", 170, 0),
        ("pay", "refund", 170, 0),
        ("pay", "repeat", 160, 0),
    ],
)
def test_event_of_10_applies_to_a_purchase_of_40(
    submit_action, submit_payment, account, mode, event, expected_balance, expected_held_amount
):
    submit_payment(amount="40", mode=mode)

    submit_action(
        "purchase-events", purchase=account.user.purchases.get().id, event=event, amount=10
    )

    wallet = account.user.wallets.get(currency="EUR")
    assert (wallet.balance, wallet.held_amount) == (expected_balance, expected_held_amount)


def test_physical_card_is_shipped(submit_action, account):
    card = Card.objects.create(user=account.user, type="physical", state="ordered", issuer_ref="c1")

    submit_action("deliveries", card=card.id, status="shipped")

    assert Card.objects.get(id=card.id).state == "shipped"


def test_challenge_reaches_the_app(submit_action, account):
    submit_action("challenges", card=account.card.id, amount="89")

    [approval] = create_api_client(account.user).get("/api/v1/payment-approvals").json()
    assert approval["localAmount"] == "89.00"


def test_identity_outcome_is_set_before_sign_up(submit_action):
    submit_action("identity-outcomes", email="new@example.com", outcome="reject")

    assert get_identity_outcome("new@example.com") == "reject"


@pytest.mark.parametrize(
    ("is_approved", "expected_state"), [("true", "verified"), ("false", "rejected")]
)
def test_identity_check_under_review_is_decided(submit_action, is_approved, expected_state):
    applicant = create_user(kyc_state="pending")
    set_identity_outcome(applicant.email, "manual_review")
    check = start_identity_check(user=applicant)
    deliver_overdue_messages()

    submit_action("identity-decisions", check=check.id, is_approved=is_approved)
    deliver_overdue_messages()

    applicant.refresh_from_db()
    assert applicant.kyc_state == expected_state


def test_page_selects_the_user_who_signed_in_last(client, account):
    newer_account = create_dev_user()
    create_api_client(account.user)
    create_api_client(newer_account.user)

    assert client.get("/dev/").context["cardholder"] == newer_account.user


def test_page_reports_an_unknown_cardholder(client):
    assert "No cardholder found" in client.get("/dev/", {"email": "nobody@example.com"}).text


def test_inbox_highlights_a_one_time_code(client):
    SentMessage.objects.create(channel="sms", recipient="+61491570006", body="Your code is 042137.")

    assert '"one-time-code">042137<' in client.get("/dev/console/polled-fragments").text


def test_card_events_endpoint_returns_the_webhooks_response(anonymous_api, account):
    event = build_card_event(card_ref=account.card.issuer_ref, local_amount="10")

    response = anonymous_api.post("/dev/card-events", event).json()

    assert response == {"approved": True, "declineReason": None}


def test_filed_dispute_can_be_won(submit_action, account):
    purchase = start_paris_purchase(account.card)
    purchase.settle_amount("40")
    chargeback = create_chargeback(create_dispute(purchase))

    submit_action("chargeback-events", chargeback=chargeback.id, type="won", amount="66")

    assert get_balance(account.user, "EUR") == 200


@pytest.fixture
def payout(account):
    bank_details = BankDetails("Mia Tran", "062000", ALWAYS_PENDING_ACCOUNT_NUMBER)
    payout = create_bank_payout(user=account.user, amount=Decimal(45), bank_details=bank_details)
    deliver_overdue_messages()
    return payout


def test_pending_payout_can_be_settled(submit_action, payout):
    message = submit_action("payout-outcomes", payout=payout.id, return_reason="Invalid BSB")

    assert message == "Payout of AUD 45.00 to Mia Tran is settled."


def test_settled_payout_can_be_returned_with_a_reason(submit_action, payout):
    fields = {"payout": payout.id, "return_reason": "Invalid BSB"}
    submit_action("payout-outcomes", **fields)

    submit_action("payout-outcomes", **fields, is_returned=True)

    payout.refresh_from_db()
    assert (payout.state, payout.return_reason) == ("returned", "Invalid BSB")


def test_card_is_typed_into_a_wallet(submit_action, account):
    fields = {"wallet": "google", "device_type": "watch", "is_code_entered": "true"}

    submit_action("token-requests", card=account.card.id, **fields)

    assert account.card.tokens.get().status == "active"


def test_token_is_reported_as_suspended(submit_action, account):
    token = create_token(account.card)

    submit_action("token-states", token=token.id, state="suspended")

    assert account.card.tokens.get().status == "blocked"
