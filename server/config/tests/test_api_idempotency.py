import uuid

import pytest
from django.urls import resolve

from config.tests.api_operations import OPERATIONS
from curlew.idempotency.money_actions import MoneyActionView
from curlew.idempotency.responses import KEY_HEADER

MONEY_ACTION_PATHS = [
    operation.path
    for operation in OPERATIONS.values()
    for parameter in operation.definition.get("parameters", [])
    if parameter["name"] == KEY_HEADER
]


@pytest.mark.parametrize("path", MONEY_ACTION_PATHS)
def test_operation_that_requires_a_key_is_a_money_action_view(path):
    view_class = resolve(path.format(id=uuid.uuid4())).func.cls

    assert issubclass(view_class, MoneyActionView)
