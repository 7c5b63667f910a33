"""Ends logins. Every sign-out path goes through `end_logins`."""

from uuid import UUID

from django.db.models import QuerySet
from django.db.transaction import atomic

from curlew.core.channel_groups import send_to_group
from curlew.outbox.services import enqueue_call
from curlew.users.models import DeviceLogin


def get_login_group_name(login_id: UUID | str) -> str:
    """Return the channel layer group that a login's WebSockets join."""
    return f"login.{login_id}"


def close_login_sockets(*, login_id: str) -> None:
    send_to_group(get_login_group_name(login_id), {"type": "login.ended"})


@atomic
def end_logins(logins: QuerySet[DeviceLogin]) -> None:
    """Revoke the tokens, WebSockets and push tokens of `logins`."""
    # Locked before the cascade, so that no row that references a login commits after it.
    locked_logins = logins.select_for_update(of=["self"]).order_by("id")
    login_ids = list(locked_logins.values_list("id", flat=True))
    DeviceLogin.objects.filter(id__in=login_ids).delete()
    for login_id in login_ids:
        enqueue_call(close_login_sockets, login_id=str(login_id))
