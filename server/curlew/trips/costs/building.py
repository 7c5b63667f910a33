"""Turns purchases, splits and expenses into costs. A bill's costs sum to its price."""

from collections import defaultdict
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import replace
from decimal import Decimal
from functools import cache
from uuid import UUID

from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, round_down
from curlew.groups.models import Expense, PaymentMethod
from curlew.ledger.models import MerchantCategory
from curlew.ledger.purchase_prices import round_local_price
from curlew.purchases.merchants import AIRLINE_MCCS
from curlew.rates.errors import RatesUnavailableError
from curlew.rates.selectors import get_daily_units_per_aud
from curlew.splits.models import BillSplit, SplitShare, SplitState
from curlew.trips.costs.items import CASH_CATEGORY, CashFlow, Cost, CostSource, prorate_aud
from curlew.trips.costs.matching import TripMatcher
from curlew.trips.costs.purchase_rows import PurchaseRow
from curlew.trips.costs.records import CostRecords
from curlew.trips.destinations import find_country_currency

# A former member cannot read the group, whose members can still rename an expense.
FORMER_GROUP_TITLE = "Group expense"


def _get_borne_amount(share: SplitShare) -> Decimal:
    """Return what a paid share costs its payer. A repayment that is due already lowers it."""
    return share.amount - share.repaid_amount - share.repayment_due


def _get_member_share_aud(expense: Expense, member_id: UUID | None) -> Decimal:
    shares = expense.shares.all()
    return sum((share.amount_aud for share in shares if share.member_id == member_id), ZERO)


def _compute_deposit_aud(own_aud: Decimal, purchase: PurchaseRow | None) -> Decimal:
    """Return the part of `own_aud` that is on hold as a deposit."""
    if purchase is None:
        return ZERO
    return prorate_aud(own_aud, purchase.deposit_aud, purchase.net_spent_aud)


class CostBuilder:
    def __init__(self, records: CostRecords, matcher: TripMatcher) -> None:
        self.records, self.matcher = records, matcher
        self.get_daily_units_per_aud = cache(get_daily_units_per_aud)

    def build_costs(self) -> Iterator[Cost]:
        records, user_id = self.records, self.records.user.id
        expenses_by_purchase, splits_by_purchase = {}, defaultdict(list)
        for expense in records.expenses:
            if expense.source_transaction_id and expense.author_id == user_id:
                expenses_by_purchase[expense.source_transaction_id] = expense
            else:
                yield self._build_expense_cost(expense)
        for split in records.splits:
            if split.owner_id != user_id:
                yield self._build_share_cost(split)
            elif split.source_transaction_id:
                splits_by_purchase[split.source_transaction_id].append(split)
            elif split.state != SplitState.CANCELLED or split.shares.all():
                yield self._build_own_split_cost(split)
        for transaction_id, purchase in records.purchases.items():
            if purchase.user_id == user_id:
                yield self._build_purchase_cost(
                    purchase,
                    splits_by_purchase[transaction_id],
                    expenses_by_purchase.get(transaction_id),
                )

    def _find_source(self, bill: Expense | BillSplit) -> PurchaseRow | None:
        source_id = bill.source_transaction_id
        return self.records.purchases[source_id] if source_id else None

    def _convert_split_amount(self, split: BillSplit, amount: Decimal) -> Decimal:
        """Return `amount` in AUD at its purchase's rate, else at the rate of the split's day.

        Rounding down keeps the shares within the price, and leaves the odd cents to the owner.
        """
        if split.currency == HOME_CURRENCY:
            return amount
        purchase = self._find_source(split)
        if purchase and (local_price := purchase.price.find_amount(split.currency)):
            return round_down(amount * purchase.net_spent_aud / local_price, HOME_CURRENCY)
        day = timezone.localdate(split.created_at)
        units_per_aud = self.get_daily_units_per_aud(currency=split.currency, day=day)
        return round_down(amount / units_per_aud, HOME_CURRENCY)

    def _sum_shares_aud(self, split: BillSplit, shares: list[SplitShare]) -> Decimal:
        amounts = map(_get_borne_amount, shares)
        return sum((self._convert_split_amount(split, amount) for amount in amounts), ZERO)

    def _build_withdrawal(self, purchase: PurchaseRow, own_aud: Decimal) -> CashFlow | None:
        """Return the cash that the user kept, which excludes the ATM's fee and others' shares."""
        price = purchase.price
        if not (purchase.is_cash and own_aud and price.local_amount > purchase.operator_fee):
            return None
        cash_amount = price.local_amount - purchase.operator_fee
        value_aud = prorate_aud(own_aud, cash_amount, price.local_amount)
        currency, amount = purchase.currency, cash_amount * own_aud / price.amount_aud
        if purchase.is_dcc and (local_currency := find_country_currency(purchase.country)):
            # The issuer does not report the local amount. A count corrects this estimate.
            with suppress(RatesUnavailableError):
                day = timezone.localdate(purchase.created_at)
                amount = value_aud * self.get_daily_units_per_aud(currency=local_currency, day=day)
                currency = local_currency
        return CashFlow(
            currency, round_local_price(amount, currency), value_aud, is_withdrawal=True
        )

    def _build_purchase_cost(
        self, purchase: PurchaseRow, splits: list[BillSplit], expense: Expense | None
    ) -> Cost:
        price = purchase.price
        category = CASH_CATEGORY if purchase.is_cash else purchase.merchant_category
        others_aud = sum(
            (self._sum_shares_aud(split, list(split.shares.all())) for split in splits), ZERO
        )
        linked_trip_id = None
        if expense is not None:
            category, linked_trip_id = expense.category, self.records.get_linked_trip_id(expense)
            others_aud += price.amount_aud - _get_member_share_aud(expense, expense.payer_member_id)
        own_aud = max(price.amount_aud - others_aud, ZERO)
        deposit_aud = _compute_deposit_aud(own_aud, purchase)
        match = self.matcher.match_purchase(purchase.transaction_id, purchase, linked_trip_id)
        return Cost(
            id=purchase.transaction_id,
            source=CostSource.PURCHASE,
            trip=match.trip,
            local_date=match.local_date,
            created_at=purchase.created_at,
            title=purchase.title,
            category=purchase.custom_category or category or MerchantCategory.OTHER,
            local_amount=price.local_amount,
            currency=price.local_currency,
            price_aud=price.amount_aud,
            cost_aud=own_aud - deposit_aud,
            deposit_aud=deposit_aud,
            cashback_aud=purchase.cashback_aud,
            is_shared=others_aud > 0,
            is_flight=purchase.mcc in AIRLINE_MCCS,
            transaction_id=purchase.transaction_id,
            group_id=expense.group_id if expense else None,
            country="" if purchase.is_online else purchase.country,
            cash_flow=self._build_withdrawal(purchase, own_aud),
        )

    def _build_split_cost(self, split: BillSplit, own_aud: Decimal) -> Cost:
        purchase = self._find_source(split)
        if purchase is None:
            match = self.matcher.match_split(split.id, split.created_at, split.currency)
        else:
            match = self.matcher.match_purchase(split.id, purchase)
        deposit_aud = _compute_deposit_aud(own_aud, purchase)
        return Cost(
            id=split.id,
            source=CostSource.SPLIT,
            trip=match.trip,
            local_date=match.local_date,
            created_at=(purchase or split).created_at,
            title=split.title,
            category=(purchase and purchase.merchant_category) or MerchantCategory.OTHER,
            local_amount=split.total,
            currency=split.currency,
            price_aud=self._convert_split_amount(split, split.total),
            cost_aud=own_aud - deposit_aud,
            deposit_aud=deposit_aud,
            is_shared=bool(split.shares.all()),
            is_flight=purchase is not None and purchase.mcc in AIRLINE_MCCS,
        )

    def _build_own_split_cost(self, split: BillSplit) -> Cost:
        """The owner paid this bill with cash or another card, and bears what is not paid back."""
        paid_aud = self._sum_shares_aud(split, list(split.shares.all()))
        return self._build_split_cost(
            split, self._convert_split_amount(split, split.total) - paid_aud
        )

    def _build_share_cost(self, split: BillSplit) -> Cost:
        user_id = self.records.user.id
        shares = [share for share in split.shares.all() if share.participant_id == user_id]
        own_aud = self._sum_shares_aud(split, shares)
        cost = self._build_split_cost(split, own_aud)
        if payment := shares[0].paid_transaction:
            category = payment.category or cost.category
            return replace(cost, transaction_id=payment.id, category=category)
        cash_amount = sum(map(_get_borne_amount, shares), ZERO)
        return replace(cost, cash_flow=CashFlow(split.currency, cash_amount, own_aud))

    def _build_expense_cost(self, expense: Expense) -> Cost:
        member = self.records.members[expense.group_id] if expense.group_id else None
        own_aud = _get_member_share_aud(expense, member.id) if member else expense.amount_aud
        purchase = self._find_source(expense)
        deposit_aud = _compute_deposit_aud(own_aud, purchase)
        is_readable = member is None or member.is_active
        is_payer = member is None or member.id == expense.payer_member_id
        is_cash_payment = is_payer and expense.payment_method == PaymentMethod.CASH
        match = self.matcher.match_expense(
            expense, purchase, self.records.get_linked_trip_id(expense)
        )
        return Cost(
            id=expense.id,
            source=CostSource.EXPENSE,
            trip=match.trip,
            local_date=match.local_date,
            created_at=expense.created_at,
            title=expense.title if is_readable else FORMER_GROUP_TITLE,
            category=expense.category,
            local_amount=expense.amount,
            currency=expense.currency,
            price_aud=expense.amount_aud,
            cost_aud=own_aud - deposit_aud,
            deposit_aud=deposit_aud,
            is_shared=own_aud != expense.amount_aud,
            expense_id=expense.id if is_readable else None,
            group_id=expense.group_id,
            cash_flow=(
                CashFlow(expense.currency, expense.amount, expense.amount_aud)
                if is_cash_payment
                else None
            ),
        )
