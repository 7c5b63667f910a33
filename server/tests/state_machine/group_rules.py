"""Rules for one group of both users and a guest. Only a send moves money."""

import uuid
from collections import Counter
from decimal import Decimal
from operator import attrgetter

from curlew.groups.expenses import create_expense, delete_expense, update_expense
from curlew.groups.invitations import accept_invitation
from curlew.groups.models import Expense, Group, GroupPayment
from curlew.groups.payments import record_payment, reject_payment, send_payment
from curlew.groups.services import create_group
from curlew.groups.shared_purchases import list_shareable_purchases
from curlew.groups.suggestions import SuggestedPayment, suggest_payments
from tests.state_machine.accounts import Account, get_sydney_date
from tests.state_machine.amounts import CENT, WALLET_UNITS, subtract_amounts, sum_amounts
from tests.state_machine.machine import check_unchanged
from tests.state_machine.server_driver import ACCEPTED
from tests.state_machine.transfer_rules import TransferRules

TYPICAL_EXPENSE_AUD = 100


class GroupDriver:
    """Creates a group, and acts in it as either account."""

    def __init__(self, creator: Account, invitee: Account) -> None:
        members = [{"name": "Sam"}, {"name": "Jack", "mobile": invitee.driver.user.mobile}]
        self.id = create_group(user=creator.driver.user, name="Crew", members=members).group_id
        accept_invitation(user=invitee.driver.user, group_id=self.id)

    def get_group(self) -> Group:
        return Group.objects.get(id=self.id)

    def get_balances(self) -> dict:
        """Return the non-zero balances by member id."""
        return sum_amounts(self.get_group().members.values_list("id", "balance_aud"))

    def list_expenses(self) -> list[Expense]:
        expenses = Expense.objects.filter(group_id=self.id, deleted_at=None).order_by("created_at")
        return list(
            expenses.select_related("source_transaction__purchase").prefetch_related("shares")
        )

    def list_suggestions(self) -> list[SuggestedPayment]:
        return suggest_payments(self.get_group().current_members)

    def create_expense(self, account: Account, fields: dict) -> Expense:
        defaults = {"title": "Dinner", "category": "food", "date": get_sydney_date()}
        return create_expense(user=account.driver.user, group_id=self.id, **defaults, **fields)

    def update_expense(self, account: Account, expense: Expense, fields: dict) -> Expense:
        user = account.driver.user
        return update_expense(user=user, expense_id=expense.id, version=expense.version, **fields)

    def delete_expense(self, account: Account, expense: Expense) -> None:
        delete_expense(user=account.driver.user, expense_id=expense.id)

    def send_group_payment(self, payment: SuggestedPayment) -> None:
        send_payment(
            user=payment.from_member.user,
            group_id=self.id,
            to_member_id=payment.to_member.id,
            amount_aud=payment.amount_aud,
            quote_id=None,
            is_stepped_up=True,
        )

    def record_group_payment(self, account: Account, payment: SuggestedPayment) -> GroupPayment:
        return record_payment(
            user=account.driver.user,
            group_id=self.id,
            from_member_id=payment.from_member.id,
            to_member_id=payment.to_member.id,
            amount_aud=payment.amount_aud,
        )

    def reject_group_payment(self, account: Account, payment: GroupPayment) -> None:
        reject_payment(user=account.driver.user, payment_id=payment.id)


def _check_expense(expense: Expense) -> None:
    shares = expense.shares.all()
    assert sum(share.amount for share in shares) == expense.amount
    assert sum(share.amount_aud for share in shares) == expense.amount_aud
    total_weight = sum(share.weight for share in shares)
    for share in shares:
        assert abs(share.amount_aud - expense.amount_aud * share.weight / total_weight) < CENT
    if expense.source_transaction is not None:
        assert expense.amount_aud == expense.source_transaction.purchase.net_spent_aud


class GroupRules(TransferRules):
    def __init__(self, *args):
        super().__init__(*args)
        self.group_driver = GroupDriver(*self.accounts)
        self.member_ids = [member.id for member in self.group_driver.get_group().all_members]
        self.count_cases(group_payment_sent=False)

    def check_group(self):
        """The stored totals are those of the history, also after card events and disputes."""
        group, expenses = self.group_driver.get_group(), self.group_driver.list_expenses()
        balances = Counter()
        for expense in expenses:
            _check_expense(expense)
            balances[expense.payer_member_id] += expense.amount_aud
            balances.subtract({share.member_id: share.amount_aud for share in expense.shares.all()})
        for payment in group.payments.filter(rejected_at=None):
            balances[payment.from_member_id] += payment.amount_aud
            balances[payment.to_member_id] -= payment.amount_aud
        assert sum(member.balance_aud for member in group.all_members) == 0
        assert all(member.balance_aud == balances[member.id] for member in group.all_members)
        assert group.expense_count == len(expenses)
        assert group.total_aud == sum(expense.amount_aud for expense in expenses)
        self.count_cases(
            shared_purchase_repriced=group.changes.filter(kind="expense_repriced").exists()
        )

    def add_expense_twice(self):
        account, currency = self.choose_account(), self.generator.choice(list(WALLET_UNITS))
        fields = {
            "id": uuid.uuid4(),
            "amount": self.choose_amount(TYPICAL_EXPENSE_AUD * self.rates[currency], currency),
            "currency": currency,
            "payer_member_id": self.generator.choice(self.member_ids),
            "shares": self._choose_shares(),
        }
        self._run_group_step(self.group_driver.create_expense, account, fields)
        assert self._run_group_step(self.group_driver.create_expense, account, fields)[1] == {}

    def share_purchase(self):
        account = self.choose_account()
        purchases = list_shareable_purchases(user=account.driver.user)
        # The server breaks ties by a random id, which would make a seed's run vary.
        for purchase in sorted(purchases, key=attrgetter("created_at", "title", "amount"))[-2:]:
            fields = {
                "id": uuid.uuid4(),
                "source_transaction_id": purchase.transaction_id,
                "amount": purchase.amount,
                "currency": purchase.currency,
                "shares": self._choose_shares(),
            }
            self._run_group_step(self.group_driver.create_expense, account, fields)
            fields["id"] = uuid.uuid4()
            outcome, _ = self.run_step(self.group_driver.create_expense, account, fields)
            assert outcome == "purchase_already_split"

    def edit_expense_on_two_phones(self):
        if expense := self._choose_expense():
            update, fields = self.group_driver.update_expense, {"title": uuid.uuid4().hex}
            fields["shares"] = self._choose_shares()
            edited_expense, _ = self._run_group_step(update, self.accounts[0], expense, fields)
            assert edited_expense.amount_aud == expense.amount_aud
            assert self.run_step(update, self.accounts[1], expense, fields)[0] == "expense_changed"

    def delete_expense_twice(self):
        if expense := self._choose_expense():
            delete = self.group_driver.delete_expense
            self._run_group_step(delete, self.choose_account(), expense)
            assert self._run_group_step(delete, self.choose_account(), expense)[1] == {}

    def send_suggested_payment_twice(self):
        self._add_debt_between_users()
        suggestions = self.group_driver.list_suggestions()
        accounts_by_user = {account.driver.user: account for account in self.accounts}
        for payment in suggestions:
            if not (payment.from_member.user and payment.to_member.user):
                continue
            sender = accounts_by_user[payment.from_member.user]
            outcome, _ = self.run_step(self.group_driver.send_group_payment, payment)
            self._check_payment(sender, outcome, "AUD", payment.amount_aud)
            self.count_cases(group_payment_sent=outcome == ACCEPTED)
            if outcome == ACCEPTED:
                recipient = self.get_other_account(sender)
                assert recipient.compute_balance_change() == {"AUD": payment.amount_aud}
                self._check_other_suggestions_remain(suggestions, payment)
                assert self.run_step(self.group_driver.send_group_payment, payment)[0] != ACCEPTED

    def record_suggested_payment(self):
        driver, account = self.group_driver, self.choose_account()
        suggestions, balances = driver.list_suggestions(), driver.get_balances()
        if not suggestions:
            return
        suggestion = self.generator.choice(suggestions)
        payment, _ = self._run_group_step(driver.record_group_payment, account, suggestion)
        self._check_other_suggestions_remain(suggestions, suggestion)
        if self.generator.choose_flag(0.5):
            self._run_group_step(driver.reject_group_payment, account, payment)
            assert driver.get_balances() == balances

    def _add_debt_between_users(self) -> None:
        """Random expenses alone seldom lead to a suggestion that involves no guest."""
        payer = self.choose_account()
        debtor = self.get_other_account(payer).driver.user
        fields = {
            "id": uuid.uuid4(),
            "amount": Decimal(TYPICAL_EXPENSE_AUD),
            "currency": "AUD",
            "shares": [{"member_id": self.group_driver.get_group().members.get(user=debtor).id}],
        }
        self._run_group_step(self.group_driver.create_expense, payer, fields)

    def _choose_shares(self) -> list[dict]:
        member_ids = self.generator.sample(self.member_ids, self.generator.randint(1, 3))
        return [
            {"member_id": member_id, "weight": Decimal(self.generator.randint(1, 3))}
            for member_id in member_ids
        ]

    def _choose_expense(self) -> Expense | None:
        return self.generator.choice(self.group_driver.list_expenses() or [None])

    def _run_group_step(self, action, *args) -> tuple:
        """Run an action that moves no money. Return its result and the members' balance changes."""
        balances = self.group_driver.get_balances()
        outcome, result = self.run_step(action, *args)
        assert outcome == ACCEPTED
        check_unchanged(*self.accounts)
        return result, subtract_amounts(self.group_driver.get_balances(), balances)

    def _check_other_suggestions_remain(self, suggestions: list, paid: SuggestedPayment) -> None:
        expected_suggestions = [payment for payment in suggestions if payment != paid]
        assert self.group_driver.list_suggestions() == expected_suggestions
