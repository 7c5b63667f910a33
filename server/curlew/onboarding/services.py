"""Identity checks, from the verifier's or an operator's decision to an active account."""

from django.db.transaction import atomic
from django.utils import timezone

from curlew.cards.services import cancel_all_cards, issue_first_virtual_card
from curlew.core.errors import InvalidStateError, RecordRevisedError
from curlew.gateways.identity_verifier import Applicant, IdentityOutcome, get_identity_verifier
from curlew.ledger.services import create_wallets
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.onboarding.identities import (
    has_operator_rejection,
    list_duplicate_accounts,
    lock_identity,
)
from curlew.onboarding.models import IdentityCheck, IdentityCheckState
from curlew.onboarding.notifications import (
    notify_of_approval,
    notify_of_rejection,
    notify_of_review,
)
from curlew.outbox.services import enqueue_call
from curlew.users.guards import lock_open_user, lock_user
from curlew.users.models import KycReviewReason, KycState, SignUpStep, User


def start_identity_check(*, user: User) -> IdentityCheck:
    """Queue the first check of `user`, or restart their rejected one."""
    if user.kyc_state == KycState.REJECTED:
        user.kyc_state = KycState.PENDING
        user.kyc_review_reason = ""
        user.kyc_resubmission_count += 1
        user.save(update_fields=["kyc_state", "kyc_review_reason", "kyc_resubmission_count"])
        publish_account_change(user_id=user.id, resources=[Resource.ACCOUNT])
    check, _ = IdentityCheck.objects.update_or_create(
        user=user,
        defaults={
            "state": IdentityCheckState.PENDING,
            "verifier_ref": "",
            "verifier_reason": "",
            "decided_at": None,
        },
    )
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
    """Lock the open account of `check`, and return the current row of the same submission."""
    user = lock_open_user(check.user_id)
    if user.kyc_resubmission_count != check.user.kyc_resubmission_count:
        raise RecordRevisedError
    return user.identity_check


def _save_decision(check: IdentityCheck, state: IdentityCheckState) -> None:
    check.state = state
    check.decided_at = timezone.now()
    check.save()


def _approve_check(check: IdentityCheck) -> None:
    check.is_rejected_by_operator = False
    _save_decision(check, IdentityCheckState.APPROVED)
    enqueue_call(activate_account, user_id=str(check.user_id))


def _reject_check(check: IdentityCheck) -> None:
    _save_decision(check, IdentityCheckState.REJECTED)
    check.user.kyc_state = KycState.REJECTED
    check.user.save(update_fields=["kyc_state"])
    notify_of_rejection(check.user)


def _request_review(check: IdentityCheck, reason: KycReviewReason) -> None:
    check.state = IdentityCheckState.MANUAL_REVIEW
    check.save()
    check.user.kyc_review_reason = reason
    check.user.save(update_fields=["kyc_review_reason"])
    notify_of_review(check.user)


def _apply_outcome(check: IdentityCheck, outcome: IdentityOutcome) -> None:
    lock_identity(check.user)
    # A rejection comes first, so that unverified details do not reveal who has an account.
    if outcome == IdentityOutcome.REJECT:
        _reject_check(check)
    elif list_duplicate_accounts(check.user):
        _request_review(check, KycReviewReason.DUPLICATE_IDENTITY)
    elif outcome == IdentityOutcome.APPROVE and not has_operator_rejection(check.user):
        _approve_check(check)
    else:
        _request_review(check, KycReviewReason.MANUAL_CHECK)


def run_identity_check(*, check_id: str) -> None:
    """Call the verifier for `check_id` and apply its outcome. Idempotent."""
    check = IdentityCheck.objects.select_related("user").get(id=check_id)
    if check.state != IdentityCheckState.PENDING:
        return
    submission_index = check.user.kyc_resubmission_count
    result = get_identity_verifier().check_identity(
        idempotency_key=f"identity-check:{check.id}:{submission_index}",
        applicant=_build_applicant(check.user),
    )
    with atomic():
        user = lock_user(check.user_id)
        check = user.identity_check
        is_superseded = user.kyc_resubmission_count != submission_index
        if check.state != IdentityCheckState.PENDING or is_superseded or not user.is_active:
            return
        check.verifier_ref = result.verifier_ref
        check.verifier_reason = result.reason
        _apply_outcome(check, result.outcome)


@atomic
def approve_identity_check(*, check: IdentityCheck) -> None:
    """Approve `check` as an operator, even after a rejection. Activation follows the commit."""
    check = _lock_check(check)
    if check.state == IdentityCheckState.APPROVED:
        raise InvalidStateError
    if check.user.sign_up_step != SignUpStep.COMPLETE:
        raise InvalidStateError("The customer has edited their details and not yet resubmitted.")
    # A rejected user could otherwise change the approved details until the activation.
    check.user.kyc_state = KycState.PENDING
    check.user.save(update_fields=["kyc_state"])
    publish_account_change(user_id=check.user_id, resources=[Resource.ACCOUNT])
    _approve_check(check)


@atomic
def reject_identity_check(*, check: IdentityCheck) -> None:
    """Reject `check` as an operator. Only an operator can then approve a resubmission."""
    check = _lock_check(check)
    if check.state not in (IdentityCheckState.PENDING, IdentityCheckState.MANUAL_REVIEW):
        raise InvalidStateError
    check.is_rejected_by_operator = True
    _reject_check(check)


@atomic
def dismiss_identity_check(*, check: IdentityCheck) -> None:
    """Remove a rejected `check` from the queue. Nothing changes for its user."""
    check = _lock_check(check)
    if check.state != IdentityCheckState.REJECTED:
        raise InvalidStateError
    check.state = IdentityCheckState.DISMISSED
    check.save(update_fields=["state"])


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
        user.kyc_review_reason = ""
        user.save(update_fields=["kyc_state", "kyc_review_reason"])
        notify_of_approval(user, card)
