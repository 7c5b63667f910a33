import pytest
from cryptography.fernet import Fernet
from django.test import override_settings
from django.utils import timezone

from curlew.back_office.tests.helpers import list_records
from curlew.core.operator_admin import build_list_url
from curlew.gateways.sms import send_sms
from curlew.onboarding.models import IdentityCheck
from curlew.outbox.models import OutboxMessage
from curlew.outbox.services import enqueue_call
from curlew.outbox.tasks import deliver_overdue_messages
from dev.testing.factories import create_user
from dev.testing.operators import run_operator_action

MESSAGES_URL = "/admin/outbox/outboxmessage/"


@pytest.fixture
def failed_message(db, settings, partner_server):
    settings.PARTNER_BACKENDS = {"sms_gateway": "curlew.gateways.sms.HttpSmsGateway"}
    partner_server.queue_response({}, status_code=503)
    enqueue_call(send_sms, mobile="+61491570006", text="Your code is 123456")
    deliver_overdue_messages()
    return OutboxMessage.objects.get()


def get_summaries_by_title(operator_client):
    groups = operator_client.get("/admin/").context["queues_by_heading"].values()
    return {summary.queue.title: summary for summaries in groups for summary in summaries}


def test_every_queue_link_opens_its_list(operator_client):
    summaries = get_summaries_by_title(operator_client).values()

    assert {operator_client.get(summary.url).status_code for summary in summaries} == {200}


def test_every_list_can_be_searched(operator_client):
    model_admins = operator_client.get("/admin/").context["model_admins"]
    urls = [build_list_url(model_admin.model, q="mia") for model_admin in model_admins]

    assert {operator_client.get(url).status_code for url in urls} == {200}


def test_staff_outside_the_operators_group_see_no_queue(operator_client, authenticator):
    authenticator.user.groups.clear()

    assert get_summaries_by_title(operator_client) == {}


def test_rejected_identity_checks_of_open_accounts_are_queued(operator_client):
    check = IdentityCheck.objects.create(user=create_user(), state="rejected")
    IdentityCheck.objects.create(user=create_user(closed_at=timezone.now()), state="rejected")

    summary = get_summaries_by_title(operator_client)["Rejected identity checks"]

    assert (summary.open_count, list_records(operator_client, summary.url)) == (1, [check])


def test_dismissed_identity_check_leaves_the_queue(operator_client, user):
    run_operator_action(IdentityCheck.objects.create(user=user, state="rejected"), "dismiss")

    assert get_summaries_by_title(operator_client)["Rejected identity checks"].open_count == 0


def test_identity_review_of_a_closed_account_is_not_queued(operator_client):
    IdentityCheck.objects.create(user=create_user(closed_at=timezone.now()), state="manual_review")

    assert get_summaries_by_title(operator_client)["Identity checks"].open_count == 0


def test_suspended_accounts_are_queued(operator_client, user):
    suspended_user = create_user(suspended_at=timezone.now())

    summary = get_summaries_by_title(operator_client)["Suspended accounts"]

    assert list_records(operator_client, summary.url) == [suspended_user]


def test_failed_message_is_counted(operator_client, failed_message):
    assert get_summaries_by_title(operator_client)["Failing messages"].open_count == 1


def test_message_before_its_first_attempt_is_not_listed(operator_client):
    enqueue_call(send_sms, mobile="+61491570006", text="Hello")

    assert list_records(operator_client, MESSAGES_URL) == []


def test_message_page_omits_the_arguments(operator_client, failed_message):
    assert "Your code" not in operator_client.get(f"{MESSAGES_URL}{failed_message.id}/change/").text


@pytest.mark.parametrize("path", ["", "{id}/change/", "{id}/actions/retry/"])
def test_pages_of_an_undecryptable_message_open(operator_client, failed_message, path):
    with override_settings(FIELD_ENCRYPTION_KEYS=[Fernet.generate_key()]):
        failed_message.save()

    assert operator_client.get(MESSAGES_URL + path.format(id=failed_message.id)).status_code == 200


def test_retry_delivers_a_message_ahead_of_schedule(
    operator_client, failed_message, partner_server
):
    partner_server.queue_response({})

    operator_client.post(f"{MESSAGES_URL}{failed_message.id}/actions/retry/", {"reason": "Fixed"})
    deliver_overdue_messages()

    assert not OutboxMessage.objects.exists()
