import asyncio
import email
import email.policy
from contextlib import suppress
from typing import Any

from aiosmtpd.smtp import SMTP, Envelope, Session
from channels.db import database_sync_to_async
from django.conf import settings
from django.core.management import BaseCommand, CommandError

from dev.models import SentMessage


def _store_mail(envelope: Envelope) -> None:
    mail = email.message_from_bytes(envelope.original_content or b"", policy=email.policy.default)
    text_part = mail.get_body(preferencelist=("plain", "html"))
    text = text_part.get_content() if text_part else ""
    for recipient in envelope.rcpt_tos:
        SentMessage.objects.create(
            channel="email",
            recipient=recipient,
            subject=str(mail.get("Subject", "")),
            body="\n".join(text.splitlines()),
        )


class InboxHandler:
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        await database_sync_to_async(_store_mail)(envelope)
        return "250 OK"


async def start_mail_server(*, host: str, port: int) -> asyncio.Server:
    loop = asyncio.get_running_loop()
    return await loop.create_server(lambda: SMTP(InboxHandler(), hostname=host), host, port)


class Command(BaseCommand):
    help = "Accept SMTP on EMAIL_PORT and store each mail in the dev inbox."

    def handle(self, *args: Any, **options: Any) -> None:
        with suppress(KeyboardInterrupt):
            asyncio.run(self._serve_smtp(settings.EMAIL_HOST, settings.EMAIL_PORT))

    async def _serve_smtp(self, host: str, port: int) -> None:
        try:
            server = await start_mail_server(host=host, port=port)
        except OSError as error:
            raise CommandError(f"Cannot listen on {host}:{port}. Set SMTP_PORT.") from error
        self.stdout.write(f"Accepting mail on {host}:{port}.")
        await server.serve_forever()
