"""A new member of an enumeration fails here until every table has a row for it."""

import pytest

from curlew.ledger.models import RECEIPT_PREFIXES, TransactionKind
from curlew.ledger.notifications import NOTIFICATION_CATEGORIES
from curlew.notifications.models import SUBJECT_RESOURCES, SubjectType
from curlew.purchases.decline_reasons import DeclineReason
from curlew.purchases.messages import DECLINE_MESSAGES
from curlew.statements.lines import CREDIT_LABELS, DEBIT_LABELS


@pytest.mark.parametrize(
    ("table", "choices"),
    [
        pytest.param(RECEIPT_PREFIXES, TransactionKind, id="RECEIPT_PREFIXES"),
        pytest.param(NOTIFICATION_CATEGORIES, TransactionKind, id="NOTIFICATION_CATEGORIES"),
        pytest.param(CREDIT_LABELS, TransactionKind, id="CREDIT_LABELS"),
        pytest.param(DEBIT_LABELS, TransactionKind, id="DEBIT_LABELS"),
        pytest.param(DECLINE_MESSAGES, DeclineReason, id="DECLINE_MESSAGES"),
        pytest.param(SUBJECT_RESOURCES, SubjectType, id="SUBJECT_RESOURCES"),
    ],
)
def test_table_has_a_row_for_every_choice(table, choices):
    assert set(table) == set(choices)
