from collections.abc import Iterator
from decimal import Decimal
from typing import Any

from django.core.management import BaseCommand

from dev.card_events import build_card_event
from dev.production_stack.checks import Check, report_checks
from dev.production_stack.client import receive_live_event
from dev.production_stack.stack import ProductionStack, run_production_stack, wait_for_deliveries
from dev.production_stack.users import StackUser, sign_up_user
from dev.testing.purchases import PARIS_RESTAURANT

FIND_DEV_PACKAGE_SCRIPT = "import importlib.util; print(importlib.util.find_spec('dev'))"


def _send_dinner_event(user: StackUser, event_type: str) -> Any:
    event = build_card_event(
        card_ref=user.card_ref,
        event_type=event_type,
        authorization_ref="auth_dinner",
        local_amount="40.00",
        local_currency="EUR",
        billing_amount="66.00",
        merchant=PARIS_RESTAURANT,
    )
    return user.client.send_card_event(event)


def _check_purchase(stack: ProductionStack, user: StackUser) -> Iterator[Check]:
    wait_for_deliveries()
    with user.client.open_live_socket() as socket:
        response = _send_dinner_event(user, "authorization")
        yield Check("Authorization approved", response["approved"], True)
        title = receive_live_event(socket, "notification")["notification"]["title"]
        yield Check("Live event", title, "€40.00 at Chez Margot")

    _send_dinner_event(user, "capture")
    wait_for_deliveries()
    yield Check("Push message", stack.apns.requests[-1].body["aps"]["alert"]["title"], title)
    cashback = user.client.send_request("GET", "/cashback")
    yield Check("Pending cash back", cashback["pendingAUD"], "1.32")


def _check_main_flow(stack: ProductionStack) -> Iterator[Check]:
    dev_package = stack.deployment.run_python("-c", FIND_DEV_PACKAGE_SCRIPT).strip()
    yield Check("dev package on the import path", dev_package, "None")

    user = sign_up_user(stack, email="mia@example.com", mobile="+61491570006")
    cards = user.client.send_request("GET", "/cards")
    yield Check("Cards after sign-up", [card["state"] for card in cards], ["active"])
    yield Check("Wallets", len(user.fetch_wallets()), 21)

    yield Check("AUD after the load", user.load_money(Decimal(200))["newBalance"], "200.00")
    yield Check("AUD charged by the processor", sum(stack.partners.charges_by_key.values()), 200)
    bought_eur = Decimal(user.swap_money(Decimal(100), "AUD", "EUR")["buyAmount"])
    yield from _check_purchase(stack, user)

    wallets = user.fetch_wallets()
    yield Check("AUD after the swap", wallets["AUD"]["balance"], "100.00")
    yield Check("EUR after the purchase", Decimal(wallets["EUR"]["balance"]), bought_eur - 40)
    verification = stack.deployment.run_python("manage.py", "verify_ledger").strip()
    yield Check("verify_ledger", verification, "The ledger is consistent.")
    yield Check("Retries", dict(user.client.retry_counts_by_cause), {})


class Command(BaseCommand):
    help = "Start a production stack, and take one user from sign-up to a purchase's cash back."

    def handle(self, *args: Any, **options: Any) -> None:
        with run_production_stack() as stack:
            report_checks(_check_main_flow(stack), self.stdout)
