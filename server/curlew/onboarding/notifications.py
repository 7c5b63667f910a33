"""Tells an applicant each outcome of their identity check, in the app and by e-mail."""

from django.conf import settings

from curlew.cards.models import Card
from curlew.gateways.mail import send_email
from curlew.notifications.models import (
    NotificationCategory,
    NotificationKind,
    Resource,
    SubjectType,
)
from curlew.notifications.services import notify_user, publish_account_change
from curlew.outbox.services import enqueue_call
from curlew.users.models import KycReviewReason, User

DUPLICATE_EXPLANATION = (
    "Your ID and date of birth match a Curlew account that's already open. "
    "If it's yours, sign in to that account. If it isn't, message us in the app."
)


def _send_outcome_email(user: User, subject: str, body: str) -> None:
    text = f"{body}\n\nQuestions? Message us in the app or email {settings.SUPPORT_EMAIL}."
    enqueue_call(send_email, email=user.email, subject=subject, text=text)


def _notify_unverified_user(user: User, title: str, body: str) -> None:
    if user.kyc_review_reason == KycReviewReason.DUPLICATE_IDENTITY:
        body = f"{DUPLICATE_EXPLANATION} {body}"
    _send_outcome_email(user, title, body)
    notify_user(
        user_id=user.id,
        category=NotificationCategory.ACCOUNT,
        kind=NotificationKind.PERSONAL_DETAILS,
        title=title,
        body=body,
        subject_type=SubjectType.PERSONAL_DETAILS,
    )


def notify_of_review(user: User) -> None:
    _notify_unverified_user(
        user, "Your ID is in review", "We'll email you as soon as we've decided."
    )


def notify_of_rejection(user: User) -> None:
    next_step = "correct your details" if user.remaining_resubmission_count else "ask us for help"
    _notify_unverified_user(
        user,
        "We couldn't verify your identity",
        f"Open Curlew to {next_step}, or to close this account.",
    )


def notify_of_approval(user: User, card: Card) -> None:
    body = f"Your virtual card ending in {card.last4} is ready to use."
    _send_outcome_email(user, "We've verified your identity", f"Welcome to Curlew. {body}")
    publish_account_change(user_id=user.id, resources=[Resource.ACCOUNT])
    notify_user(
        user_id=user.id,
        category=NotificationCategory.ACCOUNT,
        kind=NotificationKind.CARD_READY,
        title="Card ready",
        body=body,
        subject_type=SubjectType.CARD,
        subject_id=card.id,
    )
