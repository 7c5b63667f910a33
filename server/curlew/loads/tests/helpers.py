from dev.fakes.funding_processor import CHARGE_COLLECTION, SampleCard
from dev.models import PartnerRecord


def post_funding_card(api, number=SampleCard.APPROVED, expiry="12/49", cvv="737"):
    return api.post("/api/v1/funding-cards", {"number": number, "expiry": expiry, "cvv": cvv})


def create_funding_card(api, number=SampleCard.APPROVED):
    return post_funding_card(api, number).json()


def create_load(api, card, amount="100", key=None):
    body = {"amount": amount, "fundingCardId": card["id"]}
    return api.post_money_action("/api/v1/loads", body, key)


def get_remaining_amount(api):
    return api.get("/api/v1/loads/limits").json()["remainingToday"]


def count_charges():
    return PartnerRecord.objects.filter(collection=CHARGE_COLLECTION).count()
