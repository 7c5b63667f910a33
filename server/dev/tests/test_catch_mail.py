import asyncio

import pytest
from channels.db import database_sync_to_async

from curlew.gateways.mail import send_email
from dev.management.commands.catch_mail import start_mail_server
from dev.models import SentMessage


@pytest.mark.django_db(transaction=True)
async def test_mail_sent_over_smtp_is_stored_decoded(settings):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    mail = {"email": "mai@example.com", "subject": "Chào Mai", "text": "Nguyễn,\n\n123456"}

    async with await start_mail_server(host=settings.EMAIL_HOST, port=0) as server:
        settings.EMAIL_PORT = server.sockets[0].getsockname()[1]
        await asyncio.to_thread(send_email, **mail)

    message = await database_sync_to_async(SentMessage.objects.get)(channel="email")
    assert [message.recipient, message.subject, message.body] == list(mail.values())
