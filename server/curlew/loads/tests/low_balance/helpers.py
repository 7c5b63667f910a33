from curlew.loads.tasks import process_low_balances
from curlew.outbox.tasks import deliver_overdue_messages
from dev.testing.factories import PASSWORD
from dev.testing.purchases import PurchaseSimulator

RULE_PATH = "/api/v1/low-balance-rule"
TERMS = {"threshold": "50", "amount": "200", "dailyMax": "400"}


def put_top_up(api, funding_card, *, has_proof=True, **terms):
    proof = {"stepUpProof": {"password": PASSWORD}} if has_proof else {}
    body = TERMS | {"fundingCardId": funding_card["id"]} | proof | terms
    return api.put(f"{RULE_PATH}/top-up", body)


def put_alert(api, threshold="50"):
    return api.put(f"{RULE_PATH}/alert", {"threshold": threshold})


def get_rule(api):
    return api.get(RULE_PATH).json()


def run_workers():
    process_low_balances()
    deliver_overdue_messages("processor")


def authorize_purchase(card, amount):
    return PurchaseSimulator(card).send_event("authorization", amount)


def spend_and_run_workers(card, amount):
    authorize_purchase(card, amount)
    run_workers()


def list_notification_bodies(user, title_text):
    notifications = user.notifications.filter(title__contains=title_text)
    return list(notifications.values_list("body", flat=True))
