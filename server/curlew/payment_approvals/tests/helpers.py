from dev.card_events import CHALLENGES_PATH, deliver_issuer_webhook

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
