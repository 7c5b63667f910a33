"""The responses that the app caches, and the resources whose change makes it refetch each."""

import re
from collections.abc import Callable

from django.conf import settings

from curlew.disputes.models import Dispute
from curlew.notifications.versions import get_resource_versions
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.payment_approvals.models import PaymentApproval
from curlew.support.models import SupportCase
from dev.testing.api import SignedInClient
from tests.fuzzing.isolation import roll_back_on_exit
from tests.fuzzing.sample_account import SampleAccount

# A query's name in the app, and a path that it reads.
QueryPath = tuple[str, str]

RESOURCES_SOURCE = (settings.BASE_DIR.parent / "src/api/resources.ts").read_text()
# Parses each row that has a resource, such as `cards: ['cards', 'ledger']`.
RESOURCES_BY_QUERY = {
    query_name: set(re.findall(r"\w+", resources))
    for query_name, resources in re.findall(r"(\w+): \[([^\]]+)\],", RESOURCES_SOURCE)
}


def list_query_paths(account: SampleAccount) -> list[QueryPath]:
    """Return each query that has a resource and is not a section of `GET /home`."""
    group = account.group
    purchases = [account.purchase, account.settled_purchase]
    splits = [account.owed_share.split, account.requested_share.split]
    cases, approvals = SupportCase.objects.all(), PaymentApproval.objects.all()
    export_query = f"format=csv&tripId={account.trip.id}"
    return [
        ("cardOrderOptions", "/cards/physical/options"),
        ("cardProgram", "/card-program"),
        ("cardSummary", f"/cards/{account.card.id}"),
        ("cardTokens", f"/cards/{account.card.id}/tokens"),
        ("cashbackEntries", "/cashback"),
        ("closurePreview", "/account-closure/preview"),
        ("devices", "/devices"),
        ("emergencyCodeStatus", "/me/emergency-code"),
        ("expense", f"/expenses/{group.expenses.earliest('sort_key').id}"),
        ("expenseAnnotation", f"/expenses/{group.expenses.earliest('sort_key').id}/annotation"),
        ("expenseExportFile", f"/expense-exports/file?{export_query}"),
        ("expenses", f"/expenses?groupId={group.id}"),
        ("fundingCards", "/funding-cards"),
        ("groupChanges", f"/groups/{group.id}/changes"),
        ("groupOverview", "/groups"),
        ("costTrip", f"/costs/{account.purchase.transaction_id}/trip"),
        ("groupPayments", f"/groups/{group.id}/payments"),
        ("groupTrip", f"/groups/{group.id}/trip"),
        ("loadLimits", "/loads/limits"),
        ("lowBalanceRule", "/low-balance-rule"),
        ("myOffers", "/offers/mine"),
        ("notificationPreferences", "/notification-preferences"),
        ("notifications", "/notifications"),
        ("offer", f"/offers/{account.offer.id}"),
        ("offerCounts", "/offers/counts"),
        ("offers", "/offers"),
        ("ownAccount", "/payees/own"),
        ("ownedSplits", "/splits"),
        ("payees", "/payees"),
        ("payees", "/payees/recent"),
        ("rateTargets", "/rate-targets"),
        ("recentParticipants", "/splits/recent-participants"),
        ("sendLimits", "/sends/limits"),
        ("shareRequests", "/split-shares"),
        ("splitLimits", "/splits/limits"),
        ("statementFile", f"/statements/file?{export_query}"),
        ("statementMonths", "/statements/months"),
        ("studentId", "/student-id"),
        ("supportCases", "/support-cases"),
        ("transactions", "/transactions"),
        ("transactionTrip", f"/transactions/{account.purchase.transaction_id}/trip"),
        ("trip", f"/trips/{account.trip.id}"),
        ("tripBookings", f"/trips/{account.trip.id}/bookings"),
        ("tripChecklist", f"/trips/{account.trip.id}/checklist"),
        ("tripCosts", f"/trips/{account.trip.id}/costs"),
        ("tripGroups", f"/trips/{account.trip.id}/groups"),
        ("trips", "/trips"),
        ("tripWrapUp", f"/trips/{account.trip.id}/wrap-up"),
        *[("load", f"/loads/{load.id}") for load in account.user.loads.all()],
        *[("split", f"/splits/{split.id}") for split in splits],
        *[("transaction", f"/transactions/{purchase.transaction_id}") for purchase in purchases],
        *[("supportMessages", f"/support-cases/{case.id}/messages") for case in cases],
        *[("caseDisputes", f"/disputes?caseId={case.id}") for case in cases],
        *[("dispute", f"/disputes/{dispute.id}") for dispute in Dispute.objects.all()],
        *[("paymentApproval", f"/payment-approvals/{approval.id}") for approval in approvals],
    ]


def _fetch_fresh_queries(
    api: SignedInClient, query_paths: list[QueryPath], changed_resources: set[str]
) -> dict[QueryPath, object]:
    """Return the response of each query that `changed_resources` do not invalidate."""
    fresh_names = {
        name for name, resources in RESOURCES_BY_QUERY.items() if not resources & changed_resources
    }
    home = api.get("/api/v1/home").json()
    responses = {(name, "/home"): home[name] for name in home.keys() & fresh_names}
    for name, path in query_paths:
        if name in fresh_names:
            responses[name, path] = api.get(f"/api/v1{path}").json()
    return responses


def find_stale_queries(
    account: SampleAccount, api: SignedInClient, apply_change: Callable[[], object]
) -> list[QueryPath]:
    """Return the queries of `api`'s user that `apply_change` alters and does not invalidate."""
    user_id = api.device_login.user_id
    query_paths = list_query_paths(account)
    deliver_overdue_messages()
    old_versions = get_resource_versions(user_id=user_id)

    with roll_back_on_exit():
        apply_change()
        deliver_overdue_messages()
        new_versions = get_resource_versions(user_id=user_id)
        changed_resources = {name for name, _ in new_versions.items() - old_versions.items()}
        new_responses = _fetch_fresh_queries(api, query_paths, changed_resources)

    old_responses = _fetch_fresh_queries(api, query_paths, changed_resources)
    return [query for query, response in old_responses.items() if response != new_responses[query]]
