"""Identity checks, from the verifier's or an operator's decision to an active account."""

from django.db.transaction import atomic
from django.utils import timezone

from curlew.cards.services import cancel_all_cards, issue_first_virtual_card
from curlew.core.errors import InvalidStateError
from curlew.gateways.identity_verifier import Applicant, IdentityOutcome, get_identity_verifier
from curlew.ledger.services import create_wallets
from curlew.notifications.models import NotificationCategory, SubjectType
from curlew.notifications.services import notify_user
from curlew.onboarding.models import IdentityCheck, IdentityCheckState
from curlew.outbox.services import enqueue_call
from curlew.users.errors import AccountClosedError
from curlew.users.guards import lock_user
from curlew.users.models import KycState, User


def start_identity_check(*, user: User) -> IdentityCheck:
    check = IdentityCheck.objects.create(user=user)
    enqueue_call(run_identity_check, check_id=str(check.id))
    return check


def _build_applicant(user: User) -> Applicant:
    if user.dob is None or user.address is None:
        raise ValueError(f"dob or address is None for user {user.id}")
    return Applicant(
        email=user.email,
        legal_name=user.legal_name,
        dob=user.dob,
        address=user.address,
        document_type=user.document_type,
        document_number=user.document_number,
        licence_state=user.licence_state,
        licence_card_number=user.licence_card_number,
    )


def _lock_check(check: IdentityCheck) -> IdentityCheck:
    """Lock the user of `check`, and return its current row."""
    return lock_user(check.user_id).identity_check


def _save_decision(check: IdentityCheck, state: IdentityCheckState) -> None:
    check.state = state
    check.decided_at = timezone.now()
    check.save(update_fields=["state", "decided_at"])


def run_identity_check(*, check_id: str) -> None:
    """Call the verifier for `check_id` and apply its outcome. Idempotent."""
    check = IdentityCheck.objects.select_related("user").get(id=check_id)
    result = get_identity_verifier().check_identity(
        idempotency_key=f"identity-check:{check.id}", applicant=_build_applicant(check.user)
    )
    with atomic():
        check = _lock_check(check)
        if check.state != IdentityCheckState.PENDING or not check.user.is_active:
            return
        check.verifier_ref = result.verifier_ref
        check.verifier_reason = result.reason
        check.save(update_fields=["verifier_ref", "verifier_reason"])
        if result.outcome == IdentityOutcome.APPROVE:
            approve_identity_check(check=check)
        elif result.outcome == IdentityOutcome.REJECT:
            reject_identity_check(check=check)
        else:
            check.state = IdentityCheckState.MANUAL_REVIEW
            check.save(update_fields=["state"])


@atomic
def approve_identity_check(*, check: IdentityCheck) -> None:
    """Approve `check`, even after a rejection. The account is activated after commit."""
    check = _lock_check(check)
    if not check.user.is_active:
        raise AccountClosedError
    if check.state == IdentityCheckState.APPROVED:
        raise InvalidStateError
    _save_decision(check, IdentityCheckState.APPROVED)
    enqueue_call(activate_account, user_id=str(check.user_id))


@atomic
def reject_identity_check(*, check: IdentityCheck) -> None:
    check = _lock_check(check)
    if check.state in (IdentityCheckState.APPROVED, IdentityCheckState.REJECTED):
        raise InvalidStateError
    _save_decision(check, IdentityCheckState.REJECTED)
    check.user.kyc_state = KycState.REJECTED
    check.user.save(update_fields=["kyc_state"])
    notify_user(
        user_id=check.user_id,
        category=NotificationCategory.ACCOUNT,
        title="We couldn't verify your identity",
        body="Contact support and we'll sort it out with you.",
        subject_type=SubjectType.SECURITY,
    )


def activate_account(*, user_id: str) -> None:
    """Create the wallets and card, and only then mark the user as verified.

    Runs from the outbox, which retries it while the card issuer is unavailable.
    """
    user = User.objects.get(id=user_id)
    if not user.is_active:
        return
    create_wallets(user=user)
    card = issue_first_virtual_card(user=user)
    with atomic():
        user = lock_user(user.id)
        if not user.is_active:
            # The account closed during the issuer call, when it had no card to cancel.
            cancel_all_cards(user=user)
            return
        if user.kyc_state == KycState.VERIFIED:
            return
        user.kyc_state = KycState.VERIFIED
        user.save(update_fields=["kyc_state"])
        notify_user(
            user_id=user.id,
            category=NotificationCategory.ACCOUNT,
            title="Card ready",
            body=f"Your virtual card ending in {card.last4} is ready to use.",
            subject_type=SubjectType.CARD,
            subject_id=card.id,
        )
