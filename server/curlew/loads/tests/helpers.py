from curlew.loads.models import Load
from dev.fakes.funding_processor import CHARGE_COLLECTION, SampleCard
from dev.models import PartnerRecord
from dev.processor_events import build_processor_event, deliver_processor_webhook

# The processor's responses to a charge request.
APPROVED = {"status": "approved", "chargeRef": "ch_1"}
DECLINED = {"status": "declined", "declineReason": "insufficient_funds"}
CHALLENGED = {
    "status": "action_required",
    "chargeRef": "ch_1",
    "redirectUrl": "https://bank.example/3ds",
}


def post_funding_card(api, number=SampleCard.APPROVED, expiry="12/49", cvv="737"):
    return api.post("/api/v1/funding-cards", {"number": number, "expiry": expiry, "cvv": cvv})


def create_funding_card(api, number=SampleCard.APPROVED):
    return post_funding_card(api, number).json()


def create_load(api, card, amount="100", key=None, **fields):
    body = {"amount": amount, "fundingCardId": card["id"], **fields}
    return api.post_money_action("/api/v1/loads", body, key)


def create_challenged_load(api):
    response = create_load(
        api, create_funding_card(api, SampleCard.CHALLENGED), supportsChallenge=True
    )
    return Load.objects.get(id=response.json()["id"])


def get_load(api, load):
    return api.get(f"/api/v1/loads/{load.id}").json()


def cancel_load(api, load):
    return api.post(f"/api/v1/loads/{load.id}/cancel")


def send_processor_event(event_type, charge_ref, amount="100", **overrides):
    event = build_processor_event(event_type, charge_ref, amount) | overrides
    assert deliver_processor_webhook(event).status_code == 204


def get_remaining_amount(api):
    return api.get("/api/v1/loads/limits").json()["remainingToday"]


def count_charges():
    return PartnerRecord.objects.filter(collection=CHARGE_COLLECTION).count()
