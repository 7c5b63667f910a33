import uuid
from typing import Any

from django.contrib import admin
from django.contrib.messages import get_messages
from django.db.models import Model
from django.test import Client
from django_otp import DEVICE_ID_SESSION_KEY

from curlew.back_office.models import Authenticator
from curlew.core.approvals import list_pending_requests
from curlew.core.operator_admin import build_list_url, build_record_url
from curlew.users.models import User


def create_operator_client() -> Client:
    """Return a back-office client whose operator has passed the second factor."""
    email = f"operator-{uuid.uuid4().hex[:12]}@example.com"
    operator = User.objects.create(email=email, is_staff=True, is_superuser=True)
    device = Authenticator.objects.create(user=operator, name="Authenticator")
    client = Client()
    client.force_login(operator)
    session = client.session
    session[DEVICE_ID_SESSION_KEY] = device.persistent_id
    session.save()
    return client


def build_action_url(record: Model, action_name: str) -> str:
    model_admin: Any = admin.site.get_model_admin(type(record))
    revision = model_admin.get_revision(record)
    return f"{build_list_url(type(record))}{record.pk}/actions/{action_name}/?revision={revision}"


def run_operator_action(
    record: Model, action_name: str, reason: str = "Checked by phone", **fields: str
) -> Any:
    url = build_action_url(record, action_name)
    return create_operator_client().post(url, {"reason": reason, **fields})


def approve_pending_request(record: Model) -> Any:
    """Approve, as another operator, the one action on `record` that waits for approval."""
    return run_operator_action(list_pending_requests(record=record).get(), "approve")


def run_approved_action(record: Model, action_name: str, **fields: str) -> Any:
    run_operator_action(record, action_name, **fields)
    return approve_pending_request(record)


def get_flash_message(response: Any) -> str:
    return " ".join(str(message) for message in get_messages(response.wsgi_request))


def fetch_record_page(record: Model) -> str:
    return create_operator_client().get(build_record_url(type(record), record.pk)).text


def fetch_listed_records(model: type[Model], **filters: str) -> list[Model]:
    response = create_operator_client().get(build_list_url(model, **filters))
    return list(response.context["cl"].result_list)
