"""The functions that `enqueue_call` accepts, by the task name that an outbox row stores.

A function can move or be renamed. Changing a task's name or keyword arguments needs a data
migration for the queued rows.
"""

from config.settings.task_queues import TaskQueue, build_task_options

# A function belongs in the queue of the partner that it calls.
OUTBOX_TASKS_BY_QUEUE = {
    TaskQueue.BANK: {
        "sync_payout": "curlew.sends.payouts.try_sync_payout",
    },
    TaskQueue.BATCH: {
        "delete_receipt_files": "curlew.annotations.receipt_files.delete_unreferenced_files",
        "delete_student_files": "curlew.students.files.delete_files",
        "import_offers": "curlew.offers.imports.run_import",
    },
    TaskQueue.IDENTITY: {
        "run_identity_check": "curlew.onboarding.services.run_identity_check",
    },
    TaskQueue.ISSUER: {
        "activate_account": "curlew.onboarding.services.activate_account",
        "cancel_card": "curlew.cards.issuer_requests.send_cancellation",
        "order_card": "curlew.cards.issuer_requests.send_order",
        "send_payment_decision": "curlew.payment_approvals.services.send_decision",
        "send_token_state": "curlew.cards.issuer_requests.send_token_state",
        "submit_chargeback": "curlew.disputes.chargebacks.submit_chargeback",
    },
    TaskQueue.LIVE: {
        "close_login_sockets": "curlew.users.logins.close_login_sockets",
        "deliver_account_change": "curlew.notifications.delivery.deliver_account_change",
        "deliver_fallback": "curlew.notifications.fallback.deliver_fallback",
        "deliver_notification": "curlew.notifications.delivery.deliver_notification",
    },
    TaskQueue.MAIL: {
        "send_code_email": "curlew.users.code_messages.send_code_email",
        "send_email": "curlew.gateways.mail.send_email",
    },
    TaskQueue.PROCESSOR: {
        "charge_top_up": "curlew.loads.low_balance.processing.charge_top_up",
        "delete_funding_card": "curlew.loads.funding_cards.delete_processor_card",
    },
    TaskQueue.PUSH: {
        "deliver_push": "curlew.notifications.delivery.deliver_push",
    },
    TaskQueue.SMS: {
        "send_code_sms": "curlew.users.code_messages.send_code_sms",
        "send_sms": "curlew.gateways.sms.send_sms",
    },
}

OUTBOX_TASKS = {
    task_name: function_path
    for tasks in OUTBOX_TASKS_BY_QUEUE.values()
    for task_name, function_path in tasks.items()
}
OUTBOX_TASK_OPTIONS = {
    task_name: build_task_options(queue)
    for queue, tasks in OUTBOX_TASKS_BY_QUEUE.items()
    for task_name in tasks
}
