"""Runs typesetter.py in a child process, within its limits."""

import json
import subprocess
import sys
from tempfile import TemporaryDirectory
from typing import Any

from django.conf import settings

from curlew.core.concurrency_limits import ConcurrencyLimit
from curlew.core.errors import ServerBusyError
from curlew.statements.errors import StatementTooLongError
from curlew.statements.files import PDF
from curlew.users.models import User

# Below gunicorn's 30 seconds. The app waits 120 for a download.
TYPESETTER_TIMEOUT_SECONDS = 25
TYPESETTER_LIMIT = ConcurrencyLimit("typesetter", slot_count=2)
# The total for all lines. At this and MAX_PDF_LINES, the typesetter takes up to 350 MB.
MAX_CHARACTER_COUNT = 150_000
TEXT_KEYS = ("description", "note", "details")


def check_character_count(lines: list[dict[str, Any]]) -> None:
    """Reject formatted `lines` whose text is too long to typeset."""
    character_count = sum(len(line.get(key, "")) for line in lines for key in TEXT_KEYS)
    if character_count > MAX_CHARACTER_COUNT:
        raise StatementTooLongError(f"That's too much text for a PDF. {PDF.too_long_advice}")


def typeset_pdf(template_name: str, user: User, content: dict[str, Any]) -> bytes:
    """Lay out `content` with the template in pdf_assets, under the name and address of `user`."""
    account = {
        "holder_name": user.legal_name,
        "address_lines": user.address_lines,
        "support_email": settings.SUPPORT_EMAIL,
    }
    # Typst caches its recent documents, at about 90 MB per 1,000 lines. A child process releases
    # that memory when it exits, where a web worker would keep it.
    with TYPESETTER_LIMIT.acquire_slot(), TemporaryDirectory() as work_directory:
        try:
            return subprocess.check_output(
                [
                    sys.executable,
                    "-m",
                    "curlew.statements.typesetter",
                    template_name,
                    work_directory,
                ],
                input=json.dumps(content | account).encode(),
                cwd=settings.BASE_DIR,
                timeout=TYPESETTER_TIMEOUT_SECONDS,
            )
        except subprocess.TimeoutExpired as error:
            raise ServerBusyError from error
