import email
from collections.abc import Iterator
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.production_stack.processes import LOOPBACK_ADDRESS
from dev.testing.one_time_codes import find_code


class MailCatcher:
    """An SMTP handler that keeps the subject of each recipient's latest mail."""

    def __init__(self) -> None:
        self._subjects_by_recipient: dict[str, str] = {}

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        subject = email.message_from_bytes(envelope.original_content or b"").get("Subject", "")
        self._subjects_by_recipient |= dict.fromkeys(envelope.rcpt_tos, subject)
        return "250 OK"

    def find_code(self, recipient: str) -> str | None:
        return find_code(self._subjects_by_recipient.get(recipient, ""))


@contextmanager
def run_mail_catcher(port: int) -> Iterator[MailCatcher]:
    catcher = MailCatcher()
    controller = Controller(catcher, LOOPBACK_ADDRESS, port, server_hostname="localhost")
    controller.start()
    try:
        yield catcher
    finally:
        controller.stop()
