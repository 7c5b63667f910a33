import json
from typing import Any

from django.db import migrations


def enqueue_pending_notifications(apps: Any, schema_editor: Any) -> None:
    notifications = apps.get_model("notifications", "Notification").objects
    for notification in notifications.filter(is_delivery_pending=True):
        arguments = {"args": [], "kwargs": {"notification_id": str(notification.id)}}
        apps.get_model("outbox", "OutboxMessage").objects.create(
            task_name="deliver_notification",
            arguments_json=json.dumps(arguments),
            next_attempt_at=notification.created_at,
        )


class Migration(migrations.Migration):
    dependencies = [("notifications", "0004_pending_delivery"), ("outbox", "0003_task_names")]

    operations = [
        migrations.RunPython(enqueue_pending_notifications, migrations.RunPython.noop),
        migrations.RemoveIndex("notification", "notification_pending"),
        migrations.RemoveField("notification", "is_delivery_pending"),
    ]
