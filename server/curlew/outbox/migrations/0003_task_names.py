from typing import Any

from django.db import migrations

TASK_NAMES_BY_PATH = {
    "curlew.cards.issuer_requests.send_cancellation": "cancel_card",
    "curlew.cards.issuer_requests.send_order": "order_card",
    "curlew.gateways.mail.send_email": "send_email",
    "curlew.gateways.sms.send_sms": "send_sms",
    "curlew.loads.funding_cards.delete_processor_card": "delete_funding_card",
    "curlew.notifications.delivery.deliver_account_change": "deliver_account_change",
    "curlew.notifications.delivery.deliver_notification": "deliver_notification",
    "curlew.notifications.delivery.deliver_push": "deliver_push",
    "curlew.offers.imports.run_import": "import_offers",
    "curlew.onboarding.services.activate_account": "activate_account",
    "curlew.onboarding.services.run_identity_check": "run_identity_check",
    "curlew.payment_approvals.services.send_decision": "send_payment_decision",
    "curlew.sends.payouts.try_sync_payout": "sync_payout",
    "curlew.users.logins.close_login_sockets": "close_login_sockets",
}


def replace_paths_with_names(apps: Any, schema_editor: Any) -> None:
    messages = apps.get_model("outbox", "OutboxMessage").objects
    for path, task_name in TASK_NAMES_BY_PATH.items():
        messages.filter(task_name=path).update(task_name=task_name)


def replace_names_with_paths(apps: Any, schema_editor: Any) -> None:
    messages = apps.get_model("outbox", "OutboxMessage").objects
    for path, task_name in TASK_NAMES_BY_PATH.items():
        messages.filter(task_name=task_name).update(task_name=path)


class Migration(migrations.Migration):
    dependencies = [("outbox", "0002_message_expiry")]

    operations = [
        migrations.RenameField("outboxmessage", old_name="function_path", new_name="task_name"),
        migrations.RunPython(replace_paths_with_names, replace_names_with_paths),
    ]
