"""Whatever changes a response that the app caches also publishes one of that query's resources.

To fix a failure, call `publish_account_change`, or add to the query's row in src/api/resources.ts.
"""

from datetime import timedelta

import pytest
from django.utils import timezone

from curlew.back_office.user_services import suspend_account
from curlew.cards.models import CardState
from curlew.cashback.models import CashbackEntry
from curlew.cashback.tasks import pay_due_cashback
from curlew.disputes.models import Dispute
from curlew.loads.tasks import process_low_balances
from curlew.loads.tests.helpers import create_challenged_load, send_processor_event
from curlew.loads.tests.low_balance.helpers import put_top_up
from curlew.rate_targets.models import RateTarget
from curlew.rate_targets.tasks import check_rate_targets
from curlew.students.services import approve_student_id
from curlew.students.tests.helpers import create_pending_id
from dev.card_events import DELIVERIES_PATH, deliver_issuer_webhook
from dev.card_tokens import TokenSimulator
from dev.testing.disputes import create_chargeback, send_chargeback_event, uphold_amount
from dev.testing.purchases import start_paris_purchase
from tests.fuzzing.app_queries import RESOURCES_BY_QUERY, find_stale_queries, list_query_paths
from tests.fuzzing.operations import OperationClient, get_operation_id, parametrize_operations
from tests.fuzzing.valid_inputs import RATE_TARGET

# These end the login, or precede the first socket.
EXEMPT_OPERATION_IDS = {
    "closeAccount",
    "getClosureOutcome",
    "resetPassword",
    "savePersonalDetails",
    "signOut",
    "submitIdentityDocument",
}
TWO_USER_PATH_PREFIXES = ("/expenses", "/group", "/sends", "/split")


def is_write(operation):
    return operation.method != "get" and get_operation_id(operation) not in EXEMPT_OPERATION_IDS


def is_two_user_write(operation):
    return is_write(operation) and operation.path.startswith(TWO_USER_PATH_PREFIXES)


# Each `prepare_` function creates the records that a change needs, and returns that change.
def prepare_write(account, operation):
    client = OperationClient(operation, account)
    return lambda: client.apply_case(client.build_case(client.valid_fields))


def prepare_authorization(account):
    return lambda: start_paris_purchase(account.card).send_event("authorization", "10")


def prepare_split_purchase_refund(account):
    purchase = account.user.purchases.get(transaction__merchant_display_name="Bouchon Lucie")
    simulator = start_paris_purchase(account.card, authorization_ref=purchase.authorization_ref)
    return lambda: simulator.send_event("refund", "10")


def prepare_hold_expiry(account):
    return account.release_holds


def prepare_payment_challenge(account):
    return account.create_payment_approval


def prepare_tracking_number(account):
    delivery = {
        "cardRef": account.create_physical_card(CardState.SHIPPED).issuer_ref,
        "status": "shipped",
        "occurredAt": timezone.now().isoformat(),
        "trackingNumber": "AP123",
    }
    return lambda: deliver_issuer_webhook(DELIVERIES_PATH, delivery)


def prepare_token_report(account):
    token = TokenSimulator(account.card.issuer_ref)
    token.report_state("active")
    return lambda: token.report_state("suspended")


def prepare_cashback_payment(account):
    CashbackEntry.objects.update(payable_on=timezone.localdate())
    return pay_due_cashback


def prepare_rate_target_swap(account):
    account.post_request("/rate-targets", RATE_TARGET)
    RateTarget.objects.update(target_rate="0.5")
    return check_rate_targets


def prepare_upheld_dispute(account):
    dispute = account.create_dispute()
    return lambda: uphold_amount(dispute)


def prepare_late_chargeback_event(account):
    chargeback = create_chargeback(account.create_dispute())
    send_chargeback_event(chargeback, "lost")
    # The timeline lists only the events after the report, and the clock is stopped.
    Dispute.objects.update(created_at=timezone.now() - timedelta(minutes=1))
    return lambda: send_chargeback_event(chargeback, "evidence_required")


def prepare_failed_charge(account):
    charge_ref = create_challenged_load(account.api).charge_ref
    return lambda: send_processor_event("charge_failed", charge_ref)


def prepare_load_chargeback(account):
    charge_ref = account.user.loads.latest("created_at").charge_ref
    return lambda: send_processor_event("chargeback_debited", charge_ref)


def prepare_top_up(account):
    card = {"id": str(account.funding_card.id)}
    put_top_up(account.api, card, threshold="5000", amount="5000", dailyMax="5000")
    return process_low_balances


def prepare_student_id_approval(account):
    student_id = create_pending_id(account.api)
    return lambda: approve_student_id(student_id=student_id)


def prepare_suspension(account):
    return lambda: suspend_account(user=account.user)


@parametrize_operations(is_write)
def test_write_leaves_no_stale_query(account, operation):
    assert find_stale_queries(account, account.api, prepare_write(account, operation)) == []


@parametrize_operations(is_two_user_write)
def test_write_leaves_the_other_user_no_stale_query(account, operation):
    assert find_stale_queries(account, account.other_api, prepare_write(account, operation)) == []


@pytest.mark.parametrize(
    "prepare_change",
    [
        prepare_authorization,
        prepare_split_purchase_refund,
        prepare_hold_expiry,
        prepare_payment_challenge,
        prepare_tracking_number,
        prepare_token_report,
        prepare_cashback_payment,
        prepare_rate_target_swap,
        prepare_upheld_dispute,
        prepare_late_chargeback_event,
        prepare_failed_charge,
        prepare_load_chargeback,
        prepare_top_up,
        prepare_student_id_approval,
        prepare_suspension,
    ],
)
def test_webhook_task_or_operator_leaves_no_stale_query(account, prepare_change):
    assert find_stale_queries(account, account.api, prepare_change(account)) == []


def test_every_query_path_is_readable(account):
    # An error response is the same before and after any change, so it would never look stale.
    account.create_dispute()
    account.create_payment_approval()

    paths = [f"/api/v1{path}" for _, path in list_query_paths(account)]

    assert [path for path in paths if account.api.get(path).status_code != 200] == []


def test_every_query_with_a_resource_is_checked(account):
    account.create_dispute()
    account.create_payment_approval()
    section_names = account.api.get("/api/v1/home").json().keys() - {"resourceVersions"}

    checked_names = section_names | {name for name, _ in list_query_paths(account)}

    # `walletCardStatus` reads the phone's wallet, and has no path.
    assert checked_names == RESOURCES_BY_QUERY.keys() - {"walletCardStatus"}
