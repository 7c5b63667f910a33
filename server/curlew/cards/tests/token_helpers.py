import uuid

from curlew.cards.models import CardToken
from curlew.outbox.tasks import deliver_overdue_messages
from dev.fakes.card_issuer import TOKEN_STATES
from dev.models import PartnerRecord
from dev.testing.purchases import PurchaseSimulator
from dev.testing.request_bodies import STEP_UP

APPLE_INPUT = {"certificates": ["bGVhZg==", "c3Vi"], "nonce": "bm9uY2U=", "nonceSignature": "c2ln"}
GOOGLE_INPUT = {"deviceId": "device_1", "walletAccountId": "account_1"}


def create_token(card, **overrides):
    """Create an active token that was typed into a phone's wallet, with no webhook."""
    fields = {
        "issuer_ref": f"token_{uuid.uuid4().hex}",
        "wallet": "apple",
        "device_name": "iPhone 16",
        "device_type": "phone",
    }
    return CardToken.objects.create(card=card, **fields | overrides)


def open_session(api, card, step_up=STEP_UP):
    return api.post(f"/api/v1/cards/{card.id}/provisioning-sessions", step_up)


def fetch_apple_payload(api, session_id, **options):
    path = f"/api/v1/provisioning-sessions/{session_id}/apple-payload"
    return api.post(path, APPLE_INPUT, **options)


def provision_card(api, card):
    return fetch_apple_payload(api, open_session(api, card).json()["id"])


def list_tokens(api, card):
    return api.get(f"/api/v1/cards/{card.id}/tokens").json()


def list_statuses(api, card):
    return [token["status"] for token in list_tokens(api, card)]


def suspend_token(api, token):
    return api.post(f"/api/v1/card-tokens/{token.id}/suspend")


def resume_token(api, token, step_up=STEP_UP):
    return api.post(f"/api/v1/card-tokens/{token.id}/resume", step_up)


def delete_token(api, token):
    return api.delete(f"/api/v1/card-tokens/{token.id}")


def read_issuer_state(token_ref):
    """Run the outbox, and return the state that the fake issuer was last sent, or None."""
    deliver_overdue_messages()
    record = PartnerRecord.objects.filter(collection=TOKEN_STATES, key=token_ref).first()
    return record and record.fields["state"]


def get_decline_reason(card, token_ref):
    response = PurchaseSimulator(card, token_ref=token_ref).send_event("authorization", "10")
    return response["declineReason"]
