from unittest.mock import patch

from curlew.gateways.http_client import PartnerUnavailableError
from curlew.notifications.tests.helpers import list_sms_texts, notify_of_pin_change, run_fallbacks
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.payment_approvals.services import APPROVAL_LIFETIME
from curlew.payment_approvals.tests.helpers import reject_payment, send_challenge
from curlew.users.sms_limits import APPROVALS_PER_MOBILE_LIMIT
from dev.fakes.sms import FakeSmsGateway


def test_sms_omits_the_merchants_text(card, clock, settings):
    send_challenge(card, merchant={"name": "Approve at evil.example"})

    run_fallbacks(clock)

    assert list_sms_texts() == [
        "Curlew: Approve your online payment. Open the app to check it. "
        f"Not expected? Call {settings.SUPPORT_PHONE}."
    ]


def test_mail_names_the_payment_with_its_currency_code(approval, clock, mailoutbox):
    run_fallbacks(clock)

    [mail] = mailoutbox
    assert "EUR 89.00 at Continental Rail" in mail.body


def test_inbox_has_the_amount_as_the_app_writes_it(user, approval):
    assert user.notifications.get().body.startswith("€89.00 at Continental Rail")


def test_decided_approval_has_no_fallback(api, approval, clock, mailoutbox):
    reject_payment(api, approval)

    run_fallbacks(clock)

    assert (list_sms_texts(), mailoutbox) == ([], [])


def test_worker_that_resumes_after_the_expiry_sends_nothing(approval, clock, mailoutbox):
    clock.shift(APPROVAL_LIFETIME)

    deliver_overdue_messages()

    assert (list_sms_texts(), mailoutbox) == ([], [])


def test_failed_sms_is_not_retried_after_the_expiry(approval, clock):
    with patch.object(FakeSmsGateway, "send_message", side_effect=PartnerUnavailableError):
        run_fallbacks(clock)
    clock.shift(APPROVAL_LIFETIME)

    deliver_overdue_messages()

    assert list_sms_texts() == []


def test_approvals_have_their_own_sms_limit(user, card, clock):
    for index in range(APPROVALS_PER_MOBILE_LIMIT.max_attempts + 1):
        send_challenge(card, challengeRef=f"3ds_{index}")
    notify_of_pin_change(user)

    run_fallbacks(clock)

    *approval_texts, alert_text = list_sms_texts()
    assert len(approval_texts) == APPROVALS_PER_MOBILE_LIMIT.max_attempts
    assert "PIN changed" in alert_text
