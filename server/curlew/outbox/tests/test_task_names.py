import inspect
import json

import pytest
from django.conf import settings
from django.utils.module_loading import import_string

from curlew.outbox.models import OutboxMessage
from curlew.outbox.services import enqueue_call
from dev.testing.migrations import migrate_from

# Queued rows store these names, so changing one needs a data migration.
KEYWORDS_BY_TASK_NAME = {
    "activate_account": {"user_id"},
    "cancel_card": {"issuer_ref", "reason"},
    "charge_top_up": {"load_id"},
    "close_login_sockets": {"login_id"},
    "delete_funding_card": {"processor_ref"},
    "delete_receipt_files": {"user_id"},
    "delete_student_files": {"paths"},
    "deliver_account_change": {"user_id", "resources"},
    "deliver_fallback": {"notification_id", "is_mailed", "mail_body"},
    "deliver_notification": {"notification_id"},
    "deliver_push": {"notification_id", "token_id"},
    "import_offers": {"import_id"},
    "order_card": {"card_id"},
    "run_identity_check": {"check_id"},
    "send_code_email": {"code_id", "code_hash", "subject", "text"},
    "send_code_sms": {"code_id", "code_hash", "text"},
    "send_email": {"email", "subject", "text"},
    "send_payment_decision": {"approval_id"},
    "send_sms": {"mobile", "text"},
    "send_token_state": {"token_id"},
    "submit_chargeback": {"chargeback_id", "submission_id", "explanation", "attachment_ids"},
    "sync_payout": {"payout_id"},
}
# Every call that a row could store before migration 0003.
KEYWORDS_BY_STORED_PATH = {
    "curlew.cards.issuer_requests.send_cancellation": {"issuer_ref", "reason"},
    "curlew.cards.issuer_requests.send_order": {"card_id"},
    "curlew.gateways.mail.send_email": {"email", "subject", "text"},
    "curlew.gateways.sms.send_sms": {"mobile", "text"},
    "curlew.loads.funding_cards.delete_processor_card": {"processor_ref"},
    "curlew.notifications.delivery.deliver_account_change": {"user_id"},
    "curlew.notifications.delivery.deliver_notification": {"notification_id"},
    "curlew.notifications.delivery.deliver_push": {"notification_id", "token_id"},
    "curlew.offers.imports.run_import": {"import_id"},
    "curlew.onboarding.services.activate_account": {"user_id"},
    "curlew.onboarding.services.run_identity_check": {"check_id"},
    "curlew.payment_approvals.services.send_decision": {"approval_id"},
    "curlew.sends.payouts.try_sync_payout": {"payout_id"},
    "curlew.users.logins.close_login_sockets": {"login_id"},
}


def get_signature(task_name):
    return inspect.signature(import_string(settings.OUTBOX_TASKS[task_name]))


def test_task_names_and_keywords_are_unchanged():
    keywords = {name: set(get_signature(name).parameters) for name in settings.OUTBOX_TASKS}

    assert keywords == KEYWORDS_BY_TASK_NAME


def test_unregistered_function_is_rejected():
    with pytest.raises(LookupError, match=r"json\.loads is not in OUTBOX_TASKS"):
        enqueue_call(json.loads, "{}")


def test_migration_maps_each_stored_path_to_a_task_that_accepts_its_arguments(transactional_db):
    with migrate_from("outbox", "0002_message_expiry") as apps:
        for path, keywords in KEYWORDS_BY_STORED_PATH.items():
            apps.get_model("outbox", "OutboxMessage").objects.create(
                function_path=path,
                arguments_json=json.dumps({"args": [], "kwargs": dict.fromkeys(keywords, "value")}),
            )

    arguments_by_task_name = dict(OutboxMessage.objects.values_list("task_name", "arguments_json"))
    assert len(arguments_by_task_name) == len(KEYWORDS_BY_STORED_PATH)
    for task_name, arguments_json in arguments_by_task_name.items():
        assert get_signature(task_name).bind(**json.loads(arguments_json)["kwargs"]).kwargs
