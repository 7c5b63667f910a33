from dev.card_events import CHALLENGES_PATH, deliver_issuer_webhook
from dev.testing.request_bodies import STEP_UP

APPROVALS_PATH = "/api/v1/payment-approvals"


def build_challenge(card):
    return {
        "challengeRef": "3ds_1",
        "cardRef": card.issuer_ref,
        "merchant": {"name": "Continental Rail"},
        "localAmount": "89",
        "localCurrency": "EUR",
        "billingAmount": "146.85",
    }


def send_challenge(card, **overrides):
    return deliver_issuer_webhook(CHALLENGES_PATH, build_challenge(card) | overrides)


def list_approvals(api):
    return api.get(APPROVALS_PATH).json()


def fetch_approval(api, approval):
    return api.get(f"{APPROVALS_PATH}/{approval['id']}")


def approve_payment(api, approval, step_up=STEP_UP):
    return api.post(f"{APPROVALS_PATH}/{approval['id']}/approve", step_up)


def reject_payment(api, approval):
    return api.post(f"{APPROVALS_PATH}/{approval['id']}/reject")
