"""A client whose only credits are automatic top-ups: one for each burst of purchases."""

from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal
from threading import Event

from dev.fault_run.workload import AUD_PER_EUR, CENT, Workload
from dev.production_stack.client import RETRY_TIMEOUT_SECONDS
from dev.production_stack.processes import wait_until

# A burst takes the balance from 22.00 to 15.40, 8.80 and 2.20, so two purchases end below
# THRESHOLD_AUD. A top-up between or after them returns the balance to 22.00.
OPENING_BALANCE_AUD = Decimal(22)
THRESHOLD_AUD = Decimal(10)
PRICE_EUR = Decimal(4)
PURCHASES_PER_BURST = 3
TOP_UP_AMOUNT = (PURCHASES_PER_BURST * PRICE_EUR * AUD_PER_EUR).quantize(CENT)
DAILY_MAX_AUD = Decimal(5_000)
MAX_BURST_COUNT = int(DAILY_MAX_AUD / TOP_UP_AMOUNT)


class TopUpWorkload(Workload):
    """Its user has no EUR, so the AUD wallet pays each purchase's billing amount."""

    def prepare_account(self) -> None:
        self._load_money(OPENING_BALANCE_AUD)
        client = self.user.client
        challenge = client.send_request("POST", "/step-up-challenges")
        body = {
            "threshold": str(THRESHOLD_AUD),
            "amount": str(TOP_UP_AMOUNT),
            "dailyMax": str(DAILY_MAX_AUD),
            "fundingCardId": self.user.funding_card_id,
            "stepUpProof": client.biometric_key.sign_challenge(challenge),
        }
        client.send_request("PUT", "/low-balance-rule/top-up", body)

    def run_actions(self, stop_event: Event) -> None:
        for _ in range(MAX_BURST_COUNT):
            if stop_event.wait(self._random.uniform(0, 1)):
                return
            self._send_burst()
            wait_until(self._is_topped_up, "an automatic top-up", RETRY_TIMEOUT_SECONDS)
            self._record_change("AUD", TOP_UP_AMOUNT)
            self.record.action_counts["top-ups"] += 1

    def _send_burst(self) -> None:
        def pay_merchant(_: int) -> Decimal:
            return self._send_purchase_events(["authorization", "capture"], PRICE_EUR)

        with ThreadPoolExecutor(PURCHASES_PER_BURST) as executor:
            billing_amounts = list(executor.map(pay_merchant, range(PURCHASES_PER_BURST)))
        for billing_amount in billing_amounts:
            self._record_change("AUD", -billing_amount)
            self._record_cashback(billing_amount)

    def _is_topped_up(self) -> bool:
        return Decimal(self.user.fetch_wallets()["AUD"]["balance"]) >= OPENING_BALANCE_AUD
