"""The functions that `enqueue_call` accepts, by the task name that an outbox row stores.

A function can move or be renamed. Changing a task's name or keyword arguments needs a data
migration for the queued rows.
"""

OUTBOX_TASKS = {
    "activate_account": "curlew.onboarding.services.activate_account",
    "cancel_card": "curlew.cards.issuer_requests.send_cancellation",
    "close_login_sockets": "curlew.users.logins.close_login_sockets",
    "delete_funding_card": "curlew.loads.funding_cards.delete_processor_card",
    "deliver_account_change": "curlew.notifications.delivery.deliver_account_change",
    "deliver_notification": "curlew.notifications.delivery.deliver_notification",
    "deliver_push": "curlew.notifications.delivery.deliver_push",
    "import_offers": "curlew.offers.imports.run_import",
    "order_card": "curlew.cards.issuer_requests.send_order",
    "run_identity_check": "curlew.onboarding.services.run_identity_check",
    "send_email": "curlew.gateways.mail.send_email",
    "send_payment_decision": "curlew.payment_approvals.services.send_decision",
    "send_sms": "curlew.gateways.sms.send_sms",
    "sync_payout": "curlew.sends.payouts.try_sync_payout",
}
