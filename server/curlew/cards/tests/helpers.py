from curlew.cards.models import Card
from curlew.notifications.models import Notification
from curlew.outbox.tasks import deliver_overdue_messages
from dev.testing.request_bodies import ADDRESS, STEP_UP

PHYSICAL_LAST4 = "4821"
PIN = "7391"
HOTEL_ADDRESS = {
    "country": "JP",
    "hotel": "Sakura Ryokan",
    "street": "2-6-2 Iriya, Taitō",
    "suburb": "Tokyo",
    "postcode": "110-0013",
}


def list_cards(api):
    return api.get("/api/v1/cards").json()


def fetch_card(api, card):
    return next(body for body in list_cards(api) if body["id"] == str(card.id))


def post_card_action(api, card, action, body=None):
    return api.post(f"/api/v1/cards/{card.id}/{action}", body)


def update_controls(api, card, **controls):
    return api.patch(f"/api/v1/cards/{card.id}/controls", controls)


def reveal_card(api, card):
    return post_card_action(api, card, "reveal", STEP_UP)


def cancel_card(api, card, reason="stolen"):
    return post_card_action(api, card, "cancel", {"reason": reason})


def order_card(api, address=ADDRESS):
    return api.post("/api/v1/cards/physical", {"address": address, **STEP_UP})


def activate_card(api, card, last4=PHYSICAL_LAST4, pin=PIN):
    return post_card_action(api, card, "activate", {"last4": last4, "pin": pin})


def change_pin(api, card, pin, step_up=STEP_UP):
    return api.put(f"/api/v1/cards/{card.id}/pin", {"pin": pin, **step_up})


def create_physical_card(api):
    """Order a card and let the issuer create it, with PHYSICAL_LAST4 as its last digits."""
    card_id = order_card(api).json()["id"]
    deliver_overdue_messages()
    Card.objects.filter(id=card_id).update(last4=PHYSICAL_LAST4)
    return Card.objects.get(id=card_id)


def count_notifications(title):
    return Notification.objects.filter(title=title).count()
