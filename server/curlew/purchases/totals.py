"""What each issuer event does to a purchase's totals."""

from dataclasses import dataclass
from decimal import Decimal
from typing import assert_never

from curlew.core.money import ZERO
from curlew.purchases.amounts import ZERO_AMOUNT, CardAmount
from curlew.purchases.models import EventType, IssuerEvent


@dataclass
class PurchaseTotals:
    local_currency: str
    held: CardAmount = ZERO_AMOUNT
    # A refund that the merchant has announced and not yet sent.
    announced: CardAmount = ZERO_AMOUNT
    # The largest authorization or hold so far.
    authorized: CardAmount = ZERO_AMOUNT
    # The ATM owner's fee that was reported last.
    operator_fee: Decimal = ZERO
    is_partially_approved: bool = False
    # Whether a capture has been reversed, with no capture since.
    is_charge_reversed: bool = False

    # Gross sums, from which `captured` and `refunded` are derived.
    captures: CardAmount = ZERO_AMOUNT
    capture_reversals: CardAmount = ZERO_AMOUNT
    refunds: CardAmount = ZERO_AMOUNT
    refund_reversals: CardAmount = ZERO_AMOUNT
    # The part of `refunds` that may be credited while there is no purchase.
    allowed_refunds: CardAmount = ZERO_AMOUNT

    # The local amounts of the current authorization that captures have used, and that an expiry
    # or a final capture has released.
    used_local: Decimal = ZERO
    released_local: Decimal = ZERO

    @property
    def captured(self) -> CardAmount:
        """The net captures. Refund reversals above the refunds count as captures."""
        net_captures = self.captures.subtract_or_zero(self.capture_reversals)
        return net_captures + self.refund_reversals.subtract_or_zero(self.refunds)

    @property
    def refunded(self) -> CardAmount:
        """The net refunds. Capture reversals above the captures count as refunds."""
        net_refunds = self.refunds.subtract_or_zero(self.refund_reversals)
        return net_refunds + self.capture_reversals.subtract_or_zero(self.captures)

    @property
    def charged(self) -> CardAmount:
        """What the purchase takes from the user's balances, before refunds."""
        return self.captured + self.held

    @property
    def is_purchase(self) -> bool:
        """False for an unmatched refund, and for events that overtook their authorization."""
        return bool(self.authorized or self.captures or self.captured)

    def get_charged_amount(self, wallet_currency: str) -> Decimal:
        """Return `charged` for one wallet. Each part rounds on its own, as its postings do."""
        captured_amount = self.captured.get_wallet_amount(wallet_currency)
        return captured_amount + self.held.get_wallet_amount(wallet_currency)

    def apply_event(self, event: IssuerEvent, amount: CardAmount) -> None:
        """Add `event`, whose amount in `local_currency` is `amount`."""
        event_type, previous_captures = EventType(event.type), self.captures
        match event_type:
            case EventType.AUTHORIZATION:
                self._apply_authorization(amount)
            case EventType.INCREMENT:
                self.held += amount
            case EventType.ADVICE:
                self.held = amount.prorate_amount(amount.local - self.used_local)
            case EventType.REVERSAL:
                self._apply_reversal(amount)
            case EventType.EXPIRY:
                self._release_hold()
            case EventType.CAPTURE:
                self._apply_capture(amount, is_final=event.is_final)
            case EventType.PURCHASE:
                self.captures += amount
            case EventType.CAPTURE_REVERSAL:
                self._reverse_captures(amount)
            case EventType.REFUND_AUTHORIZATION:
                self.announced = amount
            case EventType.REFUND:
                self._apply_refund(amount, is_within_allowance=bool(event.is_within_allowance))
            case EventType.REFUND_REVERSAL:
                self.refund_reversals += amount
            case EventType.DECLINE | EventType.BALANCE_INQUIRY:
                pass
            case _:
                assert_never(event_type)
        self.authorized = max(self.authorized, self.held)
        self.is_partially_approved |= event.is_partial_approval
        if self.captures != previous_captures:
            self.is_charge_reversed = False
        if event.operator_fee and event.local_currency == self.local_currency:
            self.operator_fee = event.operator_fee

    def _apply_authorization(self, amount: CardAmount) -> None:
        """Hold the part of `amount` that the current authorization has not held or captured."""
        has_earlier_hold_ended = self.authorized.local > 0 and self.held.local == 0
        if has_earlier_hold_ended and amount.local > 0:
            # The reference is being reused, so its earlier captures cover none of `amount`.
            self.used_local = self.released_local = ZERO
        self.held += amount.prorate_amount(amount.local - self.held.local - self.used_local)
        self.authorized = max(self.authorized, amount)

    def _lower_hold(self, local: Decimal) -> Decimal:
        """Lower the hold by `local`, and return the part of `local` that exceeded it."""
        excess_local = max(local - self.held.local, ZERO)
        self.held = self.held.prorate_amount(self.held.local - local)
        return excess_local

    def _release_hold(self) -> None:
        self.released_local += self.held.local
        self.held = ZERO_AMOUNT

    def _apply_capture(self, amount: CardAmount, *, is_final: bool) -> None:
        excess_local = self._lower_hold(amount.local)
        self.released_local = max(self.released_local - excess_local, ZERO)
        self.captures += amount
        self.used_local = min(self.used_local + amount.local, self.captured.local)
        if is_final:
            self._release_hold()

    def _reverse_captures(self, amount: CardAmount) -> None:
        self.used_local = max(self.used_local - amount.local, ZERO)
        self.capture_reversals += amount
        self.is_charge_reversed |= bool(self.captures and amount)

    def _apply_reversal(self, amount: CardAmount) -> None:
        """Lower the hold. An excess reverses captures, unless it only repeats a release."""
        excess_local = self._lower_hold(amount.local)
        if excess_local <= self.released_local:
            self.released_local -= excess_local
        else:
            reversible_local = self.captures.local - self.capture_reversals.local
            self._reverse_captures(amount.prorate_amount(min(excess_local, reversible_local)))

    def _apply_refund(self, amount: CardAmount, *, is_within_allowance: bool) -> None:
        self.refunds += amount
        self.announced = self.announced.prorate_amount(self.announced.local - amount.local)
        if is_within_allowance:
            self.allowed_refunds += amount
