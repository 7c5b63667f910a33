"""The app repeats a key after a lost response, also when the user later repeats the action."""

from datetime import timedelta

from django.utils import timezone

from curlew.cards.tests.helpers import fetch_card
from curlew.idempotency.tests.helpers import post_with_key
from curlew.notifications.models import Notification
from curlew.notifications.tests.helpers import notify_of_purchase
from curlew.onboarding.tests.helpers import EMAIL, request_sign_up_code
from curlew.users.one_time_codes import CODE_LIFETIME, RESEND_DELAY
from dev.testing.one_time_codes import read_email_code
from dev.testing.sign_in import post_code


def test_freeze_takes_effect_after_an_unfreeze(api, card):
    post_with_key(api, f"/cards/{card.id}/freeze", key="key-1")
    post_with_key(api, f"/cards/{card.id}/unfreeze", key="key-2")

    post_with_key(api, f"/cards/{card.id}/freeze", key="key-1")

    assert fetch_card(api, card)["state"] == "frozen"


def test_dcc_allowance_restarts_after_it_expires(api, card, clock):
    post_with_key(api, f"/cards/{card.id}/allow-dcc-once")
    card.refresh_from_db()
    clock.move_to(card.dcc_allowed_until + timedelta(seconds=1))

    post_with_key(api, f"/cards/{card.id}/allow-dcc-once")

    card.refresh_from_db()
    assert card.dcc_allowed_until > timezone.now()


def test_mark_all_read_covers_newer_notifications(api, user):
    post_with_key(api, "/notifications/read")
    notify_of_purchase(user)

    post_with_key(api, "/notifications/read")

    assert not Notification.objects.filter(read_at=None).exists()


def test_notification_preference_can_be_changed_back(api, user):
    path = "/notification-preferences"
    post_with_key(api, path, {"category": "payments", "isMuted": True})

    response = post_with_key(api, path, {"category": "payments", "isMuted": False})

    assert (response.status_code, user.muted_categories.count()) == (200, 0)


def test_resend_replaces_an_expired_code(anonymous_api, clock):
    code_id, _ = request_sign_up_code()
    clock.shift(RESEND_DELAY)
    post_with_key(anonymous_api, "/auth/otp/resend", {"codeId": code_id})
    clock.shift(CODE_LIFETIME)

    post_with_key(anonymous_api, "/auth/otp/resend", {"codeId": code_id})

    assert "accessToken" in post_code(code_id, read_email_code(EMAIL)).json()
