from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest

from curlew.gateways.mail import send_email
from curlew.outbox.models import OutboxMessage
from curlew.outbox.services import enqueue_call
from curlew.outbox.tasks import deliver_overdue_messages


@pytest.mark.parametrize(
    ("smtp_response", "is_retried"),
    [
        ((550, b"5.1.1 No such user"), False),
        ((554, b"5.7.1 Relay access denied"), True),
        ((450, b"4.2.0 Try again later"), True),
    ],
)
def test_rejected_mail_is_retried_unless_its_recipient_is_unknown(db, smtp_response, is_retried):
    enqueue_call(send_email, email="mia@example.com", subject="Hello", text="Hello")
    error = SMTPRecipientsRefused({"mia@example.com": smtp_response})

    with patch("curlew.gateways.mail.send_mail", side_effect=error):
        deliver_overdue_messages()

    assert OutboxMessage.objects.exists() == is_retried
